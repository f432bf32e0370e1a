import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { usePalette } from '@/theme/usePalette';

/** Screens draw their own headers. */
export function PlainStack(): ReactNode {
  const { page } = usePalette();
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }} />;
}
