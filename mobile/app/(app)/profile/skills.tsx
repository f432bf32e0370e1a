import type { ReactNode } from 'react';
import { BasicsForm } from '@/components/profile/BasicsForm';
import { EditScreen } from '@/components/profile/EditScreen';
import { t } from '@/i18n';

export default function EditSkills(): ReactNode {
  return (
    <EditScreen title={t('profile.editSkills')}>
      {(profile) => <BasicsForm profile={profile} part="skills" />}
    </EditScreen>
  );
}
