import type { NewsStatus } from '@textile/contract';

export interface NewsTables {
  /** News is the operator's publication, so a row names no editor. */
  news_items: {
    id: string;
    localId: string | null;
    status: NewsStatus;
    createdAt: number;
    publishedAt: number | null;
    /** A JSON array. */
    niches: string;
    /** A media name. It turns null when the uploader's account goes. */
    image: string | null;
    headline: string;
    summary: string;
    sourceName: string;
    sourceUrl: string;
    region: string;
    body: string;
  };
}

export type NewsRow = NewsTables['news_items'];
