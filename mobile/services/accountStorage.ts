import AsyncStorage from '@react-native-async-storage/async-storage';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface AccountStorage extends KeyValueStorage {
  /** Ignores writes from now on, so that a late one cannot bring back what was wiped. */
  close(): void;
  wipe(): Promise<void>;
}

/** Phones are shared, so all that the app stores is filed under one account. */
export function openAccountStorage(userId: string): AccountStorage {
  const prefix = `account:${userId}:`;
  let isOpen = true;
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    async setItem(key, value) {
      if (isOpen) await AsyncStorage.setItem(prefix + key, value);
    },
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    close() {
      isOpen = false;
    },
    async wipe() {
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
    },
  };
}
