import { notificationKindSchema, type NotificationSettings } from '@textile/contract';
import type { Context } from '../context';
import { memberLock, type Store } from '../db/store';

const kinds = notificationKindSchema.options;

export async function loadSettings({ query }: Store, userId: string): Promise<NotificationSettings> {
  const muted = await query.selectFrom('muted_notifications').select('kind').where('userId', '=', userId).execute();
  const entries = kinds.map((kind) => [kind, !muted.some((row) => row.kind === kind)]);
  return Object.fromEntries(entries) as NotificationSettings;
}

export function changeSettings(
  ctx: Context,
  userId: string,
  change: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  return ctx.db.transact(async (tx) => {
    await tx.lock(memberLock(userId));
    const settings = { ...(await loadSettings(tx, userId)), ...change };
    const muted = kinds.filter((kind) => !settings[kind]).map((kind) => ({ userId, kind }));
    await tx.query.deleteFrom('muted_notifications').where('userId', '=', userId).execute();
    if (muted.length > 0) await tx.query.insertInto('muted_notifications').values(muted).execute();
    return settings;
  });
}
