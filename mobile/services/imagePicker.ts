import { IMAGE_LONG_EDGE, MAX_IMAGE_BYTES } from '@textile/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';
import { t } from '@/i18n';
import { showToast } from '@/stores/toast';

async function toUploadableJpeg(asset: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(asset.uri);
  // The picker's own width and height may be missing, or from before the photo was turned upright.
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > IMAGE_LONG_EDGE)
    context.resize(width >= height ? { width: IMAGE_LONG_EDGE } : { height: IMAGE_LONG_EDGE });
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
}

/**
 * Lets the member choose photos, and returns them as JPEG files within the long edge. A toast explains any that is
 * refused. A browser's file dialog ignores `limit`, so the caller checks the count too. `onChosen` marks the start of
 * the resizing, which can take seconds.
 */
export async function pickImages(limit: number, onChosen?: () => void): Promise<string[]> {
  const picked = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  }).catch(() => showToast(t('common.notAnImage'), 'problem'));
  onChosen?.();
  const uris: string[] = [];
  for (const asset of picked?.assets ?? []) {
    if ((asset.fileSize ?? 0) > MAX_IMAGE_BYTES) showToast(t('common.imageTooLarge'), 'problem');
    else
      await toUploadableJpeg(asset).then(
        (uri) => uris.push(uri),
        () => showToast(t('common.notAnImage'), 'problem'),
      );
  }
  return uris;
}
