import type { ConnectionAction } from '@textile/contract';
import { sql } from 'kysely';
import { closeConversations, openConversations } from '../chat';
import type { Context } from '../context';
import type { Transaction } from '../db/store';
import { together } from '../db/together';
import { markRead, notify, retract } from '../notifications';
import { addEdges, removeEdges } from './edges';
import { announceToBoth } from './relationships';
import type { Step } from './rules';
import type { ConnectionRow } from './tables';

type Consequence = (ctx: Context, tx: Transaction, rows: ConnectionRow[], now: number) => Promise<unknown>;

const invitationOf = ({ id }: ConnectionRow): { kind: 'invitation'; refId: string } => ({
  kind: 'invitation',
  refId: id,
});
const conversationOf = ({ conversationId }: ConnectionRow): string => conversationId as string;

const CONSEQUENCES: Record<ConnectionAction, Consequence> = {
  accept: (ctx, tx, rows, now) =>
    together(
      openConversations(
        tx,
        rows.map((row) => ({ ...row, id: conversationOf(row) })),
        now,
      ),
      addEdges(tx, rows, now),
      markRead(ctx, tx, ...rows.map(invitationOf)),
      notify(
        ctx,
        tx,
        rows.map((row) => ({ userId: row.requesterId, kind: 'acceptance', refId: row.id, actorId: row.addresseeId })),
      ),
    ),
  decline: (ctx, tx, rows) => markRead(ctx, tx, ...rows.map(invitationOf)),
  withdraw: (ctx, tx, rows) => retract(ctx, tx, ...rows.map(invitationOf)),
  remove: (_, tx, rows) => together(closeConversations(tx, rows.map(conversationOf)), removeEdges(tx, rows)),
};

async function storeRows({ query, dialect }: Transaction, rows: readonly ConnectionRow[]): Promise<void> {
  const given = dialect.rows(
    { id: 'text', status: 'text', conversationId: 'text', respondedAt: 'integer', endedAt: 'integer', endedBy: 'text' },
    rows,
  );
  await sql`
    update connections set status = given.status, "conversationId" = given."conversationId",
      "respondedAt" = given."respondedAt", "endedAt" = given."endedAt", "endedBy" = given."endedBy"
    from ${given} as given
    where connections.id = given.id and ${dialect.among(
      'connections.id',
      rows.map(({ id }) => id),
    )}`.execute(query);
}

/** Stores the steps that one action made, does all that follows, and tells both sides. The caller holds the pairs' locks. */
export async function record(
  ctx: Context,
  tx: Transaction,
  action: ConnectionAction,
  steps: readonly Step[],
  now: number,
): Promise<void> {
  if (steps.length === 0) return;
  const rows = steps.map(({ row }) => row);
  await together(CONSEQUENCES[action](ctx, tx, rows, now), storeRows(tx, rows));
  for (const { row, history } of steps) announceToBoth(ctx, tx, row, history);
}
