import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface Sheet {
  title: string;
  content: ReactNode;
}

export const useSheetStore = create<{ open?: Sheet }>(() => ({}));

/** Slides a panel up over the screen, in place of any that is open. It outlives the row that opened it. */
export function openSheet(title: string, content: ReactNode): void {
  useSheetStore.setState({ open: { title, content } });
}

export function closeSheet(): void {
  useSheetStore.setState({ open: undefined });
}
