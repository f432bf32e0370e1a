import { mediaNameOf } from '@textile/contract';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Picture } from '@/components/ui/Picture';
import { t } from '@/i18n';

export const FILL = { width: '100%', height: '100%' } as const;
export const imageLabel = (index: number, total: number): string => t('posts.image', { number: index + 1, total });

/** Cropped to a grid, two to a row. An odd one out leads, across the full width. */
export function ImageGrid({ urls }: { urls: readonly string[] }): ReactNode {
  return (
    <View className="overflow-hidden rounded-xl">
      <View className="-m-0.5 flex-row flex-wrap">
        {urls.map((url, index) => {
          const isWide = index === 0 && urls.length % 2 === 1;
          return (
            <View key={mediaNameOf(url)} className={`p-0.5 ${isWide ? 'aspect-[3/2] w-full' : 'aspect-square w-1/2'}`}>
              <View className="flex-1 bg-sunken">
                <Picture url={url} label={imageLabel(index, urls.length)} style={FILL} />
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}

function WholeImage({ url, label }: { url: string; label: string }): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(3 / 2);
  return (
    <View className="overflow-hidden rounded-xl bg-sunken" style={{ aspectRatio }}>
      <Picture
        url={url}
        label={label}
        contentFit="contain"
        style={FILL}
        onLoad={({ source }) => setAspectRatio(Math.max(source.width / source.height, 1 / 2))}
      />
    </View>
  );
}

/** Uncropped, one under another. */
export function ImageColumn({ urls }: { urls: readonly string[] }): ReactNode {
  return urls.map((url, index) => (
    <WholeImage key={mediaNameOf(url)} url={url} label={imageLabel(index, urls.length)} />
  ));
}
