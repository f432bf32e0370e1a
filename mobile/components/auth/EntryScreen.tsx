import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '@/assets/mark.png';
import { RoundButton } from '@/components/ui/RoundButton';
import { ScrollBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';

interface EntryScreenProps {
  title: string;
  help?: string;
  isFirst?: boolean;
  children: ReactNode;
}

/** The frame of the screens before sign-in. */
export function EntryScreen({ title, help, isFirst, children }: EntryScreenProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 overflow-hidden bg-page" style={{ paddingTop: top }}>
      <View className="absolute -left-24 -top-28 h-80 w-80 rounded-full bg-brand/10" />
      <View className="absolute -right-44 top-1/4 h-96 w-72 rounded-full bg-brand/15" />
      <ScrollBody className="gap-4 px-6 pt-4">
        <View className="h-11">
          {!isFirst && (
            <RoundButton
              kind="card"
              icon="arrow-back"
              label={t('common.back')}
              onPress={() => (router.canGoBack() ? router.back() : router.replace('/welcome'))}
            />
          )}
        </View>
        <View className="flex-row items-center gap-2.5">
          <Image source={mark} accessibilityLabel="" style={{ width: 40, height: 40 }} />
          <Text variant="heading" tone="accent">
            {t('common.appName')}
          </Text>
        </View>
        <View className="mb-3 mt-2 gap-1.5">
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {help ? <Text tone="muted">{help}</Text> : null}
        </View>
        {children}
      </ScrollBody>
    </View>
  );
}
