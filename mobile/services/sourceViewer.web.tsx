import { type NewsItem, webLink } from '@textile/contract';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/i18n';

/** Most news sites refuse to be shown in a frame, so the web build opens a tab. */
export function openSource({ sourceUrl }: Pick<NewsItem, 'sourceUrl'>): void {
  if (webLink.safeParse(sourceUrl).success) window.open(sourceUrl, '_blank', 'noopener,noreferrer');
}

export function SourceViewer({ url }: { url: string }): ReactNode {
  return (
    <EmptyState
      icon="globe-outline"
      title={t('news.opensInTab')}
      action={{ label: t('news.readSource'), onPress: () => openSource({ sourceUrl: url }) }}
    />
  );
}
