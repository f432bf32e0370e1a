import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useAccount } from '@/contexts/AccountScope';
import { useShareLink } from '@/hooks/useShareLink';
import { t } from '@/i18n';

export function ShareProfileButton(): ReactNode {
  const { user } = useAccount();
  const share = useShareLink();
  return (
    <Button
      small
      kind="plain"
      icon="share-social-outline"
      label={t('network.shareProfile')}
      onPress={() => share(`/member/${user.id}`)}
    />
  );
}
