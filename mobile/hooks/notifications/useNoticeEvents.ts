import { focusManager, useQueryClient } from '@tanstack/react-query';
import type { Notice } from '@textile/contract';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useAccount } from '@/contexts/AccountScope';
import { useServerEvent } from '@/hooks/useServerEvent';
import { createLocalGateway } from '@/services/push/localGateway';
import { openTray } from '@/services/push/tray';
import { noticeText, subjectOf } from '@/utils/notices';
import { NOTICES, useOpenNotice } from './useNotices';

/** Keeps the list and the badge current, and shows each new notification in the system's tray. */
export function useNoticeEvents(): void {
  const client = useQueryClient();
  const { transport } = useAccount();
  const path = usePathname();
  const openNotice = useOpenNotice();

  // A message in the open thread raises a notification and clears it in the same moment.
  const refresh = useDebouncedCallback(() => client.invalidateQueries({ queryKey: NOTICES }), 300, { maxWait: 2000 });
  useServerEvent('notification:new', () => void refresh());
  useServerEvent('notification:update', () => void refresh());

  const isOnScreen = useEffectEvent((notice: Notice) => focusManager.isFocused() && path === subjectOf(notice));
  // The tray outlives the app, so a tap may be on something that an earlier run showed.
  const open = useEffectEvent((notice: Notice | undefined) =>
    notice ? openNotice(notice) : router.navigate('/notifications'),
  );

  useEffect(() => {
    const gateway = createLocalGateway(transport);
    const shown = new Map<string, Notice>();
    // The app works the same without a tray.
    const tray = openTray((id) => open(shown.get(id))).catch(() => undefined);
    gateway.onReceive(async (notice) => {
      if (isOnScreen(notice)) return;
      shown.set(notice.id, notice);
      await (await tray)?.show(notice.id, noticeText(notice));
    });
    void gateway.register();
    return () => {
      shown.clear();
      void gateway.unregister();
      void tray.then((opened) => opened?.close());
    };
  }, [transport]);
}
