import type { QueueEntry } from '@textile/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { PersonRow } from '@/components/ui/PersonRow';
import { Picture } from '@/components/ui/Picture';
import { Tags } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useDecision } from '@/hooks/moderation/useQueue';
import { t } from '@/i18n';
import { formatAgo } from '@/utils/dates';

/** The item is shown whole, since a moderator may not be able to open it anywhere else. */
export function QueueCard({ entry, isOpen }: { entry: QueueEntry; isOpen: boolean }): ReactNode {
  const { mutate: decide, isPending, variables: decision } = useDecision(entry);
  const { targetType, owner, title, text, imageUrls, hidden, hiddenBy, reasons, listedAt } = entry;
  const button = (own: NonNullable<typeof decision>): { onPress(): void; busy: boolean; disabled: boolean } => ({
    onPress: () => decide(own),
    busy: isPending && decision === own,
    disabled: isPending,
  });

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" aria-level={2} variant="action" tone="accent">
          {t(`moderation.kinds.${targetType}`)}
        </Text>
        <Text variant="time" tone="muted">
          {formatAgo(listedAt)}
        </Text>
      </View>
      <PersonRow compact person={owner} />
      {title && title !== owner.name ? <Text variant="subheading">{title}</Text> : null}
      {text ? <Text selectable>{text}</Text> : null}
      {imageUrls.map((url) => (
        <View key={url} className="overflow-hidden rounded-xl bg-sunken">
          <Picture url={url} label={t('moderation.image')} contentFit="contain" style={{ height: 200 }} />
        </View>
      ))}
      <View className="h-px bg-line" />
      {reasons.length > 0 && (
        <Tags
          labels={reasons.map(({ reason, count }) =>
            t('moderation.tally', { reason: t(`moderation.reasons.${reason}`), count }),
          )}
        />
      )}
      {hiddenBy && <Notice kind="warning" icon="eye-off-outline" message={t(`moderation.hiddenBy.${hiddenBy}`)} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          kind="outlined"
          className="grow"
          label={t(hidden ? 'moderation.restore' : 'moderation.dismiss')}
          {...button('restore')}
        />
        {(isOpen || hiddenBy === 'reports') && (
          <Button
            small
            kind="danger"
            className="grow"
            label={t(hidden ? 'moderation.keepHidden' : 'moderation.hide')}
            {...button('hide')}
          />
        )}
      </View>
    </Card>
  );
}
