import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import tile from '@/assets/wallpaper.png';

const TILE = 240;
const TILES_ACROSS = 2;

// Laid out by hand: a repeating image has a different size on each platform.
export function Wallpaper(): ReactNode {
  const count = Math.ceil(useWindowDimensions().height / TILE) * TILES_ACROSS;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden opacity-[0.13]">
      <View className="flex-row flex-wrap" style={{ width: TILE * TILES_ACROSS }}>
        {Array.from({ length: count }, (_, index) => (
          <Image key={index} source={tile} alt="" accessibilityLabel="" style={{ width: TILE, height: TILE }} />
        ))}
      </View>
    </View>
  );
}
