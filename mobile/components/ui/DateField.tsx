import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { t } from '@/i18n';
import { DayInput } from './DayInput';
import { fieldBox, FieldFrame, type FormBinding } from './Field';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';

const LAST_DAY = '2100-12-31';

interface DateFieldProps {
  label: string;
  hint?: string;
  /** Adds a button that sets the value to null. */
  optional?: boolean;
  /** The first day on offer, as YYYY-MM-DD. The form's schema still has to check it. */
  min?: string;
}

/** A form field for a calendar day, held as YYYY-MM-DD, or as null while there is none. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  optional,
  min = '1900-01-01',
}: FormBinding<Values, Output> & DateFieldProps): ReactNode {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  // A browser keeps a half-typed date on show until its input is replaced.
  const [clearings, setClearings] = useState(0);

  function clear(): void {
    onChange(null);
    setClearings(clearings + 1);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <View className={fieldBox(error?.message)}>
        <Icon name="calendar-outline" size={18} />
        <DayInput key={clearings} label={label} value={value || null} min={min} max={LAST_DAY} onChange={onChange} />
        {optional && value ? (
          <RoundButton icon="close-circle" label={t('opportunities.date.clear', { label })} onPress={clear} />
        ) : null}
      </View>
    </FieldFrame>
  );
}
