import { setImmediate as nextTurn } from 'node:timers/promises';
import { isOutage } from './errors';

const LARGEST_BATCH = 200;
const LONGEST_GATHERING_MS = 10;

interface Waiting<Item, Outcome> {
  item: Item;
  resolve(outcome: Outcome): void;
  reject(error: unknown): void;
}

/**
 * Hands items to `work` in the order given, one batch at a time: whatever arrived while the last batch ran is the next.
 * `work` answers each item with its outcome or its own error, and must be safe to repeat.
 * An item that shares one of its `subjects` with an earlier one waits for a later batch.
 */
export function inBatches<Item, Outcome>(
  work: (items: Item[]) => Promise<(Outcome | Error)[]>,
  subjectsOf: (item: Item) => string[] = () => [],
): (item: Item) => Promise<Outcome> {
  let queue: Waiting<Item, Outcome>[] = [];
  let isRunning = false;

  function takeBatch(): Waiting<Item, Outcome>[] {
    const [batch, later]: [typeof queue, typeof queue] = [[], []];
    const taken = new Set<string>();
    for (const waiting of queue) {
      const subjects = subjectsOf(waiting.item);
      const mustWait = batch.length === LARGEST_BATCH || subjects.some((subject) => taken.has(subject));
      (mustWait ? later : batch).push(waiting);
      for (const subject of subjects) taken.add(subject);
    }
    queue = later;
    return batch;
  }

  async function run(batch: Waiting<Item, Outcome>[]): Promise<void> {
    try {
      const outcomes = await work(batch.map(({ item }) => item));
      outcomes.forEach((outcome, index) =>
        outcome instanceof Error ? batch[index]?.reject(outcome) : batch[index]?.resolve(outcome),
      );
    } catch (error) {
      if (batch.length === 1 || isOutage(error)) for (const { reject } of batch) reject(error);
      // Tried alone, the item at fault takes no other with it.
      else for (const one of batch) await run([one]);
    }
  }

  /** A commit costs far more than an item, so a burst is let in whole: until a turn of the event loop brings nothing. */
  async function gather(): Promise<void> {
    const deadline = performance.now() + LONGEST_GATHERING_MS;
    let seen: number;
    do {
      seen = queue.length;
      await nextTurn();
    } while (queue.length > seen && performance.now() < deadline);
  }

  async function drain(): Promise<void> {
    isRunning = true;
    while (queue.length > 0) {
      await gather();
      await run(takeBatch());
    }
    isRunning = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (!isRunning) void drain();
    });
}

/** Spreads ids over `count` queues by their random last character. One id keeps one queue, and so its order. */
export function inLanes<Queue>(count: number, open: () => Queue): (id: string) => Queue {
  const lanes: Queue[] = [];
  return (id) => (lanes[id.charCodeAt(id.length - 1) % count] ??= open());
}
