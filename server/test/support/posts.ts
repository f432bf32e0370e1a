import { randomUUID } from 'node:crypto';
import { postsApi } from '@textile/contract';
import sharp from 'sharp';
import type { Client } from './client';

/** A plain picture, to finish with `.jpeg()` or `.png()`. */
export const swatch = (width = 60, height = 40, background = '#1d4e89') =>
  sharp({ create: { width, height, channels: 3, background } });

export async function uploadSwatch(member: Client, ...given: Parameters<typeof swatch>): Promise<string> {
  const image = await swatch(...given)
    .jpeg()
    .toBuffer();
  return (await member.upload(image)).body.url;
}

export const draft = (content = {}) => ({
  localId: randomUUID(),
  type: 'update' as const,
  body: 'New warp on loom four',
  imageUrls: [] as string[],
  visibility: 'public' as const,
  ...content,
});

export const publish = (author: Client, content = {}) => author.call(postsApi.publish, { body: draft(content) });

export const comment = (author: Client, { id }: { id: string }, body = 'Fine selvedge') =>
  author.call(postsApi.comment, { params: { id }, body: { body } });
