import { lengthOf } from '@textile/contract';
import { type ReactNode, type Ref, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';
import { t } from '@/i18n';
import { usePalette } from '@/theme/usePalette';
import { Icon, type IconName } from './Icon';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
  /** Shown opposite the label. */
  counter?: { length: number; limit: number };
  children: ReactNode;
}

/** The label above and the error below any kind of input. */
export function FieldFrame({ label, error, hint, counter, children }: FieldFrameProps): ReactNode {
  return (
    <View className="gap-2">
      <View className="flex-row items-end justify-between gap-2">
        <Text variant="label" tone="muted" className="shrink">
          {label}
        </Text>
        {counter && (
          <Text variant="time" tone={counter.length > counter.limit ? 'danger' : 'muted'}>
            {t('common.counter', counter)}
          </Text>
        )}
      </View>
      {children}
      {error ? (
        <Text role="alert" variant="label" tone="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="detail" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function fieldBox(error: string | undefined, isFocused = false): string {
  const border = error ? 'border-danger' : isFocused ? 'border-accent' : 'border-line';
  return `min-h-14 flex-row items-center gap-3 rounded-[14px] border bg-card pl-4 pr-1.5 ${border}`;
}

/** The bare text input, in the app's type and colours. */
export function Input({ className = '', ...props }: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const palette = usePalette();
  return (
    <TextInput
      placeholderTextColor={palette.muted}
      maxFontSizeMultiplier={2}
      className={`min-w-0 flex-1 font-body text-[16px] text-ink web:outline-none ${className}`}
      {...props}
    />
  );
}

export interface FieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  icon?: IconName;
  error?: string;
  hint?: string;
  /** Shows a counter. Typing past it is allowed, so that pasted text is never cut. */
  limit?: number;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  icon,
  error,
  hint,
  limit,
  trailing,
  secureTextEntry,
  onBlur,
  ...input
}: FieldProps): ReactNode {
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  const counter = limit === undefined ? undefined : { length: lengthOf(input.value?.trim() ?? ''), limit };
  return (
    <FieldFrame label={label} error={error} hint={hint} counter={counter}>
      <View className={fieldBox(error, isFocused)}>
        {icon && <Icon name={icon} size={18} />}
        <Input
          aria-label={label}
          secureTextEntry={secureTextEntry && !isRevealed}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`py-3.5 pr-2.5 ${input.multiline ? 'min-h-32' : ''}`}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {secureTextEntry && (
          <RoundButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}

/** Ties an input to one value of a form. */
export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & FieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return <Field ref={ref} value={value ?? ''} onChangeText={onChange} error={fieldState.error?.message} {...props} />;
}
