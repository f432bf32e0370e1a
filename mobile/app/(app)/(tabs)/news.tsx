import type { ReactNode } from 'react';
import { TabScreen } from '@/components/shell/TabScreen';
import { t } from '@/i18n';

export default function News(): ReactNode {
  return <TabScreen title={t('common.tabs.news')}>{null}</TabScreen>;
}
