import { text } from '@textile/contract';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { z } from 'zod';
import { FormField } from '@/components/ui/Field';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { submitting, useAppForm } from '@/hooks/useAppForm';
import { keepUnsentNote, useUnsentNotes } from '@/stores/unsentNotes';

interface NoteFormProps {
  /** Names the note on the device, where it waits until `onSend` resolves to true. */
  draftKey: string;
  saved?: string;
  limit: number;
  label: string;
  placeholder: string;
  hint?: string;
  sendLabel: string;
  onSend(note: string): Promise<boolean>;
}

/** A sheet's one field. What is typed survives closing the sheet, a refusal and a restart. */
export function NoteForm({ draftKey, saved = '', sendLabel, onSend, ...field }: NoteFormProps): ReactNode {
  const unsent = useUnsentNotes(({ notes }) => notes[draftKey]);
  const form = useAppForm(z.object({ note: text({ max: field.limit }) }), { note: unsent ?? saved });
  const send = submitting(form, async ({ note }) => {
    if (await onSend(note)) keepUnsentNote(draftKey, undefined);
  });
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 px-5 pb-5">
      <FormField
        {...field}
        control={form.control}
        name="note"
        multiline
        onChangeText={(note) => {
          form.setValue('note', note, { shouldValidate: true });
          keepUnsentNote(draftKey, note === saved ? undefined : note);
        }}
      />
      <SubmitButton control={form.control} label={sendLabel} onPress={send} />
    </ScrollView>
  );
}
