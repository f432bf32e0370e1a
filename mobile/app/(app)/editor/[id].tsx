import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StaffScreen } from '@/components/moderation/StaffScreen';
import { NewsForm } from '@/components/news/NewsForm';
import { QueryView } from '@/components/ui/QueryView';
import { useItemToEdit } from '@/hooks/news/useNewsDesk';
import { t } from '@/i18n';

function LoadedForm({ id }: { id: string }): ReactNode {
  return <QueryView query={useItemToEdit(id)}>{(item) => <NewsForm item={item} />}</QueryView>;
}

export default function EditNewsItem(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StaffScreen needs="editor" title={t('news.editItem')}>
      <LoadedForm id={id} />
    </StaffScreen>
  );
}
