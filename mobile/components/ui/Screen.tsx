import { createContext, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height that something floating, such as the tab bar, covers at the foot of the screen. */
export const FloatingHeight = createContext(0);

/** The padding that lets the end of a list scroll clear of the home bar and the tab bar. */
export function useBottomClearance(): number {
  return useSafeAreaInsets().bottom + use(FloatingHeight) + 16;
}

export function Screen({ children }: { children: ReactNode }): ReactNode {
  return <View className="screen flex-1 bg-page">{children}</View>;
}

/** The scrolling body of a form or a page of cards. It keeps the focused field above the keyboard. */
export function ScrollBody({
  children,
  className = 'gap-4 p-4',
}: {
  children: ReactNode;
  className?: string;
}): ReactNode {
  const paddingBottom = useBottomClearance();
  return (
    <KeyboardAwareScrollView
      bottomOffset={48}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    >
      <View className={`grow ${className}`}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
