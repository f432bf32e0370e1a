import { connectionsApi, profilesApi } from '@textile/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, SECOND, testServer } from '../support';
import { act, block, iso, tryInvite, unblock } from './support';

const MONTH = 30 * DAY;

/** The rules for two members, 0 and 1, kept as plain variables where the server keeps a history. */
class Pair {
  live?: { from: number; accepted: boolean };
  blocks = [false, false];
  declinedUntil = [0, 0];
  sentAt: number[][] = [[], []];

  wait(who: number, now: number) {
    const recent = this.sentAt[who].filter((time) => time + MONTH > now);
    if (this.declinedUntil[who] > now)
      return { code: 'invitation_cooldown', canInviteAt: iso(this.declinedUntil[who]) };
    return recent.length < 3 ? undefined : { code: 'invitation_limit', canInviteAt: iso(recent[0] + MONTH) };
  }

  state(who: number) {
    if (!this.live) return 'none';
    return this.live.accepted ? 'connected' : this.live.from === who ? 'sent' : 'received';
  }

  invite(who: number, now: number) {
    if (this.blocks.includes(true)) return { code: 'not_found' };
    const refusal = this.live ? { code: 'invitation_exists' } : this.wait(who, now);
    if (refusal) return refusal;
    this.live = { from: who, accepted: false };
    this.sentAt[who].push(now);
    return { status: 'pending' };
  }

  /** Whether the action has any effect. */
  answer(who: number, action: string, now: number) {
    const needs = { accept: 'received', decline: 'received', withdraw: 'sent', remove: 'connected' }[action];
    if (this.state(who) !== needs) return false;
    if (action === 'decline') this.declinedUntil[1 - who] = now + MONTH;
    this.live = action === 'accept' ? { from: 1 - who, accepted: true } : undefined;
    return true;
  }

  block(who: number, now: number) {
    this.answer(who, 'decline', now);
    this.live = undefined;
    this.blocks[who] = true;
  }
}

const kinds = { invite: 9, accept: 3, decline: 2, withdraw: 5, remove: 3, block: 1, unblock: 4, jump: 2 };
const step = fc.record({
  kind: fc.oneof(...Object.entries(kinds).map(([kind, weight]) => ({ weight, arbitrary: fc.constant(kind) }))),
  who: fc.constantFrom(0, 1),
  jump: fc.constantFrom(SECOND, DAY, MONTH / 2, MONTH - SECOND, MONTH),
});

test('random invitations, answers, removals, blocks and clock jumps follow a simple model', async () => {
  const server = await testServer();
  const start = server.clock.now();
  const outcomes = new Set();

  async function play(steps) {
    server.clock.freeze(start);
    const members = [await server.member('Ana'), await server.member('Bo')];
    const phones = await Promise.all(members.map((member) => member.openSocket()));
    const pair = new Pair();
    let latest;

    async function check(who: number, now: number) {
      const [state, viewer, params] = [pair.state(who), members[who], { id: members[1 - who].id }];
      const [profile, counts] = await Promise.all([
        viewer.attempt(profilesApi.get, { params }),
        viewer.call(connectionsApi.counts),
      ]);
      expect(counts).toEqual({
        connections: +(state === 'connected'),
        incoming: +(state === 'received'),
        sent: +(state === 'sent'),
      });
      if (pair.blocks.includes(true)) return expect(profile.status).toBe(404);
      const { relationship } = profile.body;
      expect([relationship.state, relationship.canInviteAt]).toEqual([
        state,
        pair.live ? undefined : pair.wait(who, now)?.canInviteAt,
      ]);
    }

    for (const { kind, who, jump } of steps) {
      const [actor, other, now] = [members[who], members[1 - who], server.clock.now()];
      if (kind === 'jump') {
        // Sessions end after 90 days unused, and each check below uses both.
        server.clock.advance(jump);
      } else if (kind === 'block') {
        pair.block(who, now);
        await block(actor, other);
      } else if (kind === 'unblock') {
        pair.blocks[who] = false;
        await unblock(actor, other);
      } else if (kind === 'invite') {
        const { status, body } = await tryInvite(actor, other);
        expect(body).toMatchObject(pair.invite(who, now));
        if (status === 201) latest = body;
        outcomes.add(body.code ?? 'sent');
      } else if (latest) {
        const { status } = await act(actor, kind, latest);
        const hasEffect = pair.answer(who, kind, now);
        expect(hasEffect ? [200] : [200, 403, 404, 409]).toContain(status);
        if (hasEffect) outcomes.add(kind);
      }
      await Promise.all([0, 1].map((one) => check(one, server.clock.now())));
    }

    // Events alone leave each device where a fresh fetch would.
    for (const [who, phone] of phones.entries()) {
      await expect
        .poll(() => phone.heard('connection:update').at(-1)?.relationship.state ?? 'none')
        .toBe(pair.state(who));
      phone.close();
    }
  }

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 50, maxLength: 50 }), play), {
    seed: 30,
    numRuns: 15,
    endOnFailure: true,
  });
  // The seed reaches every way in which an invitation can go.
  expect([...outcomes].sort().join(' ')).toBe(
    'accept decline invitation_cooldown invitation_exists invitation_limit not_found remove sent withdraw',
  );
});
