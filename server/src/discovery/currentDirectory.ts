import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Context } from '../context';
import { pastPosition } from '../db/paging';
import type { Store } from '../db/store';
import { skillKeysOf } from '../members';
import { Directory } from './directory';

const BATCH_SIZE = 500;
const MAX_WASTE = 0.5;
const BEFORE_ANY_SAVE = -1;

async function readProfilesInto(directory: Directory, { query }: Store, afterRevision: number): Promise<void> {
  let position: [number, string] = [afterRevision + 1, ''];
  for (;;) {
    const rows = await query
      .selectFrom('profiles')
      .select(['userId', 'name', 'niche', 'country', 'skills', 'joinedAt', 'revision'])
      .where(pastPosition(['revision', 'userId'], 'asc', position))
      .orderBy('revision')
      .orderBy('userId')
      .limit(BATCH_SIZE)
      .execute();
    for (const row of rows) directory.put(row, skillKeysOf(row));

    const last = rows[BATCH_SIZE - 1];
    if (!last) return;
    position = [last.revision, last.userId];
    // SQLite answers at once, so a first load would otherwise hold up every other request.
    await nextTurn();
  }
}

function followProfiles(store: Store): () => Promise<Directory> {
  const readLatest = store.query.selectFrom('profile_revision').select('latest').compile();
  let held = { directory: new Directory(), revision: BEFORE_ANY_SAVE };

  async function catchUp(): Promise<Directory> {
    const latest = (await store.query.executeQuery(readLatest)).rows[0]?.latest ?? 0;
    if (latest === held.revision) return held.directory;

    // A counter that went back means that a backup was restored.
    const startsOver = latest < held.revision || held.directory.waste > MAX_WASTE;
    const directory = startsOver ? new Directory() : held.directory;
    await readProfilesInto(directory, store, startsOver ? BEFORE_ANY_SAVE : held.revision);
    held = { directory, revision: latest };
    return directory;
  }

  // Callers share a check that has yet to start, never one under way, which may have missed their edit.
  let underWay: Promise<unknown> = Promise.resolve();
  let next: Promise<Directory> | undefined;
  return () => {
    next ??= underWay.then(() => {
      next = undefined;
      return catchUp();
    });
    underWay = next.catch(() => {});
    return next;
  };
}

const followers = new WeakMap<Store, () => Promise<Directory>>();

/** The directory, with every profile save that was committed before this call, on any server. */
export function currentDirectory({ db }: Context): Promise<Directory> {
  const follower = followers.get(db) ?? followProfiles(db);
  followers.set(db, follower);
  return follower();
}
