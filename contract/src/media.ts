import { z } from 'zod';
import { endpoints } from './endpoint';

export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
export const IMAGE_LONG_EDGE = 2048;

const MEDIA_NAME = /^[\w-]{32}\.(?:jpg|png)$/;

/** The stored name in a media link. It stays the same while the link's host and signature change. */
export function mediaNameOf(url: string): string | undefined {
  const name = /\/api\/media\/([^/?#]+)/.exec(url)?.[1];
  return name && MEDIA_NAME.test(name) ? name : undefined;
}

/** A link that `POST /media` or an earlier answer gave. */
export const mediaUrlSchema = z.string().max(500);

export const mediaApi = endpoints({
  upload: {
    summary: 'Upload a JPEG or PNG of up to 10 MB, as the multipart field `file`',
    method: 'POST',
    path: '/media',
    access: 'account',
    response: z.object({ url: z.string() }),
    status: 201,
  },
  download: {
    summary: 'An image, at the link that an answer gave',
    method: 'GET',
    path: '/media/:name',
    access: 'open',
    params: z.object({ name: z.string().regex(MEDIA_NAME) }),
    query: z.object({ expires: z.string().optional(), signature: z.string().optional() }),
    response: z.unknown(),
  },
});
