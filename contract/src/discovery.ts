import { z } from 'zod';
import { countrySchema } from './countries';
import { endpoints, filterBy, pageOf, pageQuery } from './endpoint';
import { memberIdParams, searchText } from './fields';
import { memberSchema } from './members';
import { nicheSchema } from './niches';

export const MAX_HASHES_PER_CALL = 1000;
export const MAX_STORED_HASHES = 10_000;
export const MAX_HASHES_PER_DAY = 20_000;

const memberSearchSchema = pageQuery.extend({
  q: searchText.optional().describe('Parts of a name, in any order'),
  niche: filterBy(nicheSchema),
  country: filterBy(countrySchema),
  skill: searchText.optional().describe('A skill, or several with commas, of which a member must have all'),
});
export type MemberSearchQuery = z.output<typeof memberSearchSchema>;

const suggestionSchema = z
  .object({
    member: memberSchema,
    score: z.int(),
    sameNiche: z.boolean(),
    sharedSkills: z.array(z.string()).describe('As the suggested member wrote them'),
    mutualCount: z.int(),
  })
  .meta({ id: 'Suggestion' });
export type Suggestion = z.output<typeof suggestionSchema>;

const contactHash = z
  .string()
  .toLowerCase()
  .regex(/^[0-9a-f]{64}$/, 'Send the SHA-256 hash of each address, as 64 hexadecimal digits');

const contactSettingsSchema = z.object({ findable: z.boolean(), storedHashes: z.int() });
export type ContactSettings = z.output<typeof contactSettingsSchema>;

const dismissal = { path: '/suggestions/dismissed/:memberId', params: memberIdParams };

export const discoveryApi = endpoints({
  search: {
    summary: 'Search members by name, niche, country and skill',
    method: 'GET',
    path: '/members',
    query: memberSearchSchema,
    response: pageOf(memberSchema),
  },
  suggestions: {
    summary: 'The members most worth knowing, best match first',
    method: 'GET',
    path: '/suggestions',
    query: pageQuery,
    response: pageOf(suggestionSchema),
  },
  dismiss: { summary: 'Stop suggesting a member', method: 'PUT', ...dismissal },
  undoDismiss: { summary: 'Let a dismissed member be suggested again', method: 'DELETE', ...dismissal },
  matchContacts: {
    summary: 'Store hashes of trimmed, lowercased e-mail addresses, and list the members who have them',
    method: 'POST',
    path: '/contacts/match',
    body: z.object({ hashes: z.array(contactHash).max(MAX_HASHES_PER_CALL) }),
    response: pageOf(memberSchema),
  },
  contactMatches: {
    summary: 'The members who match any stored hash, those who joined since included',
    method: 'GET',
    path: '/contacts/matches',
    query: pageQuery,
    response: pageOf(memberSchema),
  },
  clearContacts: { summary: 'Delete the stored hashes', method: 'DELETE', path: '/contacts' },
  contactSettings: {
    summary: 'Whether others can find the caller through their contacts, and how many hashes are stored',
    method: 'GET',
    path: '/contacts/settings',
    response: contactSettingsSchema,
  },
  setFindable: {
    summary: 'Allow or stop being found through contacts',
    method: 'PUT',
    path: '/contacts/settings',
    body: contactSettingsSchema.pick({ findable: true }),
  },
});
