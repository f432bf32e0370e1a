import { type RefusalBody, type RefusalCode, refusals } from '@textile/contract';

/** Thrown to say no. It rolls back the transaction and becomes the HTTP answer or the socket's acknowledgement. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(code: RefusalCode, details: Partial<Omit<RefusalBody, 'code'>> = {}) {
    super(details.message ?? refusals[code].message);
    this.status = refusals[code].status;
    this.body = { ...details, code, message: this.message };
  }
}

export function notFound(): never {
  throw new Refusal('not_found');
}

/** For one item of a batch, whose refusal must leave the others alone. */
export function orRefusal<T>(decide: () => T): T | Refusal {
  try {
    return decide();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

export const isGranted = <T>(outcome: T): outcome is Exclude<T, Refusal> => !(outcome instanceof Refusal);
