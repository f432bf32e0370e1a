import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null leaves the button out. */
  cancelLabel?: string | null;
  destructive?: boolean;
}

export const useDialogStore = create<{ open?: Question & { answer(yes: boolean): void } }>(() => ({}));

export function confirm(question: Question): Promise<boolean> {
  useDialogStore.getState().open?.answer(false);
  return new Promise((resolve) => {
    function answer(yes: boolean): void {
      useDialogStore.setState({ open: undefined });
      resolve(yes);
    }
    useDialogStore.setState({ open: { ...question, answer } });
  });
}
