import { type ReactNode, useRef } from 'react';
import { ActivityIndicator, type GestureResponderEvent, type RefreshControlProps, View } from 'react-native';
import { t } from '@/i18n';
import { usePalette } from '@/theme/usePalette';

const PULL_DISTANCE = 70;

const heightOf = ({ nativeEvent }: GestureResponderEvent): number => nativeEvent.changedTouches[0]?.pageY ?? 0;

/** react-native-web's own control does nothing. The list arrives as the last child. */
export function PullToRefresh({ refreshing, onRefresh, children }: RefreshControlProps): ReactNode {
  const { accent } = usePalette();
  const pulledFrom = useRef(Infinity);

  function start(event: GestureResponderEvent): void {
    const list = (event.currentTarget as unknown as HTMLElement).lastElementChild;
    pulledFrom.current = list?.scrollTop === 0 ? heightOf(event) : Infinity;
  }

  return (
    <View
      className="flex-1"
      onTouchStart={start}
      onTouchEnd={(event) => heightOf(event) - pulledFrom.current > PULL_DISTANCE && onRefresh?.()}
    >
      {refreshing && <ActivityIndicator aria-label={t('common.loading')} color={accent} className="py-3" />}
      {children}
    </View>
  );
}
