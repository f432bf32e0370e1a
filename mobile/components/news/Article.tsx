import type { NewsItem } from '@textile/contract';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ScrollBody } from '@/components/ui/Screen';
import { Tags } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import { openSource } from '@/services/sourceViewer';
import { nicheLabel } from '@/utils/labels';
import { Dateline, NewsImage } from './NewsCard';

export function Article({ item }: { item: NewsItem }): ReactNode {
  return (
    <ScrollBody className="gap-4 p-5">
      {item.imageUrl && <NewsImage url={item.imageUrl} />}
      <Text selectable role="heading" aria-level={2} variant="heading">
        {item.headline}
      </Text>
      <Dateline item={item} />
      <Text selectable variant="name">
        {item.summary}
      </Text>
      <Text selectable>{item.body}</Text>
      <Tags labels={item.niches.map(nicheLabel)} />
      <Button kind="outlined" icon="open-outline" label={t('news.readSource')} onPress={() => openSource(item)} />
    </ScrollBody>
  );
}
