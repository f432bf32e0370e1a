import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { API_URL } from '@/constants/server';

/** Tells the query library when the phone has a network and when the app is in front. */
export function watchConnectivity(): void {
  // Its default is to probe a third party.
  NetInfo.configure({ reachabilityUrl: `${API_URL}/health`, reachabilityTest: async ({ status }) => status === 200 });
  // Not `isInternetReachable`: a probe that times out on a weak network would stop calls that could get through.
  NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
