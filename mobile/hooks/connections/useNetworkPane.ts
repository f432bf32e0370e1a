import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useNetworkCounts } from './useNetworkCounts';

export const PANES = ['connections', 'invitations', 'suggestions'] as const;
export type Pane = (typeof PANES)[number];

/** The pane that `?show=` names, or else the most useful one. Undefined until the counts say which that is. */
export function useNetworkPane(): [pane: Pane | undefined, choose: (pane: Pane) => void] {
  const { show } = useLocalSearchParams<{ show?: string }>();
  const { counts, hasFailed } = useNetworkCounts();
  // Settled once, so that answering the last invitation does not change the pane under the thumb.
  const [opening, setOpening] = useState<Pane>();
  if (!opening && (counts || hasFailed))
    setOpening(counts?.incoming ? 'invitations' : counts?.connections === 0 ? 'suggestions' : 'connections');

  return [PANES.find((pane) => pane === show) ?? opening, (pane) => router.setParams({ show: pane })];
}
