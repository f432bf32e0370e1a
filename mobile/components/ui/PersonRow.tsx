import type { Person } from '@textile/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from './Avatar';
import { Text } from './Text';

interface PersonRowProps {
  person: Person;
  /** A line under the headline. */
  detail?: string;
  /** Buttons at the row's end. */
  trailing?: ReactNode;
  /** Opens the profile, unless given. */
  onPress?(): void;
  /** A byline inside a card: a smaller avatar and no padding. */
  compact?: boolean;
}

export function PersonRow({ person, detail, trailing, onPress, compact }: PersonRowProps): ReactNode {
  return (
    <View className={`flex-row items-center gap-2 ${compact ? '' : 'px-4 py-3'}`}>
      <Pressable
        role="link"
        aria-label={[person.name, person.headline, detail].filter(Boolean).join(', ')}
        onPress={onPress ?? (() => router.push(`/member/${person.id}`))}
        className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-60"
      >
        <Avatar person={person} size={compact ? 44 : 52} />
        <View className="flex-1">
          <Text variant="name" numberOfLines={2} className="text-left">
            {person.name}
          </Text>
          {person.headline ? (
            <Text variant="detail" tone="muted" numberOfLines={1} className="text-left">
              {person.headline}
            </Text>
          ) : null}
          {detail ? (
            <Text variant="time" tone="muted" numberOfLines={2} className="mt-0.5">
              {detail}
            </Text>
          ) : null}
        </View>
      </Pressable>
      {trailing}
    </View>
  );
}
