import type { ReactNode } from 'react';
import { TabScreen } from '@/components/shell/TabScreen';
import { t } from '@/i18n';

export default function Opportunities(): ReactNode {
  return <TabScreen title={t('common.tabs.opportunities')}>{null}</TabScreen>;
}
