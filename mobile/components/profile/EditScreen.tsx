import type { Member, Profile } from '@textile/contract';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { SlimHeader } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useMyProfile } from '@/hooks/members/useProfile';
import { useProfileSaved } from '@/hooks/profile/useProfileEdits';
import { type AppForm, submitting } from '@/hooks/useAppForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { t } from '@/i18n';
import { goBack } from '@/utils/navigation';

/** The frame of a screen that edits a part of one's own profile. */
export function EditScreen({ title, children }: { title: string; children(profile: Profile): ReactNode }): ReactNode {
  return (
    <Screen>
      <SlimHeader title={title} />
      <QueryView query={useMyProfile()}>{children}</QueryView>
    </Screen>
  );
}

interface EditFormProps<Input extends FieldValues, Output> {
  form: AppForm<Input, Output>;
  save(values: Output): Promise<Member | Profile>;
  children: ReactNode;
  /** Goes under the Save button. */
  footer?: ReactNode;
}

export function EditForm<Input extends FieldValues, Output>({
  form,
  save,
  children,
  footer,
}: EditFormProps<Input, Output>): ReactNode {
  const onSaved = useProfileSaved();
  useLeaveGuard(form.control);
  const submit = submitting(form, async (values) => {
    onSaved(await save(values));
    goBack();
  });
  return (
    <ScrollBody>
      {children}
      <SubmitButton control={form.control} label={t('common.save')} onPress={submit} />
      {footer}
    </ScrollBody>
  );
}
