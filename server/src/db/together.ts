/**
 * Runs steps of a transaction without waiting in between, so that PostgreSQL gets their statements in one packet.
 * Each step's first statement runs in the order given. A failure waits for the rest, which must not outlive the rollback.
 */
export function together<Steps extends Promise<unknown>[]>(
  ...steps: Steps
): Promise<{ [Index in keyof Steps]: Awaited<Steps[Index]> }> {
  return Promise.all(steps).finally(() => Promise.allSettled(steps));
}
