import { newsApi, type NewsContent } from '@textile/contract';
import type { Client } from '../support/client';

export const story = (changes: Partial<NewsContent> = {}): NewsContent => ({
  headline: 'Indigo prices settle',
  summary: 'Dye houses report steadier supply.',
  body: 'Buyers expect the calm to last.\n\nStocks are full.',
  sourceName: 'Fictional Dye Weekly',
  sourceUrl: 'https://weekly.example/indigo',
  region: 'South Asia',
  niches: ['dyeing_finishing'],
  ...changes,
});

export const draft = (editor: Client, changes?: Partial<NewsContent>) =>
  editor.call(newsApi.create, { body: story(changes) });

export async function publish(editor: Client, changes?: Partial<NewsContent>) {
  const { id } = await draft(editor, changes);
  return editor.call(newsApi.publish, { params: { id } });
}
