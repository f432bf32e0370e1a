import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

export function InvitationNote({ note }: { note: string | null }): ReactNode {
  if (!note) return null;
  return (
    <View className="rounded-[18px] rounded-tl-[5px] bg-sunken px-3.5 py-2.5">
      <Text selectable>{note}</Text>
    </View>
  );
}
