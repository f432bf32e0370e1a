import type { ReactNode } from 'react';
import { Pressable, type PressableProps, ScrollView, View } from 'react-native';
import { closeSheet, openSheet } from '@/stores/sheet';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface MenuItem {
  icon: IconName;
  label: string;
  detail?: string;
  onPress(): unknown;
  destructive?: boolean;
}

type RowProps = Omit<MenuItem, 'onPress'> & { control: PressableProps; children?: ReactNode };

/** The control lies over the row and not around it, so that screen readers reach the detail too. */
function Row({ icon, label, detail, destructive, control, children }: RowProps): ReactNode {
  return (
    <View className="min-h-12 flex-row items-center gap-3 py-1">
      <Pressable aria-label={label} className="absolute inset-0 z-10 rounded-xl active:bg-muted/10" {...control} />
      <View
        className={`h-9 w-9 items-center justify-center rounded-full ${destructive ? 'bg-danger/10' : 'bg-brand/10'}`}
      >
        <Icon name={icon} size={18} tone={destructive ? 'danger' : 'accent'} />
      </View>
      <View className="flex-1">
        <Text aria-hidden variant="name" tone={destructive ? 'danger' : 'ink'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** `leadsOn` adds the arrow of a row that opens another screen. */
export function MenuRow({ onPress, leadsOn, ...item }: MenuItem & { leadsOn?: boolean }): ReactNode {
  return (
    <Row {...item} control={{ role: 'button', onPress: () => onPress() }}>
      {leadsOn && <Icon name="chevron-forward" size={18} />}
    </Row>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...item
}: Omit<MenuItem, 'onPress'> & { value: boolean; onChange(value: boolean): void }): ReactNode {
  return (
    <Row {...item} control={{ role: 'switch', 'aria-checked': value, onPress: () => onChange(!value) }}>
      <View
        className={`h-7 w-12 justify-center rounded-full px-1 ${value ? 'items-end bg-accent' : 'items-start bg-muted/60'}`}
      >
        <View className="h-5 w-5 rounded-full bg-card" />
      </View>
    </Row>
  );
}

/** Offers the items in a sheet. False ones are left out, so that a condition can stand in the list. */
export function openMenu(title: string, items: readonly (MenuItem | false)[]): void {
  function choose(item: MenuItem): void {
    closeSheet();
    item.onPress();
  }
  openSheet(
    title,
    <ScrollView contentContainerClassName="gap-1 px-5 pb-4">
      {items.map((item) => item && <MenuRow key={item.label} {...item} onPress={() => choose(item)} />)}
    </ScrollView>,
  );
}
