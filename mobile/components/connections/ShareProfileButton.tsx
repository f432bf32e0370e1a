import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { useAccount } from '@/contexts/AccountScope';
import { useShareLink } from '@/hooks/useShareLink';
import { t } from '@/i18n';

export function ShareProfileButton({ round }: { round?: boolean }): ReactNode {
  const { user } = useAccount();
  const share = useShareLink();
  const button = {
    icon: 'share-social-outline',
    label: t('network.shareProfile'),
    onPress: () => share(`/member/${user.id}`),
  } as const;
  return round ? <RoundButton {...button} /> : <Button small kind="plain" {...button} />;
}
