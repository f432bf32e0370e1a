import { achievementsInputSchema, MAX_ACHIEVEMENTS, profilesApi } from '@textile/contract';
import type { ReactNode } from 'react';
import { EditForm, EditScreen } from '@/components/profile/EditScreen';
import { FormField } from '@/components/ui/Field';
import { useAppForm } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { call } from '@/services/api/client';
import { z } from 'zod';

// One text, with each line held to the contract's rules and any problem shown on the one field.
const linesSchema = z.object({
  achievements: z.string().transform((typed, context) => {
    const { data, error } = achievementsInputSchema.safeParse({ achievements: typed.split('\n') });
    if (error) context.addIssue(error.issues[0]?.message ?? '');
    return data?.achievements ?? [];
  }),
});

function AchievementsForm({ achievements }: { achievements: string[] }): ReactNode {
  const form = useAppForm(linesSchema, { achievements: achievements.join('\n') });
  return (
    <EditForm form={form} save={(body) => call(profilesApi.setAchievements, { body })}>
      <FormField
        control={form.control}
        name="achievements"
        multiline
        numberOfLines={10}
        label={t('profile.achievements')}
        hint={t('profile.achievementsHint', { limit: MAX_ACHIEVEMENTS })}
      />
    </EditForm>
  );
}

export default function EditAchievements(): ReactNode {
  return (
    <EditScreen title={t('profile.editAchievements')}>
      {({ achievements }) => <AchievementsForm achievements={achievements} />}
    </EditScreen>
  );
}
