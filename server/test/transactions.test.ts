import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openSqlite } from '../src/db/sqlite';
import { together } from '../src/db/together';
import { testServer } from './support';

const store = (tx, name: string) => tx.query.insertInto('server_secrets').values({ name, value: 'test' }).execute();
const stored = ({ query }) => query.selectFrom('server_secrets').select('name').where('value', '=', 'test').execute();

test('reads sent together with a lock see what its last holder wrote', async () => {
  const { db } = (await testServer()).running.ctx;
  let isLocked = false;
  const holding = db.transact(async (tx) => {
    await tx.lock('loom');
    isLocked = true;
    await sleep(200);
    await store(tx, 'warp');
  });
  await expect.poll(() => isLocked, { interval: 5 }).toBe(true);

  const [, built, raw] = await db.transact((tx) =>
    together(tx.lock('loom'), stored(tx), sql`select name from server_secrets where value = 'test'`.execute(tx.query)),
  );
  expect([built, raw.rows]).toEqual([[{ name: 'warp' }], [{ name: 'warp' }]]);
  await holding;
});

test('a failed step undoes those beside it, also one that was still at work, and no other transaction', async () => {
  const { db } = (await testServer()).running.ctx;
  const failing = db.transact((tx) =>
    together(
      Promise.reject(new Error('Broken end')),
      store(tx, 'warp').then(() => store(tx, 'weft')),
    ),
  );
  const other = db.transact((tx) => store(tx, 'pile'));
  await expect(failing).rejects.toThrow('Broken end');
  await other;
  expect(await stored(db)).toEqual([{ name: 'pile' }]);
});

test('the failure that is reported is the cause, however deep its step lies', async () => {
  const { db } = (await testServer()).running.ctx;
  const failing = db.transact((tx) =>
    together(together(together(store(tx, 'warp'), store(tx, 'warp'))), store(tx, 'weft')),
  );
  await expect(failing).rejects.toThrow(/unique/i);
  expect(await stored(db)).toEqual([]);
});

test('a step behind one that fills the SQLite disk is not stored by itself', async () => {
  const { db } = (await testServer({ engine: openSqlite(':memory:') })).running.ctx;
  await sql`pragma max_page_count = 1`.execute(db.query);
  const failing = db.transact((tx) => together(store(tx, '布'.repeat(50_000)), store(tx, 'weft')));
  await expect(failing).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  expect(await stored(db)).toEqual([]);
});

test('reads of one statement made at one moment each get their own answer or failure', async () => {
  const { db } = (await testServer()).running.ctx;
  const sizeOf = (number: string) =>
    sql<{ size: number }>`select abs(cast(${number} as bigint)) as size`.execute(db.query).then(
      ({ rows }) => rows[0]?.size,
      () => 'failed',
    );
  const numbers = Array.from({ length: 50 }, (_, index) => index);
  const overflows = (number: number) => number % 8 === 0;
  // More rounds than the pool has connections, so that one not given back would show.
  for (let round = 0; round < 20; round++) {
    const sizes = numbers.map((number) => sizeOf(overflows(number) ? '-9223372036854775808' : `-${number}`));
    expect(await Promise.all(sizes)).toEqual(numbers.map((number) => (overflows(number) ? 'failed' : number)));
  }
});

test('a read made beside the same read in a transaction sees nothing that is uncommitted', async () => {
  const { db } = (await testServer()).running.ctx;
  let inside, outside;
  const undone = db.query.transaction().execute(async (query) => {
    await store({ query }, 'warp');
    outside = stored(db);
    inside = await stored({ query });
    throw new Error('Broken end');
  });
  await expect(undone).rejects.toThrow('Broken end');
  expect([inside, await outside]).toEqual([[{ name: 'warp' }], []]);
});
