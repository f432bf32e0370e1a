import { Directory, File, Paths } from 'expo-file-system';
import { newLocalId } from '@/utils/ids';

// Not the cache, which the system may clear. Drafts hold relative paths, since iOS moves the folder on an update.
const folderOf = (userId: string): Directory => new Directory(Paths.document, 'drafts', userId);
const fileAt = (path: string): File => new File(Paths.document, 'drafts', path);

/** Keeps a picked image until its draft is published, and returns its path. */
export async function keepDraftFile(userId: string, uri: string): Promise<string> {
  const path = `${userId}/${newLocalId()}.jpg`;
  folderOf(userId).create({ intermediates: true, idempotent: true });
  await new File(uri).move(fileAt(path));
  return path;
}

export async function draftFileUri(path: string): Promise<string> {
  const file = fileAt(path);
  if (!file.exists) throw new Error('The draft image is gone');
  return file.uri;
}

export async function removeDraftFiles(paths: readonly string[]): Promise<void> {
  for (const file of paths.map(fileAt)) if (file.exists) file.delete();
}

export async function wipeDraftFiles(userId: string): Promise<void> {
  const folder = folderOf(userId);
  if (folder.exists) folder.delete();
}
