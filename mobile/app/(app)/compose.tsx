import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DraftPicture } from '@/components/posts/DraftPicture';
import { PostEditor } from '@/components/posts/PostEditor';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/contexts/AccountScope';
import { useDraftForm } from '@/hooks/posts/useDraftForm';
import { t } from '@/i18n';
import { keepDraftFile } from '@/services/draftFiles';

export default function Compose(): ReactNode {
  const { draft } = useLocalSearchParams<{ draft?: string }>();
  const { user } = useAccount();
  const { form, post } = useDraftForm(draft);
  return (
    <Screen>
      <PostEditor
        heading={t('posts.newPost')}
        form={form}
        images={{
          keep: (uri) => keepDraftFile(user.id, uri),
          show: (path, label) => <DraftPicture path={path} label={label} />,
        }}
        hint={t('posts.drafts.kept')}
        submitLabel={t('posts.publish')}
        onSubmit={post}
      />
    </Screen>
  );
}
