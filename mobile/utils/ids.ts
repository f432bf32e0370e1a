import { getRandomValues } from 'expo-crypto';

/** A key that makes a repeated write happen once. Not `randomUUID`, which browsers withhold on plain HTTP. */
export function newLocalId(): string {
  return Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
