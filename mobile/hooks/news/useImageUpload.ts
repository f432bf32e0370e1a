import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { uploadImage } from '@/services/api/upload';
import { pickImages } from '@/services/imagePicker';

/** Lets the editor choose one image, and hands over its link once it is uploaded. */
export function useImageUpload(onUploaded: (url: string) => void): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      const [uri] = await pickImages(1);
      if (uri) onUploaded(await uploadImage(uri));
    },
  });
}
