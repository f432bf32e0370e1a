import { connectionsApi, MAX_INVITATION_NOTE_LENGTH } from '@textile/contract';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { FormField } from '@/components/ui/Field';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { submitting, useAppForm } from '@/hooks/useAppForm';
import { t } from '@/i18n';

const noteSchema = connectionsApi.invite.body.pick({ note: true });

export function InviteForm({ note, onSend }: { note: string; onSend(note: string): Promise<void> }): ReactNode {
  const form = useAppForm(noteSchema, { note });
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 px-5 pb-5">
      <FormField
        control={form.control}
        name="note"
        multiline
        label={t('connections.note')}
        placeholder={t('connections.noteExample')}
        limit={MAX_INVITATION_NOTE_LENGTH}
      />
      <SubmitButton
        control={form.control}
        label={t('connections.sendInvitation')}
        onPress={submitting(form, (values) => onSend(values.note ?? ''))}
      />
    </ScrollView>
  );
}
