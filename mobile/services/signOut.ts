import { accountsApi } from '@textile/contract';
import { t } from '@/i18n';
import { accountStores } from '@/stores/accountStores';
import { confirm } from '@/stores/dialog';
import { wipeSession } from '@/stores/session';
import { call } from './api/client';

/** Works offline too: on a shared phone, leaving matters more than telling the server. */
export async function signOut(): Promise<void> {
  const count = accountStores.reduce((sum, store) => sum + store.countUnsent(), 0);
  const warning = {
    title: t('settings.unsentTitle'),
    message: t('settings.unsentHelp', { count }),
    confirmLabel: t('settings.signOut'),
    destructive: true,
  };
  if (count > 0 && !(await confirm(warning))) return;

  // The call takes its token at once, before the wipe.
  call(accountsApi.signOut).catch(() => {});
  await wipeSession();
}
