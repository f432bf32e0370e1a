import { z } from 'zod';
import { id, timestamp } from './fields';
import { personSchema } from './members';

/**
 * `refId` names the subject: the connection (invitation, acceptance), the conversation (message),
 * the post (comment, like) or the opportunity (the rest).
 */
export const notificationKindSchema = z.enum([
  'invitation',
  'acceptance',
  'message',
  'comment',
  'like',
  'application',
  'application_shortlisted',
  'application_declined',
  'opportunity_match',
]);
export type NotificationKind = z.output<typeof notificationKindSchema>;

export const notificationSchema = z
  .object({ id, kind: notificationKindSchema, refId: id, read: z.boolean(), createdAt: timestamp, actor: personSchema })
  .meta({ id: 'Notification' });
export type Notice = z.output<typeof notificationSchema>;
