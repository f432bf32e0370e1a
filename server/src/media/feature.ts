import { MAX_IMAGE_BYTES, mediaApi } from '@textile/contract';
import { DAY } from '../adapters/clock';
import type { Limit } from '../adapters/limits';
import type { Feature } from '../feature';
import { notFound, Refusal } from '../refusal';
import { deleteMedia } from './attachments';
import { isSigned, signedMediaUrl } from './links';
import { storeUpload } from './upload';

const UPLOADS: Limit = { name: 'uploads', points: 120, seconds: 10 * 60 };
const UNATTACHED_LIFETIME = 2 * DAY;

export const media: Feature = {
  routes(api, ctx) {
    api.route(mediaApi.upload, async ({ caller, request }) => {
      await ctx.limits.spend(UPLOADS, caller.userId);
      const part = await request.file({ limits: { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 10, fieldSize: 1000 } });
      if (part?.fieldname !== 'file')
        throw new Refusal('invalid', { field: 'file', message: 'Send the image as the field "file"' });
      // `toBuffer` throws for some files that were cut off at the limit, but not where the cut fell between two chunks.
      const upload = await part.toBuffer().catch(() => undefined);
      if (part.file.truncated) throw new Refusal('too_large', { message: 'An image may be up to 10 MB' });
      if (!upload) throw new Refusal('invalid');
      return { url: signedMediaUrl(ctx, await storeUpload(ctx, caller.userId, upload)) };
    });

    api.route(mediaApi.download, async ({ params: { name }, query, reply }) => {
      const image = await ctx.db.query
        .selectFrom('media')
        .select('needsSignature')
        .where('name', '=', name)
        .executeTakeFirst();
      if (!image || (image.needsSignature && !isSigned(ctx, name, query))) notFound();
      return reply.header('cache-control', 'private, max-age=86400').sendFile(name, { cacheControl: false });
    });
  },
  beforeAccountDeletion: (ctx, tx, userId) => deleteMedia(ctx, tx, (eb) => eb('ownerId', '=', userId)),
  sweep: (ctx) =>
    ctx.db.transact((tx) =>
      deleteMedia(ctx, tx, (eb) =>
        eb('subjectId', 'is', null).and('createdAt', '<=', ctx.clock.now() - UNATTACHED_LIFETIME),
      ),
    ),
};
