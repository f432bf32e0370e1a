import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EntryScreen } from '@/components/auth/EntryScreen';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';

const PITCHES = [
  { icon: 'people-outline', text: 'auth.pitchConnect' },
  { icon: 'chatbubbles-outline', text: 'auth.pitchChat' },
  { icon: 'briefcase-outline', text: 'auth.pitchWork' },
] as const;

export default function Welcome(): ReactNode {
  return (
    <EntryScreen isFirst title={t('auth.welcomeTitle')}>
      {PITCHES.map(({ icon, text }) => (
        <View key={text} className="flex-row items-center gap-4">
          <View className="h-12 w-12 items-center justify-center rounded-full bg-tint">
            <Icon name={icon} size={22} tone="accent" />
          </View>
          <Text variant="name" className="flex-1">
            {t(text)}
          </Text>
        </View>
      ))}
      <View className="grow justify-end gap-3 pb-4 pt-4">
        <Button label={t('auth.createAccount')} onPress={() => router.push('/sign-up')} />
        <Button kind="outlined" label={t('auth.signIn')} onPress={() => router.push('/sign-in')} />
      </View>
    </EntryScreen>
  );
}
