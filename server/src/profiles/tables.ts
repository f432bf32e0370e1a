import type { Experience } from '@textile/contract';
import type { Generated } from 'kysely';

export interface ProfileTables {
  /** Apart from `profiles`, which every list reads. A row exists once the member has saved one of these. */
  profile_sections: {
    userId: string;
    /** A JSON array. */
    achievements: Generated<string>;
    email: Generated<string>;
    phone: Generated<string>;
    website: Generated<string>;
  };
  experiences: Experience & { userId: string; localId: string };
}
