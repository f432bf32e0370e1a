import { type ReportReason, reportReasons, type ReportSubject } from '@textile/contract';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { type MenuItem, MenuRow } from '@/components/ui/MenuRow';
import { Text } from '@/components/ui/Text';
import { useReport } from '@/hooks/moderation/useReport';
import { t } from '@/i18n';
import { closeSheet, openSheet } from '@/stores/sheet';

const ICONS: Record<ReportReason, IconName> = {
  spam: 'megaphone-outline',
  abuse: 'hand-left-outline',
  misleading: 'alert-circle-outline',
  other: 'ellipsis-horizontal',
};

function Reasons({ subject }: { subject: ReportSubject }): ReactNode {
  const report = useReport(subject);
  return (
    <ScrollView contentContainerClassName="gap-1 px-5 pb-4">
      <Text variant="detail" tone="muted" className="mb-2">
        {t('moderation.reportHelp')}
      </Text>
      {reportReasons.map((reason) => (
        <MenuRow
          key={reason}
          icon={ICONS[reason]}
          label={t(`moderation.reasons.${reason}`)}
          detail={t(`moderation.reasonHelp.${reason}`)}
          onPress={() => {
            report(reason);
            closeSheet();
          }}
        />
      ))}
    </ScrollView>
  );
}

/** The "Report" row of a menu. Leave it out for the member's own items, which the server refuses. */
export function reportItem(subject: ReportSubject): MenuItem {
  const label = t(`moderation.report.${subject.targetType}`);
  return {
    icon: 'flag-outline',
    label,
    destructive: true,
    onPress: () => openSheet(label, <Reasons subject={subject} />),
  };
}
