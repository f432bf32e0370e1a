import type { Suggestion } from '@textile/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Fact } from '@/components/ui/Fact';
import { t } from '@/i18n';
import { nicheLabel } from '@/utils/labels';

/** Why this member is worth knowing. */
export function CommonGround({ member, sameNiche, sharedSkills, mutualCount }: Omit<Suggestion, 'score'>): ReactNode {
  if (!sameNiche && sharedSkills.length === 0 && mutualCount === 0) return null;
  return (
    <View className="gap-1.5">
      {sameNiche && <Fact icon="layers-outline" text={t('network.sameNiche', { niche: nicheLabel(member.niche) })} />}
      {sharedSkills.length > 0 && (
        <Fact icon="ribbon-outline" lines={3} text={t('network.sharedSkills', { skills: sharedSkills.join(', ') })} />
      )}
      {mutualCount > 0 && <Fact icon="people-outline" text={t('connections.mutualCount', { count: mutualCount })} />}
    </View>
  );
}
