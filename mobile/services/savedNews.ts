import type { NewsItem } from '@textile/contract';
import type { KeyValueStorage } from './accountStorage';

export const SAVED_NEWS_COUNT = 50;

// Fifty full texts can outgrow both the stored query cache and the 2 MB that Android reads of one row.
const ITEMS_PER_ROW = 10;
const ROWS = Array.from({ length: SAVED_NEWS_COUNT / ITEMS_PER_ROW }, (_, index) => ({
  key: `news:${index}`,
  start: index * ITEMS_PER_ROW,
}));

export async function saveNews(storage: KeyValueStorage, items: readonly NewsItem[]): Promise<void> {
  // A full disk costs only the offline copy.
  await Promise.allSettled(
    ROWS.map(({ key, start }) => storage.setItem(key, JSON.stringify(items.slice(start, start + ITEMS_PER_ROW)))),
  );
}

export async function readSavedNews(storage: KeyValueStorage): Promise<NewsItem[]> {
  const rows = await Promise.all(ROWS.map(({ key }) => storage.getItem(key)));
  return rows.flatMap((row) => JSON.parse(row ?? '[]') as NewsItem[]);
}
