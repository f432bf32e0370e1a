import type { Flag } from '../db/store';

export interface AccountTables {
  /** Verified accounts only. */
  users: { id: string; email: string; passwordHash: string | null; createdAt: number };
  /** The id is the hash of the token. */
  sessions: { id: string; userId: string; byCode: Flag; createdAt: number; lastUsedAt: number };
  /** Only ever used to answer "unverified": this hash never becomes an account's password. */
  waiting_sign_ups: { email: string; passwordHash: string; createdAt: number };
  one_time_codes: { id: string; email: string; codeHash: string; triesLeft: number; createdAt: number };
}
