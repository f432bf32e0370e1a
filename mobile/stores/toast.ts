import { create } from 'zustand';

interface Toast {
  message: string;
  kind: 'done' | 'problem';
}

export const useToastStore = create<{ toast?: Toast }>(() => ({}));

export function showToast(message: string, kind: Toast['kind'] = 'done'): void {
  useToastStore.setState({ toast: { message, kind } });
}
