import path from 'node:path';
import { email } from '@textile/contract';
import { z } from 'zod';

const list = z.string().transform((typed) => typed.split(/[,;\s]+/).filter(Boolean));
const addressList = list.pipe(z.array(email)).default([]);

const urlOf = (protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> =>
  z.url({ protocol, error: `Expected an address such as ${example}` }).optional();

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  DATA_DIR: z
    .string()
    .default('./data')
    .transform((folder) => path.resolve(folder)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected an address such as postgres://user:password@host/database')
    .optional(),
  REDIS_URL: urlOf(/^rediss?$/, 'redis://host:6379'),
  SMTP_URL: urlOf(/^smtps?$/, 'smtps://user:password@host'),
  PUBLIC_URL: urlOf(/^https?$/, 'https://network.example').transform((url) => url?.replace(/\/+$/, '')),
  TRUST_PROXY: list
    .pipe(
      z.array(
        z
          .union(
            [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
            'Expected the addresses of your proxies, such as 127.0.0.1 or 10.0.0.0/8',
          )
          .refine((range) => !range.endsWith('/0'), 'A range of /0 would let any client choose its own address'),
      ),
    )
    .default([]),
  CONTACT_EMAIL: email.optional(),
  MAIL_FROM: email.optional(),
  EDITORS: addressList,
  MODERATORS: addressList,
  RATE_LIMITS: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['on', 'off'], 'Expected on or off'))
    .default('on'),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
    .default('info'),
});

export type Config = z.output<typeof settingsSchema>;

/** A fault in how the server was set up, which its message explains to the operator. */
export class SetupError extends Error {}

export function readConfig(environment: Record<string, string | undefined>): Config {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new SetupError(result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`).join('\n'));
}
