import { type ReactNode, useEffect, useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Badge, labelWithCount } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress(): void;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shown as a red badge. */
  count?: number;
  role?: 'button' | 'radio' | 'checkbox';
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  trailingIcon,
  count,
  role = 'button',
  spokenLabel,
}: ChipProps): ReactNode {
  const tone = selected ? 'accent' : 'muted';
  return (
    <Pressable
      role={role}
      aria-label={labelWithCount(spokenLabel ?? label, count)}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      className="min-h-11 min-w-11 max-w-full justify-center active:opacity-60"
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1 max-[383px]:px-2.5 max-[349px]:px-[7px] ${selected ? 'border-accent bg-brand/10' : 'border-line bg-card'}`}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="action" tone={tone} className="shrink">
          {label}
        </Text>
        <Badge count={count} />
        {trailingIcon && <Icon name={trailingIcon} size={15} tone={tone} />}
      </View>
    </Pressable>
  );
}

/** One line of chips under a header, which scrolls sideways. `showsEnd` is for when the last is chosen. */
export function ChipRow({ showsEnd, children }: { showsEnd?: boolean; children: ReactNode }): ReactNode {
  const row = useRef<ScrollView>(null);
  useEffect(() => {
    if (showsEnd) row.current?.scrollToEnd();
  }, [showsEnd]);
  return (
    <View>
      <ScrollView
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 py-2 max-[383px]:gap-1.5 max-[383px]:px-3 max-[349px]:gap-1 max-[349px]:px-2"
      >
        {children}
      </ScrollView>
    </View>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  count?: number;
}

/** Chips of which one is chosen. Put them in a `ChipRow` or a `Wrap`. */
export function ChoiceChips<Value>({
  options,
  value,
  onChange,
}: {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}): ReactNode {
  return options.map(({ value: own, ...chip }) => (
    <Chip key={chip.label} role="radio" selected={own === value} onPress={() => onChange(own)} {...chip} />
  ));
}

export function Wrap({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}
