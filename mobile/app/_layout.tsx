import '@/theme/global.css';
import { useFonts } from 'expo-font';
import { Slot } from 'expo-router';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { watchConnectivity } from '@/services/connectivity';
import { restoreSession, useSession } from '@/stores/session';
import { fonts } from '@/theme/fonts';
import { PaletteContext, useSystemPalette } from '@/theme/usePalette';

void preventAutoHideAsync();
watchConnectivity();

export default function AppFrame(): ReactNode {
  const [hasFonts, fontError] = useFonts(fonts);
  const palette = useSystemPalette();
  const isReady = useSession((state) => state.isRestored) && (hasFonts || fontError !== null);

  useEffect(() => void restoreSession(), []);
  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <View className="flex-1 bg-sunken">
          <View className="w-full max-w-phone flex-1 self-center overflow-hidden bg-page">
            <PaletteContext value={palette}>{isReady && <Slot />}</PaletteContext>
          </View>
        </View>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
