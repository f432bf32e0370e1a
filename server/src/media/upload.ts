import { randomBytes } from 'node:crypto';
import { IMAGE_LONG_EDGE } from '@textile/contract';
import sharp from 'sharp';
import type { Context } from '../context';
import { memberLock } from '../db/store';
import { notFound, Refusal } from '../refusal';

const MAX_MEGAPIXELS = 64;

// Uploads are strangers' files, so no decoder but these two may touch them.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'] });
sharp.cache(false);

function notAnImage(): never {
  throw new Refusal('invalid', { field: 'file', message: 'This is not a JPEG or PNG image' });
}

/** Encodes the image afresh: upright, within the long edge, and with no metadata. */
async function cleanImage(upload: Buffer): Promise<{ content: Buffer; extension: string }> {
  if (upload.length === 0) notAnImage();
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await image.metadata().catch(notAnImage);
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw new Refusal('too_large', { message: `An image may have up to ${MAX_MEGAPIXELS} megapixels` });
  const content = await image
    .autoOrient()
    .resize(IMAGE_LONG_EDGE, IMAGE_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
    .toBuffer()
    .catch(notAnImage);
  return { content, extension: format === 'png' ? 'png' : 'jpg' };
}

/** Returns the stored image's name. */
export async function storeUpload(ctx: Context, ownerId: string, upload: Buffer): Promise<string> {
  const { content, extension } = await cleanImage(upload);
  const name = `${randomBytes(24).toString('base64url')}.${extension}`;
  // The row comes first, so that a crash leaves no file that the sweep does not know of.
  await ctx.db.transact(async (tx) => {
    await tx.lock(memberLock(ownerId));
    await tx.query
      .insertInto('media')
      .values({ name, ownerId, subjectId: null, needsSignature: 1, createdAt: ctx.clock.now() })
      .execute();
  });
  await ctx.mediaFiles.save(name, content);

  // An account deleted while the file was being written found no file to remove.
  if (!(await ctx.db.query.selectFrom('media').select('name').where('name', '=', name).executeTakeFirst())) {
    await ctx.mediaFiles.remove([name]);
    notFound();
  }
  return name;
}
