import { useQueryClient } from '@tanstack/react-query';
import { useServerEvent } from '@/hooks/useServerEvent';
import { refreshListings } from './useListings';

/** Brings a new applicant, a poster's answer or a new match onto the screen. */
export function useListingEvents(): void {
  const client = useQueryClient();
  useServerEvent('notification:new', ({ kind }) => {
    if (kind.startsWith('application') || kind === 'opportunity_match') refreshListings(client);
  });
}
