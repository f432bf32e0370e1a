import type { ReactNode } from 'react';
import { TabScreen } from '@/components/shell/TabScreen';
import { t } from '@/i18n';

export default function Messages(): ReactNode {
  return <TabScreen title={t('common.tabs.messages')}>{null}</TabScreen>;
}
