import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StaffScreen } from '@/components/moderation/StaffScreen';
import { Desk } from '@/components/news/Desk';
import { RoundButton } from '@/components/ui/RoundButton';
import { t } from '@/i18n';

export default function Editor(): ReactNode {
  return (
    <StaffScreen
      needs="editor"
      title={t('news.editor')}
      actions={
        <RoundButton kind="header" icon="add" label={t('news.newItem')} onPress={() => router.push('/editor/new')} />
      }
    >
      <Desk />
    </StaffScreen>
  );
}
