import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDrafts } from '@/stores/drafts';
import { DraftCard } from './DraftCard';

function Drafts(): ReactNode {
  const drafts = useDrafts((state) => state.drafts);
  return [...drafts].reverse().map((draft) => (
    <View key={draft.localId} className="px-4 pt-3">
      <DraftCard draft={draft} />
    </View>
  ));
}

/** Newest first. It rests behind Compose, which changes a draft with every key. */
export function DraftList(): ReactNode {
  return useIsFocused() ? <Drafts /> : null;
}
