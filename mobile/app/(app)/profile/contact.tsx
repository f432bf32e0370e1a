import { type ContactDetails, contactDetailsInputSchema, profilesApi } from '@textile/contract';
import type { ReactNode } from 'react';
import { EditForm, EditScreen } from '@/components/profile/EditScreen';
import { FormField } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { useAppForm } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { call } from '@/services/api/client';

function ContactForm({ details }: { details: ContactDetails | null }): ReactNode {
  const form = useAppForm(contactDetailsInputSchema, details ?? {});
  const plain = { control: form.control, autoCapitalize: 'none', autoCorrect: false } as const;
  return (
    <EditForm form={form} save={(body) => call(profilesApi.setContactDetails, { body })}>
      <Notice icon="lock-closed-outline" message={t('profile.contactHint')} />
      <FormField {...plain} name="email" label={t('profile.email')} icon="mail-outline" inputMode="email" />
      <FormField {...plain} name="phone" label={t('profile.phone')} icon="call-outline" inputMode="tel" />
      <FormField {...plain} name="website" label={t('profile.website')} icon="globe-outline" inputMode="url" />
    </EditForm>
  );
}

export default function EditContactDetails(): ReactNode {
  return (
    <EditScreen title={t('profile.editContact')}>
      {({ contactDetails }) => <ContactForm details={contactDetails} />}
    </EditScreen>
  );
}
