import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '@/theme/usePalette';

export function PullToRefresh(props: RefreshControlProps): ReactNode {
  const { accent, card } = usePalette();
  return <RefreshControl tintColor={accent} colors={[accent]} progressBackgroundColor={card} {...props} />;
}
