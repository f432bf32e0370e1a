import type { FastifyError } from 'fastify';
import type { Logger } from 'pino';
import { isMissingReference, isOutage } from './db/errors';
import { Refusal } from './refusal';

/** What the client is told about an error. Only our own faults are logged. */
export function toRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  if (isMissingReference(error)) return new Refusal('not_found');

  const { validation: [issue] = [], validationContext, statusCode = 500, message } = error as FastifyError;
  if (validationContext === 'params' || statusCode === 404) return new Refusal('not_found');
  if (issue) return new Refusal('invalid', { field: issue.instancePath.split('/')[1], message: issue.message });
  if (statusCode === 413) return new Refusal('too_large');
  if (statusCode < 500) return new Refusal('invalid', { message });

  log.error({ err: error }, 'A request failed');
  return new Refusal(isOutage(error) ? 'unavailable' : 'internal');
}
