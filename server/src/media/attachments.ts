import { mediaNameOf } from '@textile/contract';
import type { ExpressionBuilder, Expression, SqlBool } from 'kysely';
import type { Context } from '../context';
import { flag, type Transaction } from '../db/store';
import type { Tables } from '../db/tables';
import { Refusal } from '../refusal';

/** Deletes the rows now, and their files once that is durable. */
export async function deleteMedia(
  ctx: Context,
  tx: Transaction,
  where: (eb: ExpressionBuilder<Tables, 'media'>) => Expression<SqlBool>,
): Promise<void> {
  const deleted = await tx.query.deleteFrom('media').where(where).returning('name').execute();
  tx.afterCommit(() => ctx.mediaFiles.remove(deleted.map(({ name }) => name)));
}

interface Attachments {
  subjectId: string;
  actorId: string;
  urls: readonly string[];
  /** Whether the images load only through a link that expires. */
  signed: boolean;
}

/** Makes these the subject's images and deletes its others. New ones must be the actor's own uploads. Returns their names. */
export async function setAttachments(
  ctx: Context,
  tx: Transaction,
  { subjectId, actorId, urls, signed }: Attachments,
): Promise<string[]> {
  const names = [...new Set(urls.map((url) => mediaNameOf(url) ?? ''))];
  const attached = await tx.query
    .updateTable('media')
    .set({ subjectId, needsSignature: flag(signed) })
    .where(tx.dialect.among('name', names))
    .where((eb) => eb('subjectId', '=', subjectId).or(eb('subjectId', 'is', null).and('ownerId', '=', actorId)))
    .returning('name')
    .execute();
  if (attached.length < names.length)
    throw new Refusal('invalid', { field: 'image', message: 'An image is missing. Upload it again' });

  await deleteMedia(ctx, tx, (eb) => eb('subjectId', '=', subjectId).and(eb.not(tx.dialect.among('name', names))));
  return names;
}
