import { MAX_POST_LENGTH, MAX_POST_TITLE_LENGTH, postTypeSchema, postVisibilitySchema } from '@textile/contract';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceChips, Wrap } from '@/components/ui/Chip';
import { FieldFrame, FormField } from '@/components/ui/Field';
import { ScrollBody } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import type { PostForm } from '@/hooks/posts/useDraftForm';
import { t } from '@/i18n';
import { type ImageSource, ImagesField } from './ImagesField';

const VISIBILITY_ICONS = { public: 'globe-outline', connections: 'people-outline' } as const;

interface PostEditorProps {
  form: PostForm;
  images: ImageSource;
  submitLabel: string;
  onSubmit(): unknown;
  hint?: string;
}

/** The form of a new post, and of an edit. */
export function PostEditor({ form, images, submitLabel, onSubmit, hint }: PostEditorProps): ReactNode {
  const { control } = form;
  const { field: type } = useController({ control, name: 'type' });
  const { field: visibility } = useController({ control, name: 'visibility' });
  const { fieldState: title } = useController({ control, name: 'title' });
  const [isPicking, setPicking] = useState(false);
  return (
    <ScrollBody>
      <FieldFrame label={t('posts.type')}>
        <Wrap>
          <ChoiceChips
            options={postTypeSchema.options.map((value) => ({ value, label: t(`posts.types.${value}`) }))}
            value={type.value}
            onChange={type.onChange}
          />
        </Wrap>
      </FieldFrame>
      {(type.value === 'article' || title.invalid) && (
        <FormField control={control} name="title" label={t('posts.title')} limit={MAX_POST_TITLE_LENGTH} />
      )}
      <FormField
        control={control}
        name="body"
        label={t('posts.text')}
        placeholder={t(`posts.placeholders.${type.value}`)}
        limit={MAX_POST_LENGTH}
        hint={hint}
        multiline
      />
      <ImagesField form={form} source={images} isPicking={isPicking} onPicking={setPicking} />
      <FieldFrame label={t('posts.visibility')} hint={t(`posts.visibilityHelp.${visibility.value}`)}>
        <Wrap>
          <ChoiceChips
            options={postVisibilitySchema.options.map((value) => ({
              value,
              label: t(`posts.visibilities.${value}`),
              icon: VISIBILITY_ICONS[value],
            }))}
            value={visibility.value}
            onChange={visibility.onChange}
          />
        </Wrap>
      </FieldFrame>
      <SubmitButton control={control} label={submitLabel} disabled={isPicking} onPress={onSubmit} />
    </ScrollBody>
  );
}
