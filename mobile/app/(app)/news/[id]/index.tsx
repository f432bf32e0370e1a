import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Article } from '@/components/news/Article';
import { SlimHeader } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useNewsItem } from '@/hooks/news/useNews';
import { t } from '@/i18n';

export default function NewsArticle(): ReactNode {
  const query = useNewsItem(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen>
      <SlimHeader title={t('common.tabs.news')} />
      <QueryView query={query}>{(item) => <Article item={item} />}</QueryView>
    </Screen>
  );
}
