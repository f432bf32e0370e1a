import type { Niche } from '@textile/contract';
import type { Generated } from 'kysely';
import type { Flag } from '../db/store';

export interface MemberTables {
  /** A row exists once onboarding is finished. */
  profiles: {
    userId: string;
    name: string;
    nameKey: string;
    headline: string;
    /** A media name. */
    photo: string | null;
    country: string;
    niche: Niche;
    /** A JSON array of the labels as typed. */
    skills: string;
    /** Null while the member does not want to be found through contacts. */
    contactEmailHash: string | null;
    hidden: Generated<Flag>;
    /** When the account was made. */
    joinedAt: number;
    updatedAt: number;
    /** The number of the last save of the name, headline, country, niche and skills. */
    revision: Generated<number>;
  };
  /** One row, from the first save on: the highest revision given out. */
  profile_revision: { id: 1; latest: number };
  member_skills: { userId: string; skillKey: string; niche: Niche };
}
