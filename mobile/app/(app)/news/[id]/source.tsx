import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SlimHeader } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useNewsItem } from '@/hooks/news/useNews';
import { t } from '@/i18n';
import { SourceViewer } from '@/services/sourceViewer';

/** The route names an item and not an address, so that no link can make the app show a page of its choosing. */
export default function NewsSource(): ReactNode {
  const query = useNewsItem(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen>
      <SlimHeader title={query.data?.sourceName ?? t('news.source')} />
      <QueryView query={query}>{(item) => <SourceViewer url={item.sourceUrl} />}</QueryView>
    </Screen>
  );
}
