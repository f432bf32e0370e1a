import type { ReactNode } from 'react';
import { NoticeRow } from '@/components/notifications/NoticeRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { SlimHeader } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { useNoticeCount } from '@/hooks/notifications/useNoticeCount';
import { useNotices, useOpenNotice, useReadAllNotices } from '@/hooks/notifications/useNotices';
import { t } from '@/i18n';

export default function Inbox(): ReactNode {
  const open = useOpenNotice();
  const readAll = useReadAllNotices();
  const hasUnread = useNoticeCount() > 0;
  return (
    <Screen>
      <SlimHeader
        title={t('common.notifications')}
        actions={
          hasUnread && (
            <RoundButton kind="header" icon="checkmark-done" label={t('notifications.readAll')} onPress={readAll} />
          )
        }
      />
      <PagedList
        query={useNotices()}
        shape="people"
        keyOf={({ id }) => id}
        renderItem={(notice) => <NoticeRow notice={notice} onOpen={open} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyHelp')}
          />
        }
      />
    </Screen>
  );
}
