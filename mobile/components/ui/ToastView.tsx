import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastStore } from '@/stores/toast';
import { FLOATING_TABS_HEIGHT } from './FloatingTabs';
import { Icon } from './Icon';
import { Rising } from './Rising';
import { Text } from './Text';

const SHOWN_FOR = 4500;

export function ToastView(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => useToastStore.setState({ toast: undefined }), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <KeyboardStickyView
      style={{
        position: 'absolute',
        left: 20,
        right: 20,
        bottom: bottom + FLOATING_TABS_HEIGHT + 12,
        alignItems: 'center',
        pointerEvents: 'none',
      }}
    >
      <Rising key={toast.message} style={{ maxWidth: '100%' }}>
        <View role="alert" className="max-w-phone flex-row items-center gap-2.5 rounded-2xl bg-ink px-4 py-3">
          <Icon name={toast.kind === 'done' ? 'checkmark-circle' : 'alert-circle'} tone="page" />
          <Text variant="name" tone="page" className="shrink">
            {toast.message}
          </Text>
        </View>
      </Rising>
    </KeyboardStickyView>
  );
}
