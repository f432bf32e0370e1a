import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { publish } from '../news/story';
import { connect, invite, testServer, type TestServer } from '../support';
import { routesOf } from './routes';

const SEED = 7;
const STAFF = 'staff@mill.example';
const BAD_VALUES_PER_FIELD = Number(process.env.BAD_VALUES_PER_FIELD ?? 6);

const cursorOf = (...position: unknown[]) => Buffer.from(JSON.stringify(position)).toString('base64url');
const BAD_VALUES = [
  ...['', ' ', '\ud800', '%', "'", '"*(', '\u0301', '__proto__', 'x'.repeat(6000), 'ﷺ'.repeat(50), randomUUID()],
  ...['0000-01-01', '9999-12-31', '2027-02-30', -1, 0, 1.5, 2 ** 31, 1e308, null, true, {}, [], [null], ['a\0']],
];
// These pass as text and as a number, so they reach the database unless something stops them. Every field gets them.
const WORST_VALUES = ['a\0b', Number.MAX_SAFE_INTEGER];
// A cursor gets past its check only in the shape that its own list uses.
const BAD_CURSORS = [Number.MAX_SAFE_INTEGER, -1, 1e308].flatMap((number) =>
  ['x', '\0'].flatMap((text) => [
    cursorOf(text, text),
    ...[1, 2, 3].map((count) => cursorOf(...Array(count).fill(number), text)),
    cursorOf(number),
  ]),
);

/** Good values that a JSON schema does not give away. */
const EXAMPLES = {
  email: 'someone@mill.example',
  code: '123456',
  country: 'PT',
  password: 'warp and weft',
  newPassword: 'warp and weft',
  sourceUrl: 'https://weekly.example',
  skills: ['Jacquard'],
  hashes: ['a'.repeat(64)],
};

function exampleOf(schema, name: string, id: string) {
  const { type, format, enum: choices, anyOf, properties, required = [] } = schema;
  if (name in EXAMPLES) return EXAMPLES[name];
  if (anyOf) return exampleOf(anyOf[0], name, id);
  if (choices) return choices[0];
  if (type === 'object') return Object.fromEntries(required.map((key) => [key, exampleOf(properties[key], key, id)]));
  if (format) return format === 'uuid' ? id : '2020-01-01';
  return { array: [], boolean: true, integer: 1, number: 1 }[type] ?? 'Plain weave';
}

/** A member who holds every role and has one of everything, and the ids that they could know. */
async function furnish(server: TestServer) {
  const me = await server.member('Staff', { email: STAFF });
  const [friend, inviter, stranger] = await Promise.all(['Mei', 'Ivan', 'Ana'].map((name) => server.member(name)));
  const connection = await connect(me, friend);
  const ids = [stranger.id, friend.id, connection.id, connection.conversationId, (await invite(inviter, me)).id];
  async function add(member, path: string, body: object) {
    const answer = await member.send('POST', path, body);
    expect(answer, path).toMatchObject({ status: 201 });
    ids.push(answer.body.id);
    return answer.body.id;
  }
  const listing = { kind: 'job', title: 'Weaver', description: 'Days', niche: 'weaving', country: 'PT', remote: true };
  for (const [owner, other] of [
    [me, friend],
    [friend, me],
  ]) {
    const post = await add(owner, '/posts', { localId: 'one', type: 'update', body: 'Hello', visibility: 'public' });
    await add(other, `/posts/${post}/comments`, { body: 'Welcome' });
    const job = await add(owner, '/opportunities', { ...listing, skills: [] });
    await add(other, `/opportunities/${job}/applications`, { message: 'Interested' });
  }
  await add(stranger, '/opportunities', { ...listing, skills: [] });
  const work = { title: 'Weaver', organisation: 'Mill', startDate: '2020-01-01', description: '' };
  const { experience } = (await me.send('POST', '/me/experience', work)).body;
  return { me, ids: [...ids, me.id, experience[0].id, (await publish(me)).id] };
}

function requestsFor({ operation, pathWith }, id: string) {
  const { parameters = [], requestBody } = operation;
  const bodySchema = requestBody?.content['application/json']?.schema;
  const parameter = (name: string) => parameters.find((one) => one.name === name);
  const path = pathWith((name) => encodeURIComponent(exampleOf(parameter(name).schema, name, id)));
  const body = bodySchema && exampleOf(bodySchema, '', id);
  const inQuery = (value: unknown) => new URLSearchParams({ _: String(value) }).toString().slice(2);
  return {
    good: { path, body },
    *bad(pick: () => unknown[]) {
      for (const { name, in: place } of parameters) {
        for (const value of name === 'cursor' ? [...pick(), ...new Set(BAD_CURSORS)] : pick())
          yield { path: place === 'path' ? pathWith(() => inQuery(value)) : `${path}?${name}=${inQuery(value)}`, body };
        if (place === 'query') yield { path: `${path}?${name}=1&${name}=2`, body };
      }
      for (const name of Object.keys(bodySchema?.properties ?? {}))
        for (const value of pick()) yield { path, body: { ...body, [name]: value } };
      if (bodySchema) for (const whole of [undefined, null, [], 'text']) yield { path, body: whole };
    },
  };
}

test('no route answers 500 to malformed input, or to an id of the wrong kind', { timeout: 180_000 }, async () => {
  const server = await testServer({ env: { EDITORS: STAFF, MODERATORS: STAFF } });
  let draws = 0;
  const some = fc.shuffledSubarray(BAD_VALUES, { minLength: Math.min(BAD_VALUES_PER_FIELD, BAD_VALUES.length) });
  const pick = () => [
    ...WORST_VALUES,
    ...fc.sample(some, { seed: SEED + draws++, numRuns: 1 })[0].slice(0, BAD_VALUES_PER_FIELD),
  ];

  const { me, ids } = await furnish(server);
  // Reads and writes come before whatever ends, hides or deletes the things that they work on.
  const endings = [/^DELETE|\/(close|decline|withdraw|remove)$/, /^PUT \/blocks/, /^DELETE \/account/, /sign-out$/];
  const lateness = ({ name }) => endings.findLastIndex((ending) => ending.test(name));
  const routes = (await routesOf(server)).sort((a, b) => lateness(a) - lateness(b));

  const failures = [];
  for (const route of routes) {
    async function send({ path, body }) {
      const { status } = await me.send(route.method, path, body);
      if (status >= 500) failures.push(`${route.method} ${path} ${JSON.stringify(body)}`.slice(0, 400));
      return status;
    }
    // Bad input goes to an id that the route accepts, or it would stop at "not found".
    let accepted: string | undefined;
    const takesId = JSON.stringify(requestsFor(route, ids[0]).good).includes(ids[0]);
    for (const id of takesId ? ids : ids.slice(0, 1))
      if ((await send(requestsFor(route, id).good)) < 300) accepted ??= id;
    for (const request of requestsFor(route, accepted ?? ids[0]).bad(pick)) await send(request);
  }
  expect(failures).toEqual([]);
});
