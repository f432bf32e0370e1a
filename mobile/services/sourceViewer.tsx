import type { NewsItem } from '@textile/contract';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/i18n';

const isWebAddress = (url: string): boolean => /^https?:\/\//i.test(url);

export function openSource({ id }: NewsItem): void {
  router.push(`/news/${id}/source`);
}

/** Shows http and https pages, and lets none of them open another app. */
export function SourceViewer({ url }: { url: string }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [uri, setUri] = useState(url);
  const [hasFailed, setFailed] = useState(false);

  if (hasFailed) {
    return (
      <EmptyState
        icon="globe-outline"
        title={t('news.sourceFailed')}
        message={t('common.offlineHelp')}
        action={{ label: t('common.retry'), onPress: () => setFailed(false) }}
      >
        {/* Phones refuse plain http inside an app, where their browser still opens it. */}
        <Button kind="plain" label={t('news.openInBrowser')} onPress={() => openURL(uri)} />
      </EmptyState>
    );
  }
  return (
    <View className="flex-1" style={{ paddingBottom: bottom }}>
      <WebView
        source={{ uri }}
        // Phones are shared, so a site's cookies must not wait for the next member.
        incognito
        startInLoadingState
        // The library hands whatever this list leaves out to the system, so the refusing is done below.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={(request) => isWebAddress(request.url) || request.url.startsWith('about:')}
        onOpenWindow={({ nativeEvent: { targetUrl } }) => isWebAddress(targetUrl) && setUri(targetUrl)}
        onError={() => setFailed(true)}
      />
    </View>
  );
}
