import { create } from 'zustand';

interface EntryState {
  /** The address last typed, carried between the sign-in screens. */
  email: string;
  /** A sign-up's password waits here, in memory only, to be sent again with the code. */
  password?: string;
  isRecovery?: boolean;
}

export const useEntry = create<EntryState>(() => ({ email: '' }));
