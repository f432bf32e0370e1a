import { z } from 'zod';
import { endpoints, pageOf, pageQuery } from './endpoint';
import { id, timestamp } from './fields';
import { personSchema } from './members';

/** This many open reports, each from a different member, hide an item until a moderator decides. */
export const REPORTS_THAT_HIDE = 3;

const reportTargetSchema = z.enum(['post', 'comment', 'profile', 'opportunity']);
export type ReportTarget = z.output<typeof reportTargetSchema>;

export const reportReasons = ['spam', 'abuse', 'misleading', 'other'] as const;
const reportReasonSchema = z.enum(reportReasons);
export type ReportReason = z.output<typeof reportReasonSchema>;

const reportStatusSchema = z.enum(['open', 'actioned', 'dismissed']);
export type ReportStatus = z.output<typeof reportStatusSchema>;

const reportSubjectSchema = z.object({ targetType: reportTargetSchema, targetId: id });
export type ReportSubject = z.output<typeof reportSubjectSchema>;

const newReportSchema = reportSubjectSchema.extend({ reason: reportReasonSchema });
export type NewReport = z.output<typeof newReportSchema>;

const reportSchema = newReportSchema
  .extend({ id, reporterId: id, status: reportStatusSchema, createdAt: timestamp })
  .meta({ id: 'Report' });
export type Report = z.output<typeof reportSchema>;

/** `open` waits for a decision. `hidden` is all that is hidden now, by reports or by a moderator. */
export const queueBoxSchema = z.enum(['open', 'hidden']);
export type QueueBox = z.output<typeof queueBoxSchema>;

const queueEntrySchema = reportSubjectSchema
  .extend({
    owner: personSchema,
    title: z.string().nullable(),
    text: z.string(),
    imageUrls: z.array(z.string()),
    hidden: z.boolean(),
    hiddenBy: z.enum(['reports', 'moderator']).nullable(),
    reasons: z
      .array(z.object({ reason: reportReasonSchema, count: z.int() }))
      .describe('Of the reports that were not dismissed, commonest first'),
    listedAt: timestamp.describe('When it was last reported or, in the `hidden` box, when it was hidden'),
  })
  .meta({ id: 'QueueEntry' });
export type QueueEntry = z.output<typeof queueEntrySchema>;

const decision = { method: 'POST', access: 'moderator', params: reportSubjectSchema } as const;

export const moderationApi = endpoints({
  report: {
    summary: "Report another member's post, comment, profile or opportunity, once",
    method: 'POST',
    path: '/reports',
    body: newReportSchema,
    response: reportSchema,
    status: 201,
  },
  queue: {
    summary: 'Reported items, latest first',
    method: 'GET',
    path: '/moderation/queue',
    access: 'moderator',
    query: pageQuery.extend({ box: queueBoxSchema.default('open') }),
    response: pageOf(queueEntrySchema),
  },
  hide: {
    ...decision,
    summary: 'Hide a reported item, and mark its open reports as actioned',
    path: '/moderation/:targetType/:targetId/hide',
  },
  restore: {
    ...decision,
    summary: 'Show a reported item again, and dismiss its reports',
    path: '/moderation/:targetType/:targetId/restore',
  },
});
