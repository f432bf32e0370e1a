import { matchesSearch, nameKey } from '@textile/contract';
import { type ReactNode, useState } from 'react';
import { FlatList, Pressable, View } from 'react-native';
import { t } from '@/i18n';
import { closeSheet, openSheet } from '@/stores/sheet';
import { Chip } from './Chip';
import { fieldBox, FieldFrame } from './Field';
import { Icon, type IconName } from './Icon';
import { SearchField } from './SearchField';
import { Text } from './Text';

export interface PickerOption<Value> {
  value: Value;
  label: string;
  /** Other names to find it by. */
  aliases?: readonly string[];
}

interface PickerProps<Value> {
  label: string;
  options: readonly PickerOption<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** Offers whatever is typed as an option too. */
  fromTyped?(typed: string): Value;
}

const SEARCHABLE_FROM = 15;

function OptionList<Value>({ options, value, onChange, fromTyped }: PickerProps<Value>): ReactNode {
  const [search, setSearch] = useState('');
  const isSearchable = options.length >= SEARCHABLE_FROM;
  const shown = options.filter(({ label, aliases = [] }) =>
    [label, ...aliases].some((name) => matchesSearch(name, search)),
  );
  const typed = search.trim();
  if (fromTyped && typed && !shown.some(({ label }) => nameKey(label) === nameKey(typed)))
    shown.push({ value: fromTyped(typed), label: typed });
  return (
    <View className={`shrink gap-2 px-5 ${isSearchable ? 'h-[560px]' : ''}`}>
      {isSearchable && <SearchField outlined label={t('common.search')} value={search} onChange={setSearch} />}
      <FlatList
        data={shown}
        keyExtractor={(option) => option.label}
        initialNumToRender={SEARCHABLE_FROM}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text tone="muted" className="py-6 text-center">
            {t('common.noMatches')}
          </Text>
        }
        renderItem={({ item }) => (
          <Pressable
            role="radio"
            aria-label={item.label}
            aria-checked={item.value === value}
            onPress={() => {
              closeSheet();
              onChange(item.value);
            }}
            className="min-h-12 flex-row items-center justify-between gap-3 active:opacity-60"
          >
            <Text variant={item.value === value ? 'unread' : 'body'} className="shrink">
              {item.label}
            </Text>
            {item.value === value && <Icon name="checkmark" tone="accent" />}
          </Pressable>
        )}
      />
    </View>
  );
}

function openPicker<Value>(props: PickerProps<Value>): void {
  openSheet(props.label, <OptionList {...props} />);
}

/** A form field whose value is chosen from a list, which is searchable when long. */
export function PickerField<Value>({
  icon,
  error,
  ...picker
}: PickerProps<Value> & { icon: IconName; error?: string }): ReactNode {
  const chosen = picker.options.find((option) => option.value === picker.value)?.label;
  return (
    <FieldFrame label={picker.label} error={error}>
      <Pressable
        role="button"
        aria-label={[picker.label, chosen].filter(Boolean).join(': ')}
        onPress={() => openPicker(picker)}
        className={`${fieldBox(error)} active:opacity-70`}
      >
        <Icon name={icon} size={18} />
        <Text className="flex-1 py-3">{chosen}</Text>
        <View className="pr-2.5">
          <Icon name="chevron-down" size={18} />
        </View>
      </Pressable>
    </FieldFrame>
  );
}

/** A filter that is off (undefined) until an option is chosen. */
export function PickerChip<Value>({
  label,
  options,
  value,
  onChange,
  fromTyped,
}: PickerProps<Value | undefined>): ReactNode {
  const chosen =
    value === undefined ? undefined : (options.find((option) => option.value === value)?.label ?? String(value));
  const withAll = [{ value: undefined, label: t('common.all') }, ...options];
  return (
    <Chip
      label={chosen ?? label}
      spokenLabel={[label, chosen].filter(Boolean).join(': ')}
      selected={Boolean(chosen)}
      trailingIcon="chevron-down"
      onPress={() => openPicker({ label, options: withAll, value, onChange, fromTyped })}
    />
  );
}
