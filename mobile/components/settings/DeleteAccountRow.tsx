import { useMutation } from '@tanstack/react-query';
import { accountsApi } from '@textile/contract';
import type { ReactNode } from 'react';
import { MenuRow } from '@/components/ui/MenuRow';
import { useAccount } from '@/contexts/AccountScope';
import { t } from '@/i18n';
import { call } from '@/services/api/client';
import { failedWith } from '@/services/api/failure';
import { confirm } from '@/stores/dialog';
import { useSession, wipeSession } from '@/stores/session';
import { showToast } from '@/stores/toast';

export function DeleteAccountRow(): ReactNode {
  const { transport } = useAccount();
  const { mutate, isPending } = useMutation({
    // The server closes the socket. Hearing that first would look like an expiry, which wipes nothing.
    onMutate: () => transport.close(),
    mutationFn: () => call(accountsApi.deleteAccount, undefined, { timeout: 60_000 }),
    onError(error) {
      useSession.setState({ mayBeDeleted: failedWith(error, 'offline') });
      const stopListening = transport.on('connect', () => {
        useSession.setState({ mayBeDeleted: false });
        stopListening();
      });
      transport.open();
    },
    async onSuccess() {
      await wipeSession();
      showToast(t('settings.deleted'));
    },
  });

  async function ask(): Promise<void> {
    const question = {
      title: t('settings.deleteTitle'),
      message: t('settings.deleteHelp'),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    if (!isPending && (await confirm(question))) mutate();
  }
  return (
    <MenuRow
      destructive
      icon="trash-outline"
      label={t(isPending ? 'settings.deleting' : 'settings.deleteAccount')}
      onPress={ask}
    />
  );
}
