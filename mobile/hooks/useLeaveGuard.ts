import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { t } from '@/i18n';
import { confirm } from '@/stores/dialog';

/** Asks before leaving a form with unsaved changes. Leaving from its submit handler asks nothing. */
export function useLeaveGuard<Input extends FieldValues, Output>(control: Control<Input, unknown, Output>): void {
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, async ({ data }) => {
    const question = {
      title: t('common.discardTitle'),
      message: t('common.discardHelp'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      destructive: true,
    };
    if (await confirm(question)) navigation.dispatch(data.action);
  });
}
