import type { Event } from '@notifee/react-native';
import { Platform } from 'react-native';
import { t } from '@/i18n';

/** The system's notification tray, for one signed-in member. */
export interface Tray {
  show(id: string, text: string): Promise<void>;
  /** Takes away what was shown, since the next person to hold the phone may be someone else. */
  close(): Promise<void>;
}

/** Rejects where notifee's native module is missing, as in Expo Go: it throws on import, hence the late one. */
export async function openTray(onPress: (id: string) => void): Promise<Tray> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- see above
  const { default: notifee, EventType }: typeof import('@notifee/react-native') = require('@notifee/react-native');
  const channelId = await notifee.createChannel({ id: 'activity', name: t('common.notifications') });
  void notifee.requestPermission();

  async function hear({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification?.id) onPress(detail.notification.id);
  }
  const stopHearing = notifee.onForegroundEvent(hear);
  notifee.onBackgroundEvent(hear);
  // A tap that started the app came before these listeners.
  const launchedBy = (await notifee.getInitialNotification())?.notification.id;
  if (launchedBy) onPress(launchedBy);

  return {
    async show(id, text) {
      // Android reads the body as HTML, and it holds a member's name.
      const body = Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
      await notifee.displayNotification({ id, body, android: { channelId, pressAction: { id: 'default' } } });
    },
    async close() {
      stopHearing();
      await notifee.cancelAllNotifications();
    },
  };
}
