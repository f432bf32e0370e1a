import path from 'node:path';
import { z } from 'zod';

/** Written last, so a folder without one is an unfinished backup. */
export const manifestSchema = z.object({
  format: z.literal(1),
  /** The last migration that the database had been through. */
  schema: z.string(),
  rowCounts: z.record(z.string(), z.int()),
  images: z.int(),
  imageBytes: z.int(),
});
export type Manifest = z.output<typeof manifestSchema>;

export const manifestIn = (folder: string): string => path.join(folder, 'manifest.json');
export const mediaIn = (folder: string): string => path.join(folder, 'media');
/** One JSON object a line. */
export const tableIn = (folder: string, table: string): string => path.join(folder, `${table}.jsonl`);

/** JSON leaves Unicode's own line separators as they are, and newer versions of Node end a line at them. */
export const lineOf = (row: object): string =>
  `${JSON.stringify(row).replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029')}\n`;
