import type { ReactNode } from 'react';
import { BasicsForm } from '@/components/profile/BasicsForm';
import { EditScreen } from '@/components/profile/EditScreen';
import { t } from '@/i18n';

export default function EditAbout(): ReactNode {
  return (
    <EditScreen title={t('profile.edit')}>{(profile) => <BasicsForm profile={profile} part="about" />}</EditScreen>
  );
}
