import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, type Path, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { CallFailure, describeFailure, type FailureCode } from '@/services/api/failure';

export type AppForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output>;

/** A form checked by the contract's own schema, so that app and server agree. */
export function useAppForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): AppForm<Input, Output> {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

/** A submit handler that shows a failure beside its field, or else in the form's `SubmitButton`. */
export function submitting<Input extends FieldValues, Output>(
  form: AppForm<Input, Output>,
  send: (values: Output) => Promise<unknown>,
  fieldOf: Partial<Record<FailureCode, Path<Input>>> = {},
): () => Promise<void> {
  return () =>
    form.handleSubmit(async (values) => {
      try {
        await send(values);
      } catch (error) {
        const failure = error instanceof CallFailure ? error : undefined;
        const field = failure && (fieldOf[failure.code] ?? failure.details.field);
        const place = field && field in form.getValues() ? (field as Path<Input>) : 'root';
        form.setError(place, { type: failure?.code, message: describeFailure(error) });
      }
    })();
}
