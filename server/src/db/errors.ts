/** True when a write names a row that has just gone, such as an account deleted in the same instant. */
export function isMissingReference(error: unknown): boolean {
  const { code } = error as { code?: string };
  return code === '23503' || code === 'SQLITE_CONSTRAINT_FOREIGNKEY';
}
