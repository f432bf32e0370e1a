import { type QueryKey, useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

/** Settings of which a change shows at once, and goes back if the server refuses it. */
export function useToggles<Settings extends object, Change extends Partial<Settings>>(
  queryKey: QueryKey,
  load: () => Promise<Settings>,
  save: (change: Change) => Promise<unknown>,
): UseQueryResult<Settings> & { change(change: Change): void } {
  const client = useQueryClient();
  const query = useQuery({ queryKey, queryFn: load, meta: { keep: true } });
  const { mutate } = useMutation({
    mutationKey: queryKey,
    scope: { id: queryKey.join() },
    mutationFn: save,
    async onMutate(change: Change) {
      await client.cancelQueries({ queryKey });
      const before = client.getQueryData<Settings>(queryKey);
      client.setQueryData(queryKey, { ...before, ...change });
      return Object.fromEntries(Object.keys(change).map((name) => [name, before?.[name as keyof Settings]]));
    },
    onError: (_, __, undo) => client.setQueryData<Settings>(queryKey, (now) => now && { ...now, ...undo }),
  });
  return { ...query, change: mutate };
}
