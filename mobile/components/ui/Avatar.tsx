import type { Person } from '@textile/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from './Picture';
import { Text } from './Text';

function initialsOf(name: string): string {
  const letters = name
    .normalize()
    .split(' ')
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  const [first = ''] = letters;
  // Two letters of a script without capitals would join up, or read as a word.
  const hasCapitals = first.toUpperCase() !== first.toLowerCase();
  return (hasCapitals && letters.length > 1 ? first + letters.at(-1) : first).toUpperCase();
}

export function Avatar({
  person,
  size = 52,
}: {
  person?: Pick<Person, 'name' | 'photoUrl'>;
  size?: number;
}): ReactNode {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-tint"
      style={{ width: size, height: size }}
    >
      <Text
        drawn={initialsOf(person?.name ?? '')}
        variant="heading"
        tone="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.6 }}
      />
      {person?.photoUrl ? <Picture url={person.photoUrl} label="" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}
