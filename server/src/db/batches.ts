import { isOutage } from './errors';

const LARGEST_BATCH = 200;

interface Waiting<Item, Outcome> {
  item: Item;
  resolve(outcome: Outcome): void;
  reject(error: unknown): void;
}

/**
 * Hands items to `work` in the order given, one batch at a time: whatever arrived while the last batch ran is the next.
 * `work` answers with one outcome for each item, and must be safe to repeat.
 */
export function inBatches<Item, Outcome>(
  work: (items: Item[]) => Promise<Outcome[]>,
): (item: Item) => Promise<Outcome> {
  const queue: Waiting<Item, Outcome>[] = [];
  let isRunning = false;

  async function run(batch: Waiting<Item, Outcome>[]): Promise<void> {
    try {
      const outcomes = await work(batch.map(({ item }) => item));
      outcomes.forEach((outcome, index) => batch[index]?.resolve(outcome));
    } catch (error) {
      if (batch.length === 1 || isOutage(error)) for (const { reject } of batch) reject(error);
      // Tried alone, the item at fault takes no other with it.
      else for (const one of batch) await run([one]);
    }
  }

  async function drain(): Promise<void> {
    while (queue.length > 0) await run(queue.splice(0, LARGEST_BATCH));
    isRunning = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (isRunning) return;
      isRunning = true;
      // The rest of this turn of the event loop may bring more.
      setImmediate(() => void drain());
    });
}
