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
