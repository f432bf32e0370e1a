import { mediaNameOf } from '@textile/contract';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { API_URL } from '@/constants/server';

/** A link from the server, or a file on the device. An empty `label` marks it as decoration. */
export function Picture({
  url,
  label,
  ...props
}: { url: string; label: string } & Omit<ImageProps, 'source'>): ReactNode {
  const name = mediaNameOf(url);
  // The server may not know the address by which this device reaches it, and a link's signature changes daily.
  const source = name ? { uri: API_URL + url.slice(url.indexOf(`/media/${name}`)), cacheKey: name } : { uri: url };
  return <Image source={source} recyclingKey={name ?? url} accessibilityLabel={label} contentFit="cover" {...props} />;
}
