import type { ReactNode } from 'react';
import { Queue } from '@/components/moderation/Queue';
import { StaffScreen } from '@/components/moderation/StaffScreen';
import { t } from '@/i18n';

export default function Moderation(): ReactNode {
  return (
    <StaffScreen needs="moderator" title={t('moderation.title')}>
      <Queue />
    </StaffScreen>
  );
}
