import { z } from 'zod';
import { endpoints } from './endpoint';
import { idempotencyKey, idParams } from './fields';
import { mediaUrlSchema } from './media';
import { memberSchema } from './members';
import {
  achievementsInputSchema,
  contactDetailsInputSchema,
  contactDetailsSchema,
  experienceInputSchema,
  experienceSchema,
} from './profileSections';

export * from './profileSections';

const profileSchema = memberSchema
  .extend({
    connectionCount: z.int(),
    experience: z.array(experienceSchema).describe('Current positions first, then the most recent'),
    achievements: z.array(z.string()),
    contactDetails: contactDetailsSchema.nullable().describe('Null for all but the owner and their connections'),
    hidden: z.boolean().describe('Whether moderation has hidden the profile. False for all but the owner'),
  })
  .meta({ id: 'Profile' });
export type Profile = z.output<typeof profileSchema>;

/** A profile as an application carries it: no photo and no contact details. */
export const profileSnapshotSchema = profileSchema
  .pick({ name: true, headline: true, country: true, niche: true, skills: true, experience: true, achievements: true })
  .meta({ id: 'ProfileSnapshot' });
export type ProfileSnapshot = z.output<typeof profileSnapshotSchema>;

const edit = { method: 'PUT', response: profileSchema } as const;

export const profilesApi = endpoints({
  get: {
    summary: 'A member with the sections of their profile',
    method: 'GET',
    path: '/members/:id',
    params: idParams,
    response: profileSchema,
  },
  setPhoto: {
    ...edit,
    summary: 'Make an upload the profile photo, or remove the photo with null',
    path: '/me/photo',
    body: z.object({ url: mediaUrlSchema.nullable() }),
  },
  setAchievements: {
    ...edit,
    summary: 'Replace the achievements',
    path: '/me/achievements',
    body: achievementsInputSchema,
  },
  setContactDetails: {
    ...edit,
    summary: 'Replace the contact details, which only connections see',
    path: '/me/contact-details',
    body: contactDetailsInputSchema,
  },
  addExperience: {
    ...edit,
    summary: 'Add an experience entry. A repeated `localId` updates the entry that it made',
    method: 'POST',
    path: '/me/experience',
    body: experienceInputSchema.safeExtend({ localId: idempotencyKey.optional() }),
    status: 201,
  },
  editExperience: {
    ...edit,
    summary: 'Edit an experience entry',
    path: '/me/experience/:id',
    params: idParams,
    body: experienceInputSchema,
  },
  deleteExperience: {
    ...edit,
    summary: 'Delete an experience entry',
    method: 'DELETE',
    path: '/me/experience/:id',
    params: idParams,
  },
});
