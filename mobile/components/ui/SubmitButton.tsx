import type { ReactNode } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';

/** A form's main button, under any failure that belongs to no one field. */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  ...button
}: { control: Control<Values, unknown, Output> } & ButtonProps): ReactNode {
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <View className="mt-2 gap-3">
      {errors.root?.message ? <Notice kind="problem" message={errors.root.message} /> : null}
      <Button busy={isSubmitting} {...button} />
    </View>
  );
}
