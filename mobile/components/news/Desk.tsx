import type { NewsItem } from '@textile/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Tags } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useDeskList, usePublishing } from '@/hooks/news/useNewsDesk';
import { t } from '@/i18n';
import { nicheLabel } from '@/utils/labels';
import { Dateline } from './NewsCard';

function DeskCard({ item }: { item: NewsItem }): ReactNode {
  const publishing = usePublishing(item);
  const isPublished = item.status === 'published';
  const status = t(`news.status.${item.status}`);
  const named = (label: string): { label: string; spokenLabel: string } => ({
    label,
    spokenLabel: t('common.actionOn', { action: label, name: item.headline }),
  });
  return (
    <Card>
      <Tags labels={[status, ...item.niches.map(nicheLabel)]} highlighted={isPublished ? [status] : []} />
      <View className="gap-1">
        <Text variant="subheading">{item.headline}</Text>
        <Dateline item={item} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          kind="quiet"
          className="grow"
          {...named(t('common.edit'))}
          onPress={() => router.push(`/editor/${item.id}`)}
        />
        <Button
          small
          kind={isPublished ? 'outlined' : 'filled'}
          className="grow"
          {...named(t(isPublished ? 'news.unpublish' : 'news.publish'))}
          busy={publishing.isPending}
          onPress={publishing.mutate}
        />
      </View>
    </Card>
  );
}

/** Every item, for editors. */
export function Desk(): ReactNode {
  return (
    <PagedList
      query={useDeskList()}
      shape="cards"
      keyOf={(item) => item.id}
      renderItem={(item) => <DeskCard item={item} />}
      empty={
        <EmptyState
          icon="newspaper-outline"
          title={t('news.deskEmpty')}
          message={t('news.deskEmptyHelp')}
          action={{ label: t('news.writeFirst'), onPress: () => router.push('/editor/new') }}
        />
      }
    />
  );
}
