import type { ReactNode } from 'react';
import { TabScreen } from '@/components/shell/TabScreen';
import { t } from '@/i18n';

export default function Home(): ReactNode {
  return <TabScreen title={t('common.tabs.home')}>{null}</TabScreen>;
}
