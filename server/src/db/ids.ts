import { v7 } from 'uuid';

/** Time-ordered, so that new rows land at the end of each index. */
export function newId(): string {
  return v7();
}
