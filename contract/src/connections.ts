import { z } from 'zod';
import { endpoints, pageOf, pageQuery } from './endpoint';
import { id, idParams, memberIdParams, searchText, text, timestamp } from './fields';
import { memberSchema, personSchema } from './members';

export const MAX_INVITATION_NOTE_LENGTH = 300;
export const MAX_PRIVATE_NOTE_LENGTH = 1000;

export const connectionStatusSchema = z.enum(['pending', 'accepted', 'declined', 'withdrawn', 'removed']);
export type ConnectionStatus = z.output<typeof connectionStatusSchema>;
export type ConnectionAction = 'accept' | 'decline' | 'withdraw' | 'remove';

const connectionSchema = z
  .object({
    id,
    status: connectionStatusSchema,
    note: z.string().nullable(),
    createdAt: timestamp,
    respondedAt: timestamp.nullable(),
    conversationId: id.optional(),
    member: memberSchema.describe('The other side'),
  })
  .meta({ id: 'Connection' });
export type Connection = z.output<typeof connectionSchema>;

const keptConnectionSchema = z
  .object({
    ...connectionSchema.shape,
    connectedAt: timestamp,
    lastInTouchAt: timestamp.describe('The last message, else the acceptance'),
    privateNote: z.string().nullable().describe("The caller's own"),
  })
  .meta({ id: 'KeptConnection' });
export type KeptConnection = z.output<typeof keptConnectionSchema>;

const invitationSchema = z
  .object({
    ...connectionSchema.shape,
    sameNiche: z.boolean(),
    sharedSkills: z.array(z.string()).describe('As the other side wrote them'),
    mutualCount: z.int(),
  })
  .meta({ id: 'Invitation' });
export type Invitation = z.output<typeof invitationSchema>;

const connectionDetailsSchema = z
  .object({
    connection: keptConnectionSchema.pick({ conversationId: true, connectedAt: true, lastInTouchAt: true }).nullable(),
    invitation: connectionSchema.pick({ id: true, note: true, createdAt: true }).nullable(),
    privateNote: z.string().nullable(),
    canKeepNote: z.boolean().describe('True once the two have been connected'),
    mutualCount: z.int(),
    mutuals: z.array(personSchema).describe('The first few, by name'),
  })
  .meta({ id: 'ConnectionDetails' });
export type ConnectionDetails = z.output<typeof connectionDetailsSchema>;

const blockedPersonSchema = personSchema.extend({ blockedAt: timestamp });
export type BlockedPerson = z.output<typeof blockedPersonSchema>;

const networkCountsSchema = z.object({ connections: z.int(), incoming: z.int(), sent: z.int() });
export type NetworkCounts = z.output<typeof networkCountsSchema>;

export const connectionSortSchema = z.enum(['newest', 'name', 'out_of_touch']);
export type ConnectionSort = z.output<typeof connectionSortSchema>;

export const invitationBoxSchema = z.enum(['incoming', 'sent']);
export type InvitationBox = z.output<typeof invitationBoxSchema>;

const action = { method: 'POST', params: idParams, response: connectionSchema } as const;

export const connectionsApi = endpoints({
  invite: {
    summary: 'Invite a member to connect',
    method: 'POST',
    path: '/connections',
    body: z.object({ addresseeId: id, note: text({ max: MAX_INVITATION_NOTE_LENGTH }).nullish() }),
    response: connectionSchema,
    status: 201,
  },
  accept: { ...action, summary: 'Accept an invitation', path: '/connections/:id/accept' },
  decline: { ...action, summary: 'Decline an invitation', path: '/connections/:id/decline' },
  withdraw: { ...action, summary: 'Withdraw an invitation', path: '/connections/:id/withdraw' },
  remove: { ...action, summary: 'Remove a connection', path: '/connections/:id/remove' },
  list: {
    summary: "The caller's connections. `q` searches names and private notes",
    method: 'GET',
    path: '/connections',
    query: pageQuery.extend({ q: searchText.default(''), sort: connectionSortSchema.default('newest') }),
    response: pageOf(keptConnectionSchema),
  },
  catchUp: {
    summary: 'Up to five connections silent for 60 days or more, all on one page',
    method: 'GET',
    path: '/connections/catch-up',
    response: pageOf(keptConnectionSchema),
  },
  counts: {
    summary: 'How many connections and pending invitations the caller has',
    method: 'GET',
    path: '/connections/counts',
    response: networkCountsSchema,
  },
  invitations: {
    summary: 'Pending invitations, newest first',
    method: 'GET',
    path: '/invitations',
    query: pageQuery.extend({ box: invitationBoxSchema.default('incoming') }),
    response: pageOf(invitationSchema),
  },
  details: {
    summary: 'What lies between the caller and a member',
    method: 'GET',
    path: '/members/:id/connection',
    params: idParams,
    response: connectionDetailsSchema,
  },
  mutuals: {
    summary: 'The connections that the caller shares with a member, by name',
    method: 'GET',
    path: '/members/:id/mutual-connections',
    params: idParams,
    query: pageQuery,
    response: pageOf(memberSchema),
  },
  savePrivateNote: {
    summary: 'Keep a private note on a present or former connection. An empty one deletes it',
    method: 'PUT',
    path: '/members/:id/private-note',
    params: idParams,
    body: z.object({ note: text({ max: MAX_PRIVATE_NOTE_LENGTH }) }),
  },
  blocked: {
    summary: 'The members whom the caller has blocked, latest first',
    method: 'GET',
    path: '/blocks',
    query: pageQuery,
    response: pageOf(blockedPersonSchema),
  },
  block: { summary: 'Block a member', method: 'PUT', path: '/blocks/:memberId', params: memberIdParams },
  unblock: { summary: 'Unblock a member', method: 'DELETE', path: '/blocks/:memberId', params: memberIdParams },
});
