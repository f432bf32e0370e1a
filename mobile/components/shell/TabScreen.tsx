import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { TallHeader } from '@/components/ui/Header';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/contexts/AccountScope';
import { useMyProfile } from '@/hooks/members/useProfile';
import { useNoticeCount } from '@/hooks/notifications/useNoticeCount';
import { t } from '@/i18n';

interface TabScreenProps {
  title: string;
  /** The tab's own round button. */
  action?: ReactNode;
  search?: ReactNode;
  children: ReactNode;
}

/** A tab's frame: its header always has the bell and the member's avatar. */
export function TabScreen({ title, action, search, children }: TabScreenProps): ReactNode {
  const { user } = useAccount();
  const { data: me } = useMyProfile();
  const count = useNoticeCount();
  const actions = (
    <>
      {action}
      <RoundButton
        kind="header"
        icon="notifications-outline"
        label={t('common.notifications')}
        count={count}
        onPress={() => router.push('/notifications')}
      />
      <Pressable
        role="button"
        aria-label={t('common.myProfile')}
        onPress={() => router.push(`/member/${user.id}`)}
        className="h-11 w-11 items-center justify-center active:opacity-60"
      >
        <View className="rounded-full border-2 border-on-header/70">
          <Avatar person={me} size={36} />
        </View>
      </Pressable>
    </>
  );
  return (
    <Screen>
      <TallHeader title={title} actions={actions}>
        {search}
      </TallHeader>
      {children}
    </Screen>
  );
}
