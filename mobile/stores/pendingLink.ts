import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'pending-link';
const SHAREABLE = /^\/(member|post)\/[\w-]+$/;

/** Keeps a shared link for after sign-in. It is stored, since fetching the code may restart the app. */
export async function rememberLink(path: string): Promise<void> {
  if (SHAREABLE.test(path)) await AsyncStorage.setItem(KEY, path);
}

export async function takeLink(): Promise<string | null> {
  const path = await AsyncStorage.getItem(KEY);
  if (path) await AsyncStorage.removeItem(KEY);
  return path;
}
