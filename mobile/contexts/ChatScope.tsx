import type { ReactNode } from 'react';

export function ChatScope({ children }: { children: ReactNode }): ReactNode {
  return children;
}
