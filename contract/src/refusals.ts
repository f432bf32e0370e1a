import { z } from 'zod';
import { timestamp } from './fields';
import { relationshipSchema } from './members';

/** Every refusal: its HTTP status, and its English wording where the server has nothing more exact. */
export const refusals = {
  invalid: { status: 400, message: 'Something in this request is not valid' },
  unauthenticated: { status: 401, message: 'Please sign in again' },
  wrong_credentials: { status: 401, message: 'Wrong e-mail address or password' },
  wrong_code: { status: 401, message: 'That code is wrong or has expired' },
  wrong_password: { status: 403, message: 'That is not your current password' },
  email_unverified: { status: 403, message: 'Verify your e-mail address first, with the code we sent you' },
  forbidden: { status: 403, message: 'You are not allowed to do this' },
  not_found: { status: 404, message: 'Not found' },
  invitation_exists: { status: 409, message: 'Invitation already sent' },
  invitation_cooldown: { status: 409, message: 'You cannot invite this member again yet' },
  connection_changed: { status: 409, message: 'This invitation or connection has changed' },
  read_only: { status: 409, message: 'You are no longer connected, so this conversation is read-only' },
  opportunity_closed: { status: 409, message: 'This opportunity is no longer open' },
  already_applied: { status: 409, message: 'You have already applied to this opportunity' },
  application_changed: { status: 409, message: 'This application has changed' },
  already_reported: { status: 409, message: 'You have already reported this' },
  too_large: { status: 413, message: 'This is too large' },
  invitation_limit: { status: 429, message: 'You have reached the limit on invitations' },
  rate_limited: { status: 429, message: 'Too many tries. Wait a little, then try again' },
  internal: { status: 500, message: 'Something went wrong on our side. Please try again' },
  unavailable: { status: 503, message: 'The service is unavailable for the moment. Please try again' },
} as const;

export type RefusalCode = keyof typeof refusals;

export const refusalSchema = z
  .object({
    code: z.enum(Object.keys(refusals) as [RefusalCode]),
    message: z.string(),
    field: z.string().optional().describe('With `invalid`: the input at fault'),
    relationship: relationshipSchema.optional(),
    canInviteAt: timestamp.optional(),
    status: z.string().optional().describe('With `connection_changed`: what became of it'),
    retryAt: timestamp.optional(),
  })
  .meta({ id: 'Refusal' });
export type RefusalBody = z.output<typeof refusalSchema>;
