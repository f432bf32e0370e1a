import type { ReportSubject, ReportTarget } from '@textile/contract';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Context } from '../context';
import { notFound } from '../refusal';
import type { Reportable } from './reportable';

export function reportableOf(ctx: Context, type: ReportTarget): Reportable {
  return ctx.features.find((feature) => feature.reportable?.[type])?.reportable?.[type] ?? notFound();
}

/** The rows of `reports` or `hidden_items` that concern the item. */
export function about({ targetType, targetId }: ReportSubject): Expression<SqlBool> {
  return sql`"targetId" = ${targetId} and "targetType" = ${targetType}`;
}

export const keyOf = ({ targetType, targetId }: ReportSubject): string => `${targetType}:${targetId}`;
