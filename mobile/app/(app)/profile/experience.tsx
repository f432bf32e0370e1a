import { useMutation } from '@tanstack/react-query';
import {
  type Experience,
  type ExperienceInput,
  experienceInputSchema,
  MAX_EXPERIENCE_DESCRIPTION_LENGTH,
  type Profile,
  profilesApi,
} from '@textile/contract';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { EditForm, EditScreen } from '@/components/profile/EditScreen';
import { FormField } from '@/components/ui/Field';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { useProfileSaved } from '@/hooks/profile/useProfileEdits';
import { useAppForm } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { call } from '@/services/api/client';
import { confirm } from '@/stores/dialog';
import { newLocalId } from '@/utils/ids';
import { goBack } from '@/utils/navigation';

function DeleteEntry({ entry: { id, title }, onDeleting }: { entry: Experience; onDeleting(): void }): ReactNode {
  const onSaved = useProfileSaved();
  const { mutate, isPending } = useMutation({
    mutationFn: () => call(profilesApi.deleteExperience, { params: { id } }),
    onMutate: onDeleting,
    onSuccess(profile) {
      goBack();
      onSaved(profile);
    },
  });
  const question = {
    title: t('profile.deleteEntryTitle'),
    message: title,
    confirmLabel: t('common.delete'),
    destructive: true,
  };
  return (
    <Button
      kind="quiet"
      label={t('common.delete')}
      busy={isPending}
      onPress={async () => (await confirm(question)) && mutate()}
    />
  );
}

function ExperienceForm({ entry }: { entry?: Experience }): ReactNode {
  const [localId] = useState(newLocalId);
  const form = useAppForm(
    experienceInputSchema,
    entry ?? { title: '', organisation: '', endDate: null, description: '' },
  );
  const { control } = form;
  const save = (body: ExperienceInput): Promise<Profile> =>
    entry
      ? call(profilesApi.editExperience, { params: { id: entry.id }, body })
      : call(profilesApi.addExperience, { body: { ...body, localId } });
  // The reset keeps the form from asking about unsaved changes to an entry that is going.
  const footer = entry && <DeleteEntry entry={entry} onDeleting={() => form.reset(form.getValues())} />;
  return (
    <EditForm form={form} save={save} footer={footer}>
      <FormField control={control} name="title" label={t('profile.jobTitle')} icon="briefcase-outline" />
      <FormField control={control} name="organisation" label={t('profile.organisation')} icon="business-outline" />
      <DateField control={control} name="startDate" label={t('profile.startDate')} />
      <DateField
        control={control}
        name="endDate"
        label={t('profile.endDate')}
        hint={t('profile.endDateHint')}
        optional
      />
      <FormField
        control={control}
        name="description"
        multiline
        label={t('profile.description')}
        limit={MAX_EXPERIENCE_DESCRIPTION_LENGTH}
      />
    </EditForm>
  );
}

export default function EditExperience(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <EditScreen title={t(id ? 'profile.editExperience' : 'profile.addExperience')}>
      {({ experience }) => <ExperienceForm entry={experience.find((entry) => entry.id === id)} />}
    </EditScreen>
  );
}
