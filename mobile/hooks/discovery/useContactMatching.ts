import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { discoveryApi, MAX_HASHES_PER_CALL, MAX_HASHES_PER_DAY, normaliseEmail } from '@textile/contract';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { call } from '@/services/api/client';
import { addressBook, type ContactAccess } from '@/services/contacts';

const ACCESS_KEY = ['contact-access'];

/** Checked again whenever the app comes to the front, as it does from the system's settings. */
export function useContactAccess(): { query: UseQueryResult<ContactAccess>; ask(): void } {
  const client = useQueryClient();
  return {
    query: useQuery({ queryKey: ACCESS_KEY, queryFn: addressBook.access, gcTime: 0 }),
    ask: useMutation({ mutationFn: addressBook.ask, onSuccess: (access) => client.setQueryData(ACCESS_KEY, access) })
      .mutate,
  };
}

export interface Progress {
  done: number;
  total: number;
  /** The address book holds more than may be tried in a day. */
  isCut: boolean;
}

async function uploadHashes(signal: AbortSignal, report: (progress: Progress) => void): Promise<void> {
  const all = [...new Set((await addressBook.emailAddresses()).map(normaliseEmail))].filter((address) =>
    address.includes('@'),
  );
  const addresses = all.slice(0, MAX_HASHES_PER_DAY);
  for (let done = 0; !signal.aborted; done += MAX_HASHES_PER_CALL) {
    report({ done: Math.min(done, addresses.length), total: addresses.length, isCut: all.length > addresses.length });
    const batch = addresses.slice(done, done + MAX_HASHES_PER_CALL);
    if (batch.length === 0) return;
    const hashes = await Promise.all(batch.map((address) => digestStringAsync(CryptoDigestAlgorithm.SHA256, address)));
    await call(discoveryApi.matchContacts, { body: { hashes } }, { signal, timeout: 60_000 });
  }
}

/** Hashes the address book and sends it in batches, for as long as the screen is open. */
export function useContactUpload(): { progress?: Progress; isDone: boolean; error: unknown; retry(): void } {
  const [progress, setProgress] = useState<Progress>();
  const [tries, setTries] = useState(0);
  const { mutate, isSuccess, error } = useMutation({
    mutationFn: (signal: AbortSignal) => uploadHashes(signal, setProgress),
    meta: { quiet: true },
  });
  useEffect(() => {
    const controller = new AbortController();
    mutate(controller.signal);
    return () => controller.abort();
  }, [mutate, tries]);
  return { progress, isDone: isSuccess, error, retry: () => setTries(tries + 1) };
}
