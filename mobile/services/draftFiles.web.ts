import { delMany, get, keys, set } from 'idb-keyval';
import { newLocalId } from '@/utils/ids';

// Bytes and not Blobs, which Safari will not store in a private window.

export async function keepDraftFile(userId: string, uri: string): Promise<string> {
  const path = `${userId}/${newLocalId()}.jpg`;
  await set(path, await (await fetch(uri)).arrayBuffer());
  return path;
}

export async function draftFileUri(path: string): Promise<string> {
  const bytes = await get<ArrayBuffer>(path);
  if (!bytes) throw new Error('The draft image is gone');
  return URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
}

export function removeDraftFiles(paths: readonly string[]): Promise<void> {
  return delMany([...paths]);
}

export async function wipeDraftFiles(userId: string): Promise<void> {
  await delMany((await keys<string>()).filter((path) => path.startsWith(`${userId}/`)));
}
