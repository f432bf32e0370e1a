import { createAccountStore } from './accountStore';

/** Invitation notes and private notes that were typed but have not reached the server. */
export const useUnsentNotes = createAccountStore<{ notes: Record<string, string | undefined> }>(
  'unsent-notes',
  { notes: {} },
  { countUnsent: ({ notes }) => Object.values(notes).filter((note) => note?.trim()).length },
);

/** Undefined forgets the note. */
export function keepUnsentNote(key: string, note: string | undefined): void {
  useUnsentNotes.setState(({ notes }) => ({ notes: { ...notes, [key]: note } }));
}
