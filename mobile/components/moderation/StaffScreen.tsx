import type { StaffRole } from '@textile/contract';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { SlimHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/contexts/AccountScope';
import { t } from '@/i18n';
import { goBack } from '@/utils/navigation';

interface StaffScreenProps {
  needs: StaffRole;
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of a staff screen. Anyone else who follows a link to it gets an explanation instead. */
export function StaffScreen({ needs, title, actions, children }: StaffScreenProps): ReactNode {
  const isAllowed = useAccount().user.staffRoles.includes(needs);
  return (
    <Screen>
      <SlimHeader title={title} actions={isAllowed && actions} />
      {isAllowed ? (
        children
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title={t(`moderation.onlyFor.${needs}`)}
          message={t('moderation.onlyForHelp')}
          action={{ label: t('common.back'), onPress: goBack }}
        />
      )}
    </Screen>
  );
}
