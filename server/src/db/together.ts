/**
 * Runs steps of a transaction without waiting in between, so that PostgreSQL gets their statements in one packet.
 * Each step's first statement runs in the order given.
 */
export async function together<Steps extends Promise<unknown>[]>(
  ...steps: Steps
): Promise<{ [Index in keyof Steps]: Awaited<Steps[Index]> }> {
  // No step may outlive the rollback. The failure to report is the first in order, which the later ones only echo.
  await Promise.allSettled(steps);
  return Promise.all(steps);
}
