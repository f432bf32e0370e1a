import Constants from 'expo-constants';
import { Platform } from 'react-native';

function findServer(): string {
  const configured: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof configured === 'string') return configured;
  if (Platform.OS === 'web') return window.location.origin;
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'}:3000`;
}

export const SERVER_URL = findServer();
export const API_URL = `${SERVER_URL}/api`;
