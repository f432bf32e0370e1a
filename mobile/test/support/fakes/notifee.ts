export const EventType = { PRESS: 1 };

/** What is in the system's tray. */
export const tray = new Map<string, { id: string; body: string }>();
const listeners = new Set<(event: object) => void>();

export function pressInTray(id: string) {
  for (const listener of listeners) listener({ type: EventType.PRESS, detail: { notification: tray.get(id) } });
}

export default {
  createChannel: async ({ id }) => id,
  requestPermission: jest.fn(async () => ({ authorizationStatus: 1 })),
  displayNotification: async (notification) => void tray.set(notification.id, notification),
  cancelAllNotifications: async () => tray.clear(),
  getInitialNotification: jest.fn(async () => null),
  onBackgroundEvent() {},
  onForegroundEvent(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
