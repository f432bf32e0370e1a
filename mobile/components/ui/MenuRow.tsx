import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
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

const ROW = 'min-h-12 flex-row items-center gap-3 py-1 active:opacity-60';

function RowContent({ icon, label, detail, destructive }: Omit<MenuItem, 'onPress'>): ReactNode {
  return (
    <>
      <View
        className={`h-9 w-9 items-center justify-center rounded-full ${destructive ? 'bg-danger/10' : 'bg-brand/10'}`}
      >
        <Icon name={icon} size={18} tone={destructive ? 'danger' : 'accent'} />
      </View>
      <View className="flex-1">
        <Text variant="name" tone={destructive ? 'danger' : 'ink'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
}

/** `leadsOn` adds the arrow of a row that opens another screen. */
export function MenuRow({ onPress, leadsOn, ...item }: MenuItem & { leadsOn?: boolean }): ReactNode {
  return (
    <Pressable role="button" aria-label={item.label} onPress={() => onPress()} className={ROW}>
      <RowContent {...item} />
      {leadsOn && <Icon name="chevron-forward" size={18} />}
    </Pressable>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...item
}: Omit<MenuItem, 'onPress'> & { value: boolean; onChange(value: boolean): void }): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={item.label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className={ROW}
    >
      <RowContent {...item} />
      <View
        className={`h-7 w-12 justify-center rounded-full px-1 ${value ? 'items-end bg-accent' : 'items-start bg-muted/60'}`}
      >
        <View className="h-5 w-5 rounded-full bg-card" />
      </View>
    </Pressable>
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
