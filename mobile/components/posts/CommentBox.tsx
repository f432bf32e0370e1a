import { postsApi } from '@textile/contract';
import type { ReactNode, Ref } from 'react';
import { useController } from 'react-hook-form';
import { type TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fieldBox, Input } from '@/components/ui/Field';
import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { useAddComment } from '@/hooks/posts/useComments';
import { useAppForm } from '@/hooks/useAppForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { t } from '@/i18n';

const commentText = postsApi.comment.body.shape.body;

export function CommentBox({ postId, ref }: { postId: string; ref: Ref<TextInput> }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { mutate, isPending } = useAddComment(postId);
  const form = useAppForm(postsApi.comment.body, { body: '' });
  const { value, onChange } = useController({ control: form.control, name: 'body' }).field;
  useLeaveGuard(form.control);

  const { data: body, error } = commentText.safeParse(value);
  const problem = value.trim() ? error?.issues[0]?.message : undefined;
  // Text typed while the comment was on its way stays.
  const clear = (): void => void (form.getValues('body') === value && form.reset());

  return (
    <View className="gap-1 border-t border-line bg-card px-3 pt-2" style={{ paddingBottom: bottom + 8 }}>
      <View className={fieldBox(problem)}>
        <Input
          ref={ref}
          multiline
          aria-label={t('posts.comments.write')}
          placeholder={t('posts.comments.write')}
          value={value}
          onChangeText={onChange}
          className="max-h-32 py-2 web:[field-sizing:content]"
        />
        <RoundButton
          kind="filled"
          icon="send"
          label={t('posts.comments.send')}
          disabled={!body || isPending}
          onPress={() => body && mutate(body, { onSuccess: clear })}
        />
      </View>
      {problem ? (
        <Text role="alert" variant="label" tone="danger">
          {problem}
        </Text>
      ) : null}
    </View>
  );
}
