import type { ReactNode } from 'react';
import { TabScreen } from '@/components/shell/TabScreen';
import { t } from '@/i18n';

export default function Network(): ReactNode {
  return <TabScreen title={t('common.tabs.network')}>{null}</TabScreen>;
}
