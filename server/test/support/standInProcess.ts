// The stand-in as a child process, for the app's tests: Jest's React Native environment cannot load the server.
import { startStandIn } from './standIn';

const server = await startStandIn({ env: JSON.parse(process.argv[2] ?? '{}') });

const commands = {
  ...server,
  advanceClock: server.clock.advance,
  async member(...given: Parameters<typeof server.member>) {
    const { id, name, email, token } = await server.member(...given);
    return { id, name, email, token };
  },
  send: (token: string, method: string, path: string, body?: unknown) =>
    server.client(token).send(method, path, body ?? undefined),
};

process.on('message', async ({ id, command, given }) => {
  try {
    process.send!({ id, result: await commands[command](...given) });
  } catch (error) {
    process.send!({ id, error: String(error) });
  }
});
process.on('disconnect', () => server.close().then(() => process.exit()));
process.send!({ url: server.url });
