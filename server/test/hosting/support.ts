import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { accountsApi, chatApi, membersApi } from '@textile/contract';
import { onTestFinished } from 'vitest';
import { Client } from '../support/client';
import { createPostgresDatabase, postgresUrl } from '../support/databases';
import { PASSWORD } from '../support/testServer';

export const root = fileURLToPath(new URL('../../..', import.meta.url));
const CLI = path.join(root, 'dist/server/cli.js');

export async function scratchFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'textile-hosting-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings of an empty installation. */
export async function newSite(database: 'sqlite' | 'postgres'): Promise<Record<string, string>> {
  const settings = { DATA_DIR: await scratchFolder(), PORT: '0', RATE_LIMITS: 'off' };
  if (database === 'sqlite') return settings;
  if (!postgresUrl) throw new Error('The hosting tests need TEST_DATABASE_URL');
  const { url, drop } = await createPostgresDatabase(postgresUrl);
  onTestFinished(drop);
  return { ...settings, DATABASE_URL: url };
}

function stoppable(child: ChildProcess) {
  const exited = once(child, 'exit');
  async function stop(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal);
    return (await exited)[0];
  }
  onTestFinished(async () => void (await stop()));
  return stop;
}

function printed(child: ChildProcess, pattern: RegExp) {
  let output = '';
  return new Promise<string>((resolve, reject) => {
    child.once('exit', () => reject(new Error(output))).once('error', reject);
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        const match = pattern.exec((output = output.slice(-4000) + chunk));
        if (match) resolve(match[1]);
      });
    }
  });
}

export async function serve(settings, command = CLI) {
  const child = spawn(command, ['serve'], { env: { PATH: process.env.PATH, ...settings } });
  const stop = stoppable(child);
  return { url: await printed(child, /is at (http:[\d./:]+)/), stop, settings };
}

export function runCommand(settings, ...words: string[]) {
  return promisify(execFile)(CLI, words, { env: { PATH: process.env.PATH, ...settings } });
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as { port: number };
  await once(probe.close(), 'close');
  return port;
}

export async function startRedis(port?: number) {
  port ??= await freePort();
  const child = spawn('redis-server', ['--bind', '127.0.0.1', '--port', String(port), '--save', '']);
  const stop = stoppable(child);
  await printed(child, /(Ready to accept)/);
  return { port, url: `redis://127.0.0.1:${port}`, stop };
}

/** Stands between a server and its database, so that a test can cut the line. */
export async function relayTo(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets: Socket[] = [];
  const relay = createServer((near) => {
    const far = connect(target);
    for (const end of [near, far]) sockets.push(end.on('error', () => {}));
    near.pipe(far).pipe(near);
  });
  const port = await freePort();
  const mend = () => once(relay.listen(port, '127.0.0.1'), 'listening');
  function cut() {
    relay.close();
    for (const socket of sockets.splice(0)) socket.destroy();
  }
  await mend();
  onTestFinished(cut);
  url.host = `127.0.0.1:${port}`;
  return { url: url.href, cut, mend };
}

export function clientOf(server: { url: string }, token?: string) {
  const client = new Client(server.url, token);
  onTestFinished(() => client.closeSockets());
  return client;
}

/** Signs up and onboards a fictional member, with the code from the server's mail folder. */
export async function join(server, name: string) {
  const email = `${name.toLowerCase()}@mill.example`;
  await clientOf(server).call(accountsApi.signUp, { body: { email, password: PASSWORD } });
  const folder = path.join(server.settings.DATA_DIR, 'mail');
  const [, code] = /^Subject: (\d{6})/m.exec(
    await readFile(path.join(folder, (await readdir(folder)).sort().at(-1)), 'utf8'),
  );
  const { token, user } = await clientOf(server).call(accountsApi.verifyCode, {
    body: { email, code, password: PASSWORD },
  });
  const member = Object.assign(clientOf(server, token), { id: user.id, email, name });
  await member.call(membersApi.saveBasics, {
    body: { name, headline: 'Fictional member', country: 'PT', niche: 'weaving', skills: ['Jacquard'] },
  });
  return member;
}

export const send = (socket, conversationId: string, body: string) =>
  socket.timeout(10_000).emitWithAck('message:send', { conversationId, body, clientId: body });

export const history = (member: Client, id: string) =>
  member.all(chatApi.messages, { params: { id }, query: { after: 0, limit: 100 } });
