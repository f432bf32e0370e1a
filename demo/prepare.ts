import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { HOUR } from '../server/src/adapters/clock';
import type { Mail } from '../server/src/adapters/mail';
import { readConfig } from '../server/src/config';
import { assembleServer } from '../server/src/server';
import { addressOf, DEMO_PASSWORD } from './cast';
import { fillDemo } from './fill';

// Empty addresses keep the demo away from any real database, Redis or mail server in the environment.
const APART = {
  DATABASE_URL: '',
  REDIS_URL: '',
  SMTP_URL: '',
  EDITORS: addressOf('editor'),
  MODERATORS: addressOf('editor'),
  CONTACT_EMAIL: addressOf('editor'),
};

async function fillFolder(folder: string): Promise<void> {
  let setBack = 0;
  let lastMail: Mail | undefined;
  const server = await assembleServer(
    readConfig({ ...APART, DATA_DIR: folder, PORT: '0', RATE_LIMITS: 'off', LOG_LEVEL: 'error' }),
    {
      clock: { now: () => Date.now() - setBack },
      mailer: { send: async (mail) => void (lastMail = mail) },
    },
  );
  await fillDemo({
    url: await server.listen(),
    hoursAgo: (hours) => void (setBack = Math.round(hours * HOUR)),
    codeFor: () => /\d{6}/.exec(lastMail?.subject ?? '')?.[0] ?? '',
  }).finally(server.close);
}

/** Fills the demo's own data folder if it is new, and returns the settings to serve it with. */
export async function prepareDemo(): Promise<Record<string, string>> {
  const folder = `${readConfig({ DATA_DIR: process.env.DATA_DIR }).DATA_DIR}-demo`;
  if (!existsSync(folder)) {
    // Filled under another name, so that an interrupted run leaves no half of a demo.
    const unfinished = `${folder}.unfinished`;
    await rm(unfinished, { recursive: true, force: true });
    await fillFolder(unfinished);
    await rename(unfinished, folder);
  }
  process.stdout.write(`
Every member of this demo is fictional. Delete ${folder} to start it afresh.
Sign in with the password "${DEMO_PASSWORD}" as:
  ${addressOf('mei')}     a dyer with connections, invitations and chats
  ${addressOf('elif')}    one of her connections, for a second browser
  ${addressOf('editor')}  the editor and moderator

`);
  return { ...APART, DATA_DIR: folder };
}
