import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  type ContactSettings,
  discoveryApi,
  MAX_HASHES_PER_CALL,
  MAX_HASHES_PER_DAY,
  normaliseEmail,
} from '@textile/contract';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useToggles } from '@/hooks/useToggles';
import { call } from '@/services/api/client';
import { addressBook, type ContactAccess } from '@/services/contacts';

const ACCESS_KEY = ['contact-access'];
export const CONTACT_MATCHES_KEY = ['network', 'contact-matches'];

export function useContactSettings(): ReturnType<typeof useToggles<ContactSettings, { findable: boolean }>> {
  return useToggles(
    ['contact-settings'],
    () => call(discoveryApi.contactSettings),
    (body: { findable: boolean }) => call(discoveryApi.setFindable, { body }),
  );
}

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

/** `sent` lets a retry carry on where the last try stopped, since every hash counts against the day's limit. */
async function uploadHashes(
  sent: Set<string>,
  signal: AbortSignal,
  report: (progress: Progress) => void,
): Promise<void> {
  const all = [...new Set((await addressBook.emailAddresses()).map(normaliseEmail))].filter((address) =>
    address.includes('@'),
  );
  const addresses = all.slice(0, MAX_HASHES_PER_DAY);
  const waiting = addresses.filter((address) => !sent.has(address));
  while (!signal.aborted) {
    report({ done: addresses.length - waiting.length, total: addresses.length, isCut: all.length > addresses.length });
    const batch = waiting.splice(0, MAX_HASHES_PER_CALL);
    if (batch.length === 0) return;
    const hashes = await Promise.all(batch.map((address) => digestStringAsync(CryptoDigestAlgorithm.SHA256, address)));
    await call(discoveryApi.matchContacts, { body: { hashes } }, { signal, timeout: 60_000 });
    for (const address of batch) sent.add(address);
  }
}

/** Hashes the address book and sends it in batches, for as long as the screen is open. */
export function useContactUpload(): { progress?: Progress; isDone: boolean; error: unknown; retry(): void } {
  const [progress, setProgress] = useState<Progress>();
  const [sent] = useState(() => new Set<string>());
  const [tries, setTries] = useState(0);
  const { mutate, isSuccess, error } = useMutation({
    mutationFn: (signal: AbortSignal) => uploadHashes(sent, signal, setProgress),
    meta: { quiet: true },
  });
  useEffect(() => {
    const controller = new AbortController();
    mutate(controller.signal);
    return () => controller.abort();
  }, [mutate, tries]);
  return { progress, isDone: isSuccess, error, retry: () => setTries(tries + 1) };
}
