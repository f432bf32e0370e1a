import { t } from '@/i18n';
import { confirm } from '@/stores/dialog';
import { showToast } from '@/stores/toast';

export async function shareUrl(url: string): Promise<void> {
  try {
    await navigator.clipboard.writeText(url);
    showToast(t('common.linkCopied'));
  } catch {
    // Browsers give no clipboard to a page on plain HTTP.
    await confirm({ title: t('common.linkToCopy'), message: url, confirmLabel: t('common.close'), cancelLabel: null });
  }
}
