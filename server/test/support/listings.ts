import { type InputOf, opportunitiesApi } from '@textile/contract';
import type { TestMember } from './testServer';

type Listing = InputOf<typeof opportunitiesApi.post>['body'];

export const listingBody = (given: Partial<Listing> = {}): Listing => ({
  kind: 'job',
  title: 'Loom tuner',
  description: 'Keep forty rapier looms running.',
  niche: 'weaving',
  skills: [],
  country: 'PT',
  remote: false,
  ...given,
});

export const postListing = (poster: TestMember, given?: Partial<Listing>) =>
  poster.call(opportunitiesApi.post, { body: listingBody(given) });

export const applyTo = (member: TestMember, { id }: { id: string }, body = {}) =>
  member.attempt(opportunitiesApi.apply, { params: { id }, body: { message: 'I would like this work.', ...body } });

export const byId = ({ id }: { id: string }) => ({ params: { id } });
