import { z } from 'zod';
import { endpoints } from './endpoint';
import { id, idParams, text, timestamp } from './fields';
import { memberSchema } from './members';

export const MAX_INVITATION_NOTE_LENGTH = 300;

export const connectionStatusSchema = z.enum(['pending', 'accepted', 'declined', 'withdrawn', 'removed']);
export type ConnectionStatus = z.output<typeof connectionStatusSchema>;
export type ConnectionAction = 'accept' | 'decline' | 'withdraw' | 'remove';

export const connectionSchema = z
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

const action = { method: 'POST', params: idParams, response: connectionSchema } as const;
export const memberIdParams = z.object({ memberId: id });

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
  block: { summary: 'Block a member', method: 'PUT', path: '/blocks/:memberId', params: memberIdParams },
  unblock: { summary: 'Unblock a member', method: 'DELETE', path: '/blocks/:memberId', params: memberIdParams },
});
