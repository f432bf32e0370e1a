import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { type Member, type Profile, profilesApi } from '@textile/contract';
import { profileKey } from '@/hooks/members/useProfile';
import { call } from '@/services/api/client';
import { uploadImage } from '@/services/api/upload';
import { pickImages } from '@/services/imagePicker';

/** Shows the server's answer to an edit at once. Names, photos and matches appear all over, so all else refetches. */
export function useProfileSaved(): (saved: Member | Profile) => void {
  const client = useQueryClient();
  return (saved) => {
    client.setQueryData<Profile>(profileKey(saved.id), (before) => before && { ...before, ...saved });
    void client.invalidateQueries();
  };
}

export function usePhotoChange(): UseMutationResult<void, Error, 'choose' | 'remove'> {
  const onSaved = useProfileSaved();
  return useMutation({
    async mutationFn(action) {
      const [uri] = action === 'choose' ? await pickImages(1) : [null];
      if (uri !== undefined)
        onSaved(await call(profilesApi.setPhoto, { body: { url: uri && (await uploadImage(uri)) } }));
    },
  });
}
