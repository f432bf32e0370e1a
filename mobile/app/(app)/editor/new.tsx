import type { ReactNode } from 'react';
import { StaffScreen } from '@/components/moderation/StaffScreen';
import { NewsForm } from '@/components/news/NewsForm';
import { t } from '@/i18n';

export default function NewNewsItem(): ReactNode {
  return (
    <StaffScreen needs="editor" title={t('news.newItem')}>
      <NewsForm />
    </StaffScreen>
  );
}
