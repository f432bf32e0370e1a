import { membersApi, type Profile, profileBasicsSchema } from '@textile/contract';
import type { ReactNode } from 'react';
import { AboutFields, NicheField, ProfileSkillsField } from '@/components/members/BasicsFields';
import { useAppForm } from '@/hooks/useAppForm';
import { call } from '@/services/api/client';
import { EditForm } from './EditScreen';

export function BasicsForm({ profile, part }: { profile: Profile; part: 'about' | 'skills' }): ReactNode {
  const { name, headline, country, niche, skills } = profile;
  const form = useAppForm(profileBasicsSchema, { name, headline, country, niche, skills });
  return (
    <EditForm form={form} save={(body) => call(membersApi.saveBasics, { body })}>
      {part === 'about' && <AboutFields control={form.control} />}
      {part === 'about' && <NicheField control={form.control} name="niche" />}
      {part === 'skills' && <ProfileSkillsField control={form.control} />}
    </EditForm>
  );
}
