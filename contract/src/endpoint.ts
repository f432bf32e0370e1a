import { z } from 'zod';

/** Who may make a call: anyone, any signed-in account, one that finished onboarding, or staff. */
export type Access = 'open' | 'account' | 'member' | 'editor' | 'moderator';

/** One HTTP call. The server's route, the OpenAPI page and the app's client all derive from it. */
export interface Endpoint {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`, with `:name` for each of `params`. */
  path: string;
  /** `member` unless stated. */
  access?: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response?: z.ZodType;
  /** 200 with a response and 204 without, unless stated. */
  status?: 201 | 202;
}

type Part = 'params' | 'query' | 'body';
type PartsOf<E> = Extract<keyof E, Part>;

/** What a caller sends. */
export type InputOf<E extends Endpoint> = { [P in PartsOf<E>]: z.input<E[P]> };
/** What the server's handler receives, after validation. */
export type ParsedInputOf<E extends Endpoint> = { [P in PartsOf<E>]: z.output<E[P]> };
export type AnswerOf<E extends Endpoint> = E extends { response: infer R } ? z.output<R> : void;

export function endpoints<const T extends Record<string, Endpoint>>(group: T): T {
  return group;
}

/** The endpoint's path with its parameters filled in. */
export function pathOf(endpoint: Endpoint, params: unknown): string {
  return endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent((params as Record<string, string>)[name] ?? ''),
  );
}

export const PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

export const pageQuery = z.object({
  cursor: z.string().max(4000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuery>;

/** A list's filter. One that is left out or sent empty, as in `?niche=`, is off. */
export function filterBy<T extends z.ZodType>(
  schema: T,
): z.ZodOptional<z.ZodType<z.output<T> | undefined, z.input<T> | ''>> {
  const filter = z.preprocess((given) => (given === '' ? undefined : given), schema.optional());
  return (filter as z.ZodType<z.output<T> | undefined, z.input<T> | ''>).optional();
}

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export function pageOf<T extends z.ZodType>(
  item: T,
): z.ZodObject<{ items: z.ZodArray<T>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
