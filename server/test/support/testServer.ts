import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { accountsApi, connectionsApi, membersApi, type ProfileBasics } from '@textile/contract';
import type { Mail } from '../../src/adapters/mail';
import { readConfig } from '../../src/config';
import { assembleServer, type NetworkServer, type ServerOptions } from '../../src/server';
import { Client } from './client';
import { createPostgresDatabase, postgresUrl } from './databases';

export const PASSWORD = 'warp and weft';

export type TestMember = Client & { id: string; email: string; name: string };

export interface TestServerOptions extends ServerOptions {
  env?: Record<string, string>;
  beforeListening?(server: NetworkServer): void;
}

/** Runs with real time until it is frozen. */
function createTestClock() {
  let offset = 0;
  let frozenAt: number | undefined;
  const now = () => (frozenAt ?? Date.now()) + offset;
  return {
    now,
    advance: (milliseconds: number) => void (offset += milliseconds),
    freeze(at = now()) {
      frozenAt = at;
      offset = 0;
    },
  };
}

/** The real server on a database of its own, with a clock to move and mail kept in memory. */
export async function startTestServer({ env, beforeListening, ...options }: TestServerOptions = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'textile-test-'));
  const database = postgresUrl && !options.engine ? await createPostgresDatabase(postgresUrl) : undefined;
  const clock = createTestClock();
  const mails: Mail[] = [];
  const mailer = { send: async (mail: Mail) => void mails.push(mail) };
  const clients: Client[] = [];

  async function boot(port: string) {
    const config = readConfig({
      PORT: port,
      DATA_DIR: dataDir,
      DATABASE_URL: database?.url,
      RATE_LIMITS: 'off',
      LOG_LEVEL: 'error',
      ...env,
    });
    const assembled = await assembleServer(config, { clock, mailer, ...options });
    beforeListening?.(assembled);
    return Object.assign(assembled, { url: await assembled.listen() });
  }
  let running = await boot('0');
  const { url } = running;

  function client(token?: string) {
    clients.push(new Client(url, token));
    return clients.at(-1)!;
  }

  const codeFor = (email: string) => /\d{6}/.exec(mails.findLast((mail) => mail.to === email)!.subject)![0];

  /** A new session, by code. The account is created if the address is new. */
  async function signIn(email: string, password?: string) {
    await client().call(accountsApi.requestCode, { body: { email } });
    const session = await client().call(accountsApi.verifyCode, { body: { email, code: codeFor(email), password } });
    return Object.assign(client(session.token), { id: session.user.id, email });
  }

  let joined = 0;
  return {
    url,
    dataDir,
    clock,
    mails,
    client,
    codeFor,
    signIn,
    get running() {
      return running;
    },
    /** For tests that must see the tables themselves. */
    get query() {
      return running.ctx.db.query;
    },

    /** A fictional member who has finished onboarding. */
    async member(
      name: string,
      {
        email = `member${++joined}@mill.example`,
        password,
        ...basics
      }: Partial<ProfileBasics> & { email?: string; password?: string } = {},
    ): Promise<TestMember> {
      const account = await signIn(email, password);
      await account.call(membersApi.saveBasics, {
        body: { name, headline: 'Fictional member', country: 'PT', niche: 'weaving', skills: [], ...basics },
      });
      return Object.assign(account, { name });
    },

    async restart(whileDown?: () => Promise<unknown>) {
      await running.close();
      await whileDown?.();
      running = await boot(new URL(url).port);
    },

    async close() {
      for (const one of clients) one.closeSockets();
      await running.close();
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export function invite(requester: TestMember, addressee: { id: string }, note?: string) {
  return requester.call(connectionsApi.invite, { body: { addresseeId: addressee.id, note } });
}

/** Returns the accepted connection, as the addressee sees it. */
export async function connect(requester: TestMember, addressee: TestMember, note?: string) {
  const { id } = await invite(requester, addressee, note);
  return addressee.call(connectionsApi.accept, { params: { id } });
}
