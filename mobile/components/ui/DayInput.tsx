import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns/clamp';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, Pressable, ScrollView } from 'react-native';
import { t } from '@/i18n';
import { closeSheet, openSheet } from '@/stores/sheet';
import { usePalette } from '@/theme/usePalette';
import { formatDate } from '@/utils/dates';
import { Button } from './Button';
import { Text } from './Text';

export interface DayInputProps {
  label: string;
  value: string | null;
  min: string;
  max: string;
  onChange(day: string | null): void;
}

interface CalendarProps {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onPick(date: Date): void;
}

// The pickers show the device's own calendar, so days go in and out in local time, never through UTC.
const noonOf = (day: string): Date => parseISO(`${day}T12:00`);
const dayOf = (date: Date): string => lightFormat(date, 'yyyy-MM-dd');

/** iOS has no date dialog. Its calendar also reports each turn of the month, so a button confirms the choice. */
function CalendarSheet({ value, onPick, ...range }: CalendarProps): ReactNode {
  const [shown, setShown] = useState(value);
  const { accent } = usePalette();
  return (
    <ScrollView contentContainerClassName="gap-2 pb-4">
      <DateTimePicker
        testID="calendar"
        display="inline"
        value={shown}
        accentColor={accent}
        onValueChange={(_, date) => setShown(date)}
        style={{ alignSelf: 'center' }}
        {...range}
      />
      <Button
        className="mx-5"
        label={t('opportunities.date.use', { date: formatDate(dayOf(shown)) })}
        onPress={() => {
          closeSheet();
          onPick(shown);
        }}
      />
    </ScrollView>
  );
}

/** The inside of a `DateField`: the chosen day, which opens the system's picker. */
export function DayInput({ label, value, min, max, onChange }: DayInputProps): ReactNode {
  const chosen = value && formatDate(value);

  function open(): void {
    const start = clamp(value ? noonOf(value) : new Date(), { start: noonOf(min), end: noonOf(max) });
    const calendar = { value: start, minimumDate: parseISO(min), maximumDate: parseISO(`${max}T23:59`) };
    const pick = (date: Date): void => onChange(dayOf(date));
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...calendar, onValueChange: (_, date) => pick(date) });
    else openSheet(label, <CalendarSheet {...calendar} onPick={pick} />);
  }

  return (
    <Pressable
      role="button"
      aria-label={[label, chosen].filter(Boolean).join(': ')}
      onPress={open}
      className="min-h-[54px] flex-1 justify-center active:opacity-60"
    >
      <Text tone={chosen ? 'ink' : 'muted'}>{chosen ?? t('common.choose')}</Text>
    </Pressable>
  );
}
