import { useQueryClient } from '@tanstack/react-query';
import { type NewOpportunity, opportunitiesApi, type Opportunity } from '@textile/contract';
import { useState } from 'react';
import { t } from '@/i18n';
import { call } from '@/services/api/client';
import { CallFailure } from '@/services/api/failure';
import { newLocalId } from '@/utils/ids';
import { listingKeys, refreshListings } from './useListings';

type Typed = Omit<NewOpportunity, 'localId'>;

function holdsAllOf(listing: Opportunity, typed: Typed): boolean {
  const written = (value: unknown): string => JSON.stringify(value || null);
  return Object.entries(typed).every(([name, value]) => written(listing[name as keyof Typed]) === written(value));
}

/** Posts a form's listing once, however often a lost answer makes the member try again. */
export function usePosting(): (typed: Typed) => Promise<Opportunity> {
  const client = useQueryClient();
  const [localId, setLocalId] = useState(newLocalId);
  return async (typed) => {
    const listing = await call(opportunitiesApi.post, { body: { ...typed, localId } });
    client.setQueryData(listingKeys.one(listing.id), listing);
    refreshListings(client, listingKeys.lists);
    if (holdsAllOf(listing, typed)) return listing;

    // The form was edited after a try that did arrive. Those edits must not vanish unsaid.
    setLocalId(newLocalId());
    throw new CallFailure('invalid', { message: t('opportunities.postedEarlier') });
  };
}
