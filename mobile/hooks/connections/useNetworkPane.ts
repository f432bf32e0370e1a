import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useNetworkCounts } from './useNetworkCounts';

export const PANES = ['connections', 'invitations', 'suggestions'] as const;
type Pane = (typeof PANES)[number];

interface NetworkPane {
  /** The one that `?show=` names, or else the most useful one. Undefined until the counts say which that is. */
  pane: Pane | undefined;
  search: string;
  showPane(pane: Pane): void;
  setSearch(text: string): void;
}

export function useNetworkPane(): NetworkPane {
  const { show } = useLocalSearchParams<{ show?: string }>();
  const { counts, hasFailed } = useNetworkCounts();
  // Settled once, so that answering the last invitation does not change the pane under the thumb.
  const [opening, setOpening] = useState<Pane>();
  if (!opening && (counts || hasFailed))
    setOpening(counts?.incoming ? 'invitations' : counts?.connections === 0 ? 'suggestions' : 'connections');

  const pane = PANES.find((one) => one === show) ?? opening;
  // A search belongs to the pane that it was typed on, so that it never hides the one a link leads to.
  const [typed, setTyped] = useState({ pane, text: '' });
  return {
    pane,
    search: !typed.pane || typed.pane === pane ? typed.text : '',
    setSearch: (text) => setTyped({ pane, text }),
    showPane(chosen) {
      setTyped({ pane: chosen, text: '' });
      router.setParams({ show: chosen });
    },
  };
}
