import { type QueueBox, queueBoxSchema } from '@textile/contract';
import { type ReactNode, useState } from 'react';
import { ChipRow, ChoiceChips } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useQueue } from '@/hooks/moderation/useQueue';
import { t } from '@/i18n';
import { QueueCard } from './QueueCard';

const boxes = queueBoxSchema.options.map((value) => ({ value, label: t(`moderation.boxes.${value}`) }));

export function Queue(): ReactNode {
  const [box, setBox] = useState<QueueBox>('open');
  const query = useQueue(box);
  return (
    <>
      <ChipRow>
        <ChoiceChips options={boxes} value={box} onChange={setBox} />
      </ChipRow>
      <PagedList
        key={box}
        query={query}
        shape="cards"
        keyOf={(entry) => entry.targetId}
        renderItem={(entry) => <QueueCard entry={entry} isOpen={box === 'open'} />}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t(`moderation.empty.${box}`)}
            message={t(`moderation.emptyHelp.${box}`)}
          />
        }
      />
    </>
  );
}
