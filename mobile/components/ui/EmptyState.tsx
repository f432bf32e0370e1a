import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { describeFailure, failedWith } from '@/services/api/failure';
import { goBack } from '@/utils/navigation';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): unknown };
  /** Further, quieter buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-8 max-[349px]:px-4 max-[349px]:py-2">
      <View className="mb-3 h-24 w-24 items-center justify-center rounded-full bg-brand/10 max-[349px]:mb-0 max-[349px]:h-12 max-[349px]:w-12">
        <View className="h-[68px] w-[68px] items-center justify-center rounded-full bg-brand/15 max-[349px]:h-12 max-[349px]:w-12">
          <Icon name={icon} size={32} tone="accent" />
        </View>
      </View>
      <Text role="heading" aria-level={2} variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      <View className="mt-3 w-full max-w-72 gap-2">
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}

export function FailedState({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactNode {
  if (failedWith(error, 'not_found')) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('common.missingTitle')}
        message={t('common.missingHelp')}
        action={{ label: t('common.back'), onPress: goBack }}
      />
    );
  }
  const action = { label: t('common.retry'), onPress: onRetry };
  return failedWith(error, 'offline') ? (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.offline')}
      message={t('common.offlineHelp')}
      action={action}
    />
  ) : (
    <EmptyState
      icon="construct-outline"
      title={t('common.failedTitle')}
      message={describeFailure(error)}
      action={action}
    />
  );
}
