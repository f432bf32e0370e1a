import type { Experience, ProfileSnapshot } from '@textile/contract';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Section } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { RoundButton } from '@/components/ui/RoundButton';
import { Tags } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';
import { formatMonth } from '@/utils/dates';

interface ProfileSectionProps {
  title: string;
  isEmpty: boolean;
  /** Given to the owner, who sees the section even when it is empty. */
  editing: false | undefined | { label: string; href: Href; invitation: string; adds?: boolean };
  children: ReactNode;
}

export function ProfileSection({ title, isEmpty, editing, children }: ProfileSectionProps): ReactNode {
  if (!editing) return isEmpty ? null : <Section title={title}>{children}</Section>;
  const button = (
    <RoundButton
      icon={editing.adds || isEmpty ? 'add' : 'create-outline'}
      label={editing.label}
      onPress={() => router.push(editing.href)}
    />
  );
  return (
    <Section title={title} action={button}>
      {isEmpty ? (
        <Text variant="detail" tone="muted">
          {editing.invitation}
        </Text>
      ) : (
        children
      )}
    </Section>
  );
}

function Position({ entry, isOwn }: { entry: Experience; isOwn?: boolean }): ReactNode {
  const { id, title, organisation, startDate, endDate, description } = entry;
  return (
    <View className="-mr-2 flex-row">
      <View className="flex-1 gap-0.5 border-l-2 border-brand/40 pl-3 pr-2">
        <Text variant="name">{title}</Text>
        <Text variant="detail">{organisation}</Text>
        <Text variant="time" tone="muted">
          {t('profile.period', {
            from: formatMonth(startDate),
            to: endDate ? formatMonth(endDate) : t('profile.present'),
          })}
        </Text>
        {description ? (
          <Text variant="detail" tone="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {isOwn && (
        <RoundButton
          icon="create-outline"
          label={t('profile.editEntry', { title })}
          onPress={() => router.push({ pathname: '/profile/experience', params: { id } })}
        />
      )}
    </View>
  );
}

interface CareerProps {
  profile: ProfileSnapshot;
  isOwn?: boolean;
  /** The skills that the viewer has too. */
  shared?: string[];
}

/** Skills, experience and achievements, for a parent that spaces them. */
export function Career({ profile: { skills, experience, achievements }, isOwn, shared }: CareerProps): ReactNode {
  return (
    <>
      <ProfileSection
        title={t('members.skills')}
        isEmpty={skills.length === 0}
        editing={
          isOwn && { label: t('profile.editSkills'), href: '/profile/skills', invitation: t('profile.noSkills') }
        }
      >
        <Tags labels={skills} highlighted={shared} />
      </ProfileSection>
      <ProfileSection
        title={t('profile.experience')}
        isEmpty={experience.length === 0}
        editing={
          isOwn && {
            label: t('profile.addExperience'),
            href: '/profile/experience',
            invitation: t('profile.noExperience'),
            adds: true,
          }
        }
      >
        {experience.map((entry) => (
          <Position key={entry.id} entry={entry} isOwn={isOwn} />
        ))}
      </ProfileSection>
      <ProfileSection
        title={t('profile.achievements')}
        isEmpty={achievements.length === 0}
        editing={
          isOwn && {
            label: t('profile.editAchievements'),
            href: '/profile/achievements',
            invitation: t('profile.noAchievements'),
          }
        }
      >
        {achievements.map((achievement) => (
          <Fact key={achievement} icon="ribbon-outline" text={achievement} />
        ))}
      </ProfileSection>
    </>
  );
}
