import type { RefusalBody, RefusalCode } from '@textile/contract';
import { t } from '@/i18n';
import { formatTime } from '@/utils/dates';

export type FailureCode = RefusalCode | 'offline';

/** A call that the server refused, or that got no answer (`offline`). */
export class CallFailure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly details: Partial<RefusalBody> = {},
  ) {
    super(code);
  }
}

export function failedWith(error: unknown, ...codes: FailureCode[]): error is CallFailure {
  return error instanceof CallFailure && codes.includes(error.code);
}

/** True when the same call may well work later. */
export function isPassing(error: unknown): boolean {
  return failedWith(error, 'offline', 'internal', 'unavailable', 'rate_limited');
}

/** What to tell the member. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof CallFailure)) return t('refusals.internal');
  const { code, details } = error;
  if (code === 'offline') return t('common.offline');
  if (details.retryAt) return t('common.retryAt', { time: formatTime(details.retryAt) });
  // These codes cover many causes, and only the server's words name the one at hand.
  if (details.message && failedWith(error, 'invalid', 'forbidden', 'too_large', 'unavailable')) return details.message;
  return t(`refusals.${code}`);
}
