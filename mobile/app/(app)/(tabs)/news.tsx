import type { Niche } from '@textile/contract';
import { type ReactNode, useState } from 'react';
import { nicheOptions } from '@/components/members/options';
import { NewsCard } from '@/components/news/NewsCard';
import { TabScreen } from '@/components/shell/TabScreen';
import { ChipRow, ChoiceChips } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useNewsList } from '@/hooks/news/useNews';
import { t } from '@/i18n';
import { nicheLabel } from '@/utils/labels';

const filters = [{ value: undefined, label: t('common.all') }, ...nicheOptions];

export default function News(): ReactNode {
  const [niche, setNiche] = useState<Niche>();
  const query = useNewsList(niche);
  return (
    <TabScreen title={t('common.tabs.news')}>
      <ChipRow>
        <ChoiceChips options={filters} value={niche} onChange={setNiche} />
      </ChipRow>
      <PagedList
        key={niche}
        query={query}
        shape="cards"
        keyOf={(item) => item.id}
        renderItem={(item) => <NewsCard item={item} />}
        empty={
          <EmptyState
            icon="newspaper-outline"
            title={niche ? t('news.emptyNiche', { niche: nicheLabel(niche) }) : t('news.empty')}
            message={t('news.emptyHelp')}
            action={
              niche
                ? { label: t('news.showAll'), onPress: () => setNiche(undefined) }
                : { label: t('news.checkAgain'), onPress: query.refetch }
            }
          />
        }
      />
    </TabScreen>
  );
}
