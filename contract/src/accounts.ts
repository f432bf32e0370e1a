import { z } from 'zod';
import { endpoints } from './endpoint';
import { email, id, lengthOf } from './fields';
import { problem } from './problems';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const typedPassword = z
  .string()
  .refine((value) => value !== '', { ...problem('required'), abort: true })
  .refine((value) => lengthOf(value) <= MAX_PASSWORD_LENGTH, problem('too_long', { limit: MAX_PASSWORD_LENGTH }));

export const newPassword = typedPassword.refine(
  (value) => lengthOf(value) >= MIN_PASSWORD_LENGTH,
  problem('too_short', { limit: MIN_PASSWORD_LENGTH }),
);

// The zeros of the digit sets that phone keypads offer: Arabic, Persian, the Indic scripts, Thai and Myanmar.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0x1040];

export function plainDigits(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\s-]/g, '')
    .replace(/\D/g, (character) => {
      const point = character.charCodeAt(0);
      const zero = ZEROS.find((first) => point >= first && point < first + 10);
      return zero === undefined ? character : String(point - zero);
    });
}

const oneTimeCode = z
  .string()
  .overwrite(plainDigits)
  .refine((value) => /^\d{6}$/.test(value), problem('code'));

const staffRoleSchema = z.enum(['editor', 'moderator']);
export type StaffRole = z.output<typeof staffRoleSchema>;

const accountSchema = z
  .object({
    user: z.object({
      id,
      email: z.string(),
      role: z.enum(['member', 'editor', 'moderator']),
      staffRoles: z.array(staffRoleSchema).describe('Every staff job of the account, since one may hold both'),
    }),
    onboarded: z.boolean(),
  })
  .meta({ id: 'Account' });
export type Account = z.output<typeof accountSchema>;

const sessionSchema = accountSchema.extend({ token: z.string() }).meta({ id: 'Session' });
export type Session = z.output<typeof sessionSchema>;

export const accountsApi = endpoints({
  signUp: {
    summary: 'Start a sign-up, which mails a code',
    method: 'POST',
    path: '/auth/sign-up',
    access: 'open',
    body: z.object({ email, password: newPassword }),
    status: 202,
  },
  requestCode: {
    summary: 'Mail a one-time code',
    method: 'POST',
    path: '/auth/otp/request',
    access: 'open',
    body: z.object({ email }),
    status: 202,
  },
  verifyCode: {
    summary: 'Sign in with a code, and set the password if one is given',
    method: 'POST',
    path: '/auth/otp/verify',
    access: 'open',
    body: z.object({ email, code: oneTimeCode, password: newPassword.optional() }),
    response: sessionSchema,
  },
  signIn: {
    summary: 'Sign in with a password',
    method: 'POST',
    path: '/auth/sign-in',
    access: 'open',
    body: z.object({ email, password: typedPassword }),
    response: sessionSchema,
  },
  signOut: { summary: 'End this session', method: 'POST', path: '/auth/sign-out', access: 'account' },
  changePassword: {
    summary: 'Change the password and end the other sessions',
    method: 'POST',
    path: '/auth/password',
    access: 'account',
    body: z.object({ currentPassword: typedPassword.optional(), newPassword }),
  },
  deleteAccount: {
    summary: 'Delete the account, with everything that it made or uploaded',
    method: 'DELETE',
    path: '/account',
    access: 'account',
  },
  current: {
    summary: 'The signed-in account',
    method: 'GET',
    path: '/account',
    access: 'account',
    response: accountSchema.extend({ needsCurrentPassword: z.boolean() }),
  },
});
