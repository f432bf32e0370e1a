import { MAX_POST_LENGTH, MAX_POST_TITLE_LENGTH, postTypeSchema, postVisibilitySchema } from '@textile/contract';
import { type ReactNode, useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ChoiceChips, Wrap } from '@/components/ui/Chip';
import { FieldFrame, FormField } from '@/components/ui/Field';
import { SlimHeader } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/Screen';
import type { PostForm } from '@/hooks/posts/useDraftForm';
import { t } from '@/i18n';
import { type ImageSource, ImagesField } from './ImagesField';

const VISIBILITY_ICONS = { public: 'globe-outline', connections: 'people-outline' } as const;

interface PostEditorProps {
  heading: string;
  form: PostForm;
  images: ImageSource;
  submitLabel: string;
  onSubmit(): unknown;
  hint?: string;
}

/** The header and form of a new post, and of an edit. */
export function PostEditor({ heading, form, images, submitLabel, onSubmit, hint }: PostEditorProps): ReactNode {
  const { control } = form;
  const { field: type } = useController({ control, name: 'type' });
  const { field: visibility } = useController({ control, name: 'visibility' });
  const { errors, isSubmitting } = useFormState({ control });
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      {/* In the header, where the keyboard never covers it. */}
      <SlimHeader
        title={heading}
        actions={
          <Button
            small
            kind="outlined"
            className="min-w-20 bg-card"
            label={submitLabel}
            busy={isSubmitting}
            disabled={isPicking}
            onPress={onSubmit}
          />
        }
      />
      {errors.root?.message ? <Notice kind="problem" message={errors.root.message} className="mx-4 mt-3" /> : null}
      <ScrollBody className="gap-3 p-4">
        <FieldFrame label={t('posts.type')}>
          <Wrap>
            <ChoiceChips
              options={postTypeSchema.options.map((value) => ({ value, label: t(`posts.types.${value}`) }))}
              value={type.value}
              onChange={type.onChange}
            />
          </Wrap>
        </FieldFrame>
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
        {(type.value === 'article' || errors.title) && (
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
      </ScrollBody>
    </>
  );
}
