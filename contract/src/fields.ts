import { z } from 'zod';
import { problem } from './problems';

/** Length as every limit counts it: in Unicode code points. */
export function lengthOf(text: string): number {
  return Array.from(text).length;
}

/** PostgreSQL refuses NUL, and half a surrogate pair has no UTF-8 form. */
export function isStorable(text: string): boolean {
  return !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);
}

/** True for text that shows nothing: spaces, zero-width characters and fillers. */
export function isBlank(text: string): boolean {
  return /^[\s\u200b-\u200f\u2060-\u2064\u2800\u3164\ufeff]*$/.test(text);
}

type Bounds = { min?: number; max: number };

function bounded(schema: z.ZodString, { min = 0, max }: Bounds): z.ZodString {
  return schema
    .refine(isStorable, problem('unreadable'))
    .refine((value) => min === 0 || !isBlank(value), { ...problem('required'), abort: true })
    .refine((value) => min < 2 || lengthOf(value) >= min, problem('too_short', { limit: min }))
    .refine((value) => value.length <= max || lengthOf(value) <= max, problem('too_long', { limit: max }))
    .meta({ minLength: min, maxLength: max });
}

/** Member-written text that may span lines. `min: 1` makes it required. */
export function text(bounds: Bounds): z.ZodString {
  return bounded(z.string().trim(), bounds);
}

/** Member-written text on one line: runs of white space become one space. */
export function line(bounds: Bounds): z.ZodString {
  return bounded(
    z.string().overwrite((value) => value.replace(/\s+/g, ' ').trim()),
    bounds,
  );
}

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });
export const memberIdParams = z.object({ memberId: id });
export const timestamp = z.iso.datetime();
export const day = z.iso.date();

/** A key that the client makes up so that a repeated write happens once. */
export const idempotencyKey = bounded(z.string(), { min: 1, max: 100 });

/** What a member types into a search field. */
export const searchText = line({ max: 100 });

export function normaliseEmail(address: string): string {
  return address.normalize('NFKC').trim().toLowerCase();
}

// Any script is allowed, but nothing that a mail header would read as a second address or a comment.
const ADDRESS = /^[^\s@,;:<>()[\]"\\\p{C}]{1,64}@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

export const email = z
  .string()
  .overwrite(normaliseEmail)
  .refine((value) => value.length <= 254 && ADDRESS.test(value), problem('email'));

const httpUrl = z.url({ protocol: /^https?$/ });

export const webLink = line({ min: 1, max: 2000 }).refine(
  (value) => /^https?:\/\/\S+$/i.test(value) && httpUrl.safeParse(value).success,
  problem('link'),
);
