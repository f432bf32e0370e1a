import { z } from 'zod';
import { endpoints, pageOf, pageQuery } from './endpoint';
import { id, idParams, timestamp } from './fields';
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

const notificationSchema = z
  .object({ id, kind: notificationKindSchema, refId: id, read: z.boolean(), createdAt: timestamp, actor: personSchema })
  .meta({ id: 'Notification' });
export type Notice = z.output<typeof notificationSchema>;

/** Whether the member wants each kind. */
const notificationSettingsSchema = z.record(notificationKindSchema, z.boolean());
export type NotificationSettings = z.output<typeof notificationSettingsSchema>;

export const notificationsApi = endpoints({
  list: {
    summary: 'Notifications, newest first',
    method: 'GET',
    path: '/notifications',
    query: pageQuery,
    response: pageOf(notificationSchema),
  },
  unreadCount: {
    summary: 'How many notifications are unread',
    method: 'GET',
    path: '/notifications/unread',
    response: z.object({ count: z.int() }),
  },
  read: { summary: 'Mark a notification read', method: 'POST', path: '/notifications/:id/read', params: idParams },
  readAll: { summary: 'Mark every notification read', method: 'POST', path: '/notifications/read' },
  settings: {
    summary: 'Which kinds of notification are on',
    method: 'GET',
    path: '/notifications/settings',
    response: notificationSettingsSchema,
  },
  changeSettings: {
    summary: 'Turn kinds of notification on or off. Kinds left out stay as they are',
    method: 'PATCH',
    path: '/notifications/settings',
    body: z.partialRecord(notificationKindSchema, z.boolean()),
    response: notificationSettingsSchema,
  },
});
