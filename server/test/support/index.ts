import { onTestFinished } from 'vitest';
import { startTestServer, type TestServerOptions } from './testServer';

export { DAY, HOUR, MINUTE, SECOND } from '../../src/adapters/clock';
export { connect, invite, PASSWORD, type TestMember, type TestServer } from './testServer';

/** A server that lasts as long as the test that asks for it. */
export async function testServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}

/** Matches a refusal, with `toMatchObject`. */
export const refusal = (status: number, code: string, details = {}) => ({ status, body: { code, ...details } });
