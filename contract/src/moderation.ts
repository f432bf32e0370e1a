import { z } from 'zod';

export const reportTargetSchema = z.enum(['post', 'comment', 'profile', 'opportunity']);
export type ReportTarget = z.output<typeof reportTargetSchema>;
