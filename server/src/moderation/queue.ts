import type { Page, PageQuery, QueueBox, QueueEntry, ReportSubject } from '@textile/contract';
import { isoTime } from '../adapters/clock';
import type { Context } from '../context';
import { cutPage, pastPosition, readCursor, timeAndId } from '../db/paging';
import type { Store } from '../db/store';
import { loadPeople } from '../members';
import type { ReportedItem } from './reportable';
import { keyOf, reportableOf } from './subjects';

type Listed = ReportSubject & { listedAt: number };
type QueueQuery = PageQuery & { box: QueueBox };

async function listSubjects({ query }: Store, { box, cursor, limit }: QueueQuery): Promise<Page<Listed>> {
  const hidden = query.selectFrom('hidden_items').select(['targetId', 'targetType', 'hiddenAt as listedAt']);
  const waiting = query
    .selectFrom('reports')
    .select(['targetId', 'targetType', 'createdAt as listedAt'])
    .where('status', '=', 'open')
    // What reports hid waits for a decision, even if the reporters have since deleted their accounts.
    .unionAll(hidden.where('hiddenBy', '=', 'reports'));
  const open = query
    .selectFrom(waiting.as('waiting'))
    .select((eb) => ['targetId', 'targetType', eb.fn.max('listedAt').as('listedAt')])
    .groupBy(['targetId', 'targetType']);

  const rows = await query
    .selectFrom(box === 'open' ? open.as('listed') : hidden.as('listed'))
    .select(['targetId', 'targetType', 'listedAt'])
    .where(pastPosition(['listedAt', 'targetId'], 'desc', readCursor(cursor, timeAndId)))
    .orderBy('listedAt', 'desc')
    .orderBy('targetId', 'desc')
    .limit(limit + 1)
    .execute();
  return cutPage(rows, limit, (row) => [row.listedAt, row.targetId]);
}

async function describeAll(ctx: Context, subjects: readonly ReportSubject[]): Promise<Map<string, ReportedItem>> {
  const items = new Map<string, ReportedItem>();
  for (const targetType of new Set(subjects.map((subject) => subject.targetType))) {
    const ids = subjects.filter((subject) => subject.targetType === targetType).map((subject) => subject.targetId);
    for (const item of await reportableOf(ctx, targetType).describe(ctx, ctx.db, ids))
      items.set(keyOf({ targetType, targetId: item.id }), item);
  }
  return items;
}

function forget(ctx: Context, deleted: readonly ReportSubject[]): Promise<void> {
  const ids = deleted.map((subject) => subject.targetId);
  return ctx.db.transact(async (tx) => {
    await tx.query.deleteFrom('hidden_items').where(tx.dialect.among('targetId', ids)).execute();
    await tx.query.deleteFrom('reports').where(tx.dialect.among('targetId', ids)).execute();
  });
}

async function presentEntries(
  ctx: Context,
  listed: readonly Listed[],
  items: Map<string, ReportedItem>,
): Promise<QueueEntry[]> {
  const { query, dialect } = ctx.db;
  const isListed = dialect.among(
    'targetId',
    listed.map((row) => row.targetId),
  );
  const owners = await loadPeople(
    ctx,
    ctx.db,
    [...items.values()].map((item) => item.ownerId),
  );
  const hidings = await query.selectFrom('hidden_items').selectAll().where(isListed).execute();
  const tallies = await query
    .selectFrom('reports')
    .select((eb) => ['targetId', 'targetType', 'reason', eb.fn.countAll<number>().as('count')])
    .where(isListed)
    .where('status', '!=', 'dismissed')
    .groupBy(['targetId', 'targetType', 'reason'])
    .orderBy('count', 'desc')
    .orderBy('reason')
    .execute();

  return listed.flatMap(({ listedAt, ...subject }) => {
    const key = keyOf(subject);
    const item = items.get(key);
    const owner = item && owners.get(item.ownerId);
    if (!owner) return [];
    return {
      ...subject,
      owner,
      title: item.title,
      text: item.text,
      imageUrls: item.imageUrls,
      hidden: item.hidden,
      hiddenBy: hidings.find((row) => keyOf(row) === key)?.hiddenBy ?? null,
      reasons: tallies.filter((row) => keyOf(row) === key).map(({ reason, count }) => ({ reason, count })),
      listedAt: isoTime(listedAt),
    };
  });
}

/** An item can go in many ways, such as with its post or its post's author, so its reports are erased when met here. */
export async function listQueue(ctx: Context, query: QueueQuery): Promise<Page<QueueEntry>> {
  const page = await listSubjects(ctx.db, query);
  const items = await describeAll(ctx, page.items);
  const deleted = page.items.filter((subject) => !items.has(keyOf(subject)));
  if (deleted.length === 0) return { ...page, items: await presentEntries(ctx, page.items, items) };
  await forget(ctx, deleted);
  return listQueue(ctx, query);
}
