import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { type ConnectionDetails, connectionsApi, type KeptConnection } from '@textile/contract';
import { editLists } from '@/hooks/usePagedQuery';
import { call } from '@/services/api/client';

export function useConnectionDetails(id: string): UseQueryResult<ConnectionDetails> {
  return useQuery({
    queryKey: ['network', 'details', id],
    queryFn: ({ signal }) => call(connectionsApi.details, { params: { id } }, { signal }),
  });
}

export function useSavePrivateNote(id: string): UseMutationResult<void, Error, string> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (note: string) => call(connectionsApi.savePrivateNote, { params: { id }, body: { note } }),
    onSuccess(_, note) {
      const privateNote = note || null;
      client.setQueryData<ConnectionDetails>(['network', 'details', id], (old) => old && { ...old, privateNote });
      editLists<KeptConnection>(client, ['network', 'connections'], (items) =>
        items.map((item) => (item.member.id === id ? { ...item, privateNote } : item)),
      );
    },
  });
}
