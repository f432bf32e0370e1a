import type { NewsItem } from '@textile/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import { formatDate } from '@/utils/dates';

export function NewsImage({ url, label = '' }: { url: string; label?: string }): ReactNode {
  return (
    <View className="overflow-hidden rounded-xl bg-sunken">
      <Picture url={url} label={label} style={{ width: '100%', aspectRatio: 16 / 9 }} />
    </View>
  );
}

export function Dateline({ item: { sourceName, region, publishedAt, createdAt } }: { item: NewsItem }): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="label" tone="accent" className="shrink">
        {sourceName}
      </Text>
      <Text variant="detail" tone="muted" className="shrink">
        {t('news.dateline', { region, date: formatDate(publishedAt ?? createdAt) })}
      </Text>
    </View>
  );
}

export function NewsCard({ item }: { item: NewsItem }): ReactNode {
  return (
    <Pressable role="link" onPress={() => router.push(`/news/${item.id}`)} className="active:opacity-70">
      <Card>
        {item.imageUrl && <NewsImage url={item.imageUrl} />}
        <View className="gap-1">
          <Text variant="subheading">{item.headline}</Text>
          <Text tone="muted" numberOfLines={4}>
            {item.summary}
          </Text>
        </View>
        <Dateline item={item} />
      </Card>
    </Pressable>
  );
}
