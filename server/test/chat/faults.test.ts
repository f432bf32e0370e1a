import { setTimeout as sleep } from 'node:timers/promises';
import { chatApi } from '@textile/contract';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { expect, test } from 'vitest';
import { createSocketTransport } from '../../../mobile/services/socket/socketTransport';
import { connect, testServer } from '../support';
import { phone } from './phone';
import { historyOf, upTo } from './support';

const SEED = Number(process.env.FAULT_SEED ?? 20_260_106);
const EACH_WAY = 1000;
const patiently = { timeout: 100_000, interval: 5 };

test(`1,000 messages each way survive drops, lost acknowledgements and restarts (seed ${SEED})`, async () => {
  const random = xoroshiro128plus(SEED);
  const oneIn = (odds: number) => uniformInt(random, 1, odds) === 1;
  const struck = { drops: 0, lostSends: 0, lostAcknowledgements: 0, lostEvents: 0, failedFetches: 0, restarts: 0 };
  let isStormy = true;
  const strikes = (fault: keyof typeof struck, odds: number) => isStormy && oneIn(odds) && ++struck[fault] > 0;

  const server = await testServer({
    env: { LOG_LEVEL: 'silent' },
    beforeListening: ({ io }) =>
      io.on('connection', (socket) => {
        // Every packet on its way out passes here. Type 3 is an acknowledgement.
        const wire = socket.client as any;
        const write = wire._packet.bind(wire);
        wire._packet = (packet, options) =>
          (packet.type === 3 && strikes('lostAcknowledgements', 100)) || write(packet, options);
        socket.prependAny(() => strikes('drops', 60) && socket.conn.close());
      }),
  });
  const members = [await server.member('Mei Lin'), await server.member('Иван Петров')];
  const id = (await connect(members[0], members[1])).conversationId!;

  function startApp(member, stored?) {
    const line = createSocketTransport({
      url: server.url,
      token: member.token,
      onUnauthenticated: () => expect.unreachable('The session ended'),
      acknowledgeWithin: 250,
      firstRetryAfter: 5,
    });
    const transport: typeof line = {
      ...line,
      request: (name, payload) =>
        strikes('lostSends', 150) ? Promise.reject(new Error('Lost on the way')) : line.request(name, payload),
      on: (name, listener: Function) =>
        line.on(
          name,
          ((payload) => (name === 'message:new' && strikes('lostEvents', 25)) || listener(payload)) as never,
        ),
    };
    function afterFetch() {
      if (strikes('failedFetches', 6)) throw new Error('The answer was lost');
    }
    return phone(member, id, transport, { stored, afterFetch });
  }
  const phones = members.map((member) => startApp(member));

  let stopReading;
  for (const n of upTo(EACH_WAY)) {
    // Refused while the socket is down, the text stays in the input and the member presses Send again.
    for (const one of phones) while (one.unsent().length > 8 || !one.say(`${n}`)) await sleep(2);
    if (oneIn(40)) stopReading = stopReading ? void stopReading() : phones[1].chat.watch(id);
    if (n % 250 === 125) await server.restart(async () => struck.restarts++);
    if (n === 30) {
      phones[0].kill();
      phones[0] = startApp(members[0], JSON.parse(JSON.stringify(phones[0].outbox.getState())));
    }
  }
  await expect.poll(() => phones.flatMap((one) => one.unsent()), patiently).toEqual([]);
  isStormy = false;
  for (const count of Object.values(struck)) expect(count).toBeGreaterThan(3);

  // A real line loses its last event only by dropping, so both end with a drop. Mei never had the thread in front.
  stopReading?.();
  for (const { transport } of phones) {
    transport.close();
    transport.open();
  }
  phones[1].chat.watch(id);
  while (phones[0].messages()[0].seq > 1) await phones[0].chat.loadOlder(id);

  const history = await historyOf(members[0], id);
  expect(history.map(({ seq }) => seq)).toEqual(upTo(2 * EACH_WAY));
  for (const [index, unread] of [EACH_WAY, 0].entries()) {
    const [member, one] = [members[index], phones[index]];
    expect(history.filter(({ senderId }) => senderId === member.id).map(({ body }) => +body)).toEqual(upTo(EACH_WAY));
    await expect.poll(() => one.messages().length, patiently).toBe(history.length);
    expect(one.messages()).toEqual(history);
    await expect.poll(() => member.call(chatApi.unread)).toEqual({ total: unread });
    await expect.poll(one.badge).toBe(unread);
    await expect.poll(one.listed).toMatchObject({ unreadCount: unread, lastMessage: history.at(-1) });
  }
}, 240_000);
