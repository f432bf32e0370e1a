import { MAX_PRIVATE_NOTE_LENGTH, type Person } from '@textile/contract';
import type { ReactNode } from 'react';
import { useSavePrivateNote } from '@/hooks/connections/useConnectionDetails';
import { t } from '@/i18n';
import { closeSheet, openSheet } from '@/stores/sheet';
import { NoteForm } from './NoteForm';

function PrivateNoteForm({ memberId, saved }: { memberId: string; saved: string }): ReactNode {
  const { mutateAsync } = useSavePrivateNote(memberId);
  return (
    <NoteForm
      draftKey={`private:${memberId}`}
      saved={saved}
      limit={MAX_PRIVATE_NOTE_LENGTH}
      label={t('connections.privateNote')}
      placeholder={t('connections.privateNoteExample')}
      hint={t('connections.privateNoteHelp')}
      sendLabel={t('common.save')}
      onSend={(note) =>
        mutateAsync(note, { onSuccess: closeSheet }).then(
          () => true,
          () => false,
        )
      }
    />
  );
}

export function editPrivateNote({ id, name }: Pick<Person, 'id' | 'name'>, saved: string | null): void {
  openSheet(t('connections.privateNoteTitle', { name }), <PrivateNoteForm memberId={id} saved={saved ?? ''} />);
}
