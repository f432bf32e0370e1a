import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { usePalette } from '@/theme/usePalette';
import { goBack } from '@/utils/navigation';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

function Gradient({ radius, children }: { radius: number; children: ReactNode }): ReactNode {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[palette['header-start'], palette['header-end']]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ paddingTop: top, borderBottomLeftRadius: radius, borderBottomRightRadius: radius }}
    >
      {children}
    </LinearGradient>
  );
}

interface HeaderProps {
  title: string;
  /** Round buttons of the `header` kind. */
  actions?: ReactNode;
  /** Sits inside the gradient, under the title: a search field, usually. */
  children?: ReactNode;
}

/** The tall header of a tab. */
export function TallHeader({ title, actions, children }: HeaderProps): ReactNode {
  const { width } = useWindowDimensions();
  // A long title must fit beside three buttons on a small phone.
  const fontSize = Math.min(30, ((Math.min(width, 480) - 176) / title.length) * 1.75);
  return (
    <Gradient radius={32}>
      <View className="gap-3 pb-5 pl-5 pr-4 pt-4">
        <View className="flex-row items-center">
          <Text
            role="heading"
            variant="title"
            tone="on-header"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            className="flex-1"
            style={{ fontSize }}
          >
            {title}
          </Text>
          {actions}
        </View>
        {children && <View className="pr-1">{children}</View>}
      </View>
    </Gradient>
  );
}

/** The slim header of an inner screen. `titleSlot` stands in for the plain title. */
export function SlimHeader({
  title,
  titleSlot,
  actions,
  children,
}: HeaderProps & { titleSlot?: ReactNode }): ReactNode {
  return (
    <Gradient radius={20}>
      <View className="flex-row items-center gap-2 px-3 py-2.5">
        <RoundButton kind="header" icon="arrow-back" label={t('common.back')} onPress={goBack} />
        {titleSlot ?? (
          <Text
            role="heading"
            variant="heading"
            tone="on-header"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className="flex-1"
          >
            {title}
          </Text>
        )}
        {actions}
      </View>
      {children && <View className="px-4 pb-4">{children}</View>}
    </Gradient>
  );
}
