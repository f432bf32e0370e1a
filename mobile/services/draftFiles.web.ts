import { delMany, get, keys, set } from 'idb-keyval';
import { newLocalId } from '@/utils/ids';

// Bytes and not Blobs, which Safari will not store in a private window.

// The page holds an image's bytes until its link is revoked, so each file gets one link.
const links = new Map<string, string>();

export async function keepDraftFile(userId: string, uri: string): Promise<string> {
  const path = `${userId}/${newLocalId()}.jpg`;
  await set(path, await (await fetch(uri)).arrayBuffer());
  return path;
}

export async function draftFileUri(path: string): Promise<string> {
  const bytes = await get<ArrayBuffer>(path);
  if (!bytes) throw new Error('The draft image is gone');
  const link = links.get(path) ?? URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
  links.set(path, link);
  return link;
}

export function removeDraftFiles(paths: readonly string[]): Promise<void> {
  for (const path of paths) {
    URL.revokeObjectURL(links.get(path) ?? '');
    links.delete(path);
  }
  return delMany([...paths]);
}

export async function wipeDraftFiles(userId: string): Promise<void> {
  await removeDraftFiles((await keys<string>()).filter((path) => path.startsWith(`${userId}/`)));
}
