import { z } from 'zod';
import { countrySchema } from './countries';
import { endpoints } from './endpoint';
import { id, line, timestamp } from './fields';
import { nicheSchema } from './niches';
import { skillList } from './skills';

const MAX_NAME_LENGTH = 80;
export const MAX_HEADLINE_LENGTH = 120;
export const MAX_PROFILE_SKILLS = 30;

export const relationshipSchema = z
  .object({
    state: z.enum(['self', 'none', 'sent', 'received', 'connected']),
    connectionId: id.optional(),
    conversationId: id.optional(),
    canInviteAt: timestamp.optional(),
  })
  .meta({ id: 'Relationship' });
export type Relationship = z.output<typeof relationshipSchema>;

/** Enough of a member to draw a byline. */
export const personSchema = z
  .object({ id, name: z.string(), headline: z.string(), photoUrl: z.string().nullable() })
  .meta({ id: 'Person' });
export type Person = z.output<typeof personSchema>;

export const memberSchema = personSchema
  .extend({ country: z.string(), niche: nicheSchema, skills: z.array(z.string()), relationship: relationshipSchema })
  .meta({ id: 'Member' });
export type Member = z.output<typeof memberSchema>;

export const profileBasicsSchema = z.object({
  name: line({ min: 2, max: MAX_NAME_LENGTH }),
  headline: line({ max: MAX_HEADLINE_LENGTH }),
  country: countrySchema,
  niche: nicheSchema,
  skills: skillList(MAX_PROFILE_SKILLS),
});
export type ProfileBasics = z.output<typeof profileBasicsSchema>;

export const membersApi = endpoints({
  saveBasics: {
    summary: 'Finish onboarding, or edit the same fields later',
    method: 'PUT',
    path: '/me/profile',
    access: 'account',
    body: profileBasicsSchema,
    response: memberSchema,
  },
});
