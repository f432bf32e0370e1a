import { useNetworkCounts } from './useNetworkCounts';

export function useIncomingCount(): number {
  return useNetworkCounts().counts?.incoming ?? 0;
}
