import { MAX_POST_IMAGES } from '@textile/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/Field';
import { RoundButton } from '@/components/ui/RoundButton';
import type { PostForm } from '@/hooks/posts/useDraftForm';
import { t } from '@/i18n';
import { pickImages } from '@/services/imagePicker';
import { showToast } from '@/stores/toast';
import { imageLabel } from './PostImages';

export interface ImageSource {
  /** Turns a picked file into what the form holds. */
  keep(uri: string): Promise<string>;
  show(image: string, label: string): ReactNode;
}

interface ImagesFieldProps {
  form: PostForm;
  source: ImageSource;
  isPicking: boolean;
  onPicking(isPicking: boolean): void;
}

const refuseMore = (): void => showToast(t('problems.too_many_images', { limit: MAX_POST_IMAGES }), 'problem');

export function ImagesField({ form, source, isPicking, onPicking }: ImagesFieldProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'imageUrls' });
  const images = field.value ?? [];

  async function add(): Promise<void> {
    const room = MAX_POST_IMAGES - images.length;
    if (room === 0) return refuseMore();
    const uris = await pickImages(room, () => onPicking(true));
    if (uris.length > room) refuseMore();
    const kept = await Promise.all(
      uris
        .slice(0, room)
        .map((uri) => source.keep(uri).catch(() => showToast(t('posts.drafts.imageNotKept'), 'problem'))),
    );
    field.onChange([...(form.getValues('imageUrls') ?? []), ...kept.filter((image) => typeof image === 'string')]);
    onPicking(false);
    // An image stands in for missing text.
    if (form.getFieldState('body').invalid) await form.trigger('body');
  }

  return (
    <FieldFrame
      label={t('posts.images')}
      error={fieldState.error?.message}
      counter={{ length: images.length, limit: MAX_POST_IMAGES }}
    >
      {images.length > 0 && (
        <View className="-m-1 flex-row">
          {images.map((image, index) => (
            <View key={image} className="aspect-square w-1/4 p-1">
              <View className="flex-1 overflow-hidden rounded-xl bg-sunken">
                {source.show(image, imageLabel(index, images.length))}
              </View>
              <View className="absolute -right-1.5 -top-1.5">
                <RoundButton
                  kind="card"
                  icon="close"
                  label={t('posts.removeImage', { number: index + 1 })}
                  onPress={() => field.onChange(images.filter((one) => one !== image))}
                />
              </View>
            </View>
          ))}
        </View>
      )}
      <Button
        small
        kind="outlined"
        icon="images-outline"
        label={t('posts.addImages')}
        busy={isPicking}
        onPress={add}
        className="self-start"
      />
    </FieldFrame>
  );
}
