import { accountsApi, membersApi } from '@textile/contract';
import { httpClient } from '../bench/client';
import { addressOf, cast, DEMO_PASSWORD, type Role } from './cast';
import { playNews, playOpportunities, playPosts } from './content';
import { playNetwork } from './network';
import type { Actor, DemoStage } from './stage';

interface EmptyServer extends Pick<DemoStage, 'url' | 'hoursAgo'> {
  codeFor(email: string): string;
}

/** Fills a server on which `editor@demo.example` is staff, and returns the members' sessions. */
export async function fillDemo({ url, hoursAgo, codeFor }: EmptyServer): Promise<Record<Role, Actor>> {
  const { call, upload, close } = httpClient(url);
  const actors = {} as Record<Role, Actor>;
  hoursAgo(85 * 24);
  for (const role of Object.keys(cast) as Role[]) {
    const email = addressOf(role);
    await call(null, accountsApi.requestCode, { body: { email } });
    const { token, user } = await call(null, accountsApi.verifyCode, {
      body: { email, code: codeFor(email), password: DEMO_PASSWORD },
    });
    actors[role] = { id: user.id, token };
    await call({ token }, membersApi.saveBasics, { body: cast[role] });
  }

  for (const play of [playNetwork, playPosts, playOpportunities, playNews])
    await play({ url, call, upload, actors, hoursAgo });
  hoursAgo(0);
  await close();
  return actors;
}
