import { useMutation, useQueryClient } from '@tanstack/react-query';
import { discoveryApi, type Suggestion } from '@textile/contract';
import { editLists, type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { call } from '@/services/api/client';

// Not under 'network': an invitation must not refetch the list and move the cards under the member's thumb.
const KEY = ['suggestions'];

/** A dismissed card keeps its place, with Undo, until the next fetch. */
export type ShownSuggestion = Suggestion & { isDismissed?: boolean };

export function useSuggestions(): PagedQuery<ShownSuggestion> {
  return usePagedQuery(KEY, discoveryApi.suggestions, { query: {} }, { keep: 1 });
}

export function useDismissal(memberId: string): (isDismissed: boolean) => void {
  const client = useQueryClient();
  const show = (isDismissed: boolean): void =>
    editLists<ShownSuggestion>(client, KEY, (items) =>
      items.map((item) => (item.member.id === memberId ? { ...item, isDismissed } : item)),
    );
  return useMutation({
    // Dismiss and Undo must reach the server in the order in which they were tapped.
    scope: { id: `dismissal:${memberId}` },
    mutationFn: (isDismissed: boolean) =>
      call(isDismissed ? discoveryApi.dismiss : discoveryApi.undoDismiss, { params: { memberId } }),
    async onMutate(isDismissed) {
      // A page that is on its way would bring the old cards back with it.
      await client.cancelQueries({ queryKey: KEY });
      show(isDismissed);
    },
    onError: (_, isDismissed) => show(!isDismissed),
  }).mutate;
}
