import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { inBatches, inLanes } from '../src/db/batches';
import { newId } from '../src/db/ids';

/** Offers one item in each turn of the event loop, on a clock that moves only by `turnMs`. */
async function batchesOf(items: number[], turnMs: number) {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const batches: number[][] = [];
  const offer = inBatches(async (batch: number[]) => {
    batches.push(batch);
    return batch;
  });
  const answers = [];
  for (const item of items) {
    const turn = nextTurn();
    answers.push(offer(item));
    await turn;
    vi.advanceTimersByTime(turnMs);
  }
  expect(await Promise.all(answers)).toEqual(items);
  return batches;
}

test('a lone item waits for no time to pass', async () => {
  expect(await batchesOf([1], 0)).toEqual([[1]]);
});

test('a burst that spans several turns of the event loop is one batch', async () => {
  expect(await batchesOf([1, 2, 3, 4, 5], 1)).toEqual([[1, 2, 3, 4, 5]]);
});

test('a stream that never pauses does not hold its first items back', async () => {
  const [first] = await batchesOf([1, 2, 3, 4, 5, 6, 7, 8], 5);
  expect(first).toEqual([1, 2, 3]);
});

test('an item that breaks its batch fails alone', async () => {
  const double = inBatches(async (numbers: number[]) => {
    if (numbers.includes(2)) throw new Error('Two');
    return numbers.map((n) => n * 2);
  });
  expect(await Promise.allSettled([1, 2, 3].map(double))).toMatchObject([
    { value: 2 },
    { reason: { message: 'Two' } },
    { value: 6 },
  ]);
});

test('ids fill every lane, and each keeps its own', () => {
  const laneOf = inLanes(2, () => Symbol());
  const ids = Array.from({ length: 100 }, newId);
  const lanes = ids.map(laneOf);
  expect(new Set(lanes).size).toBe(2);
  expect(ids.map(laneOf)).toEqual(lanes);
});
