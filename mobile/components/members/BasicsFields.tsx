import { MAX_HEADLINE_LENGTH, MAX_PROFILE_SKILLS, type ProfileBasics } from '@textile/contract';
import type { ReactNode } from 'react';
import { type Control, type FieldValues, useController, useWatch } from 'react-hook-form';
import { ChoiceChips, Wrap } from '@/components/ui/Chip';
import { FieldFrame, type FormBinding, FormField } from '@/components/ui/Field';
import { PickerField } from '@/components/ui/Picker';
import { t } from '@/i18n';
import { countryOptions, nicheOptions } from './options';
import { SkillsField } from './SkillsField';

interface BasicsProps {
  control: Control<ProfileBasics, unknown, ProfileBasics>;
}

export function CountryField<Values extends FieldValues, Output>(binding: FormBinding<Values, Output>): ReactNode {
  const { field, fieldState } = useController(binding);
  return (
    <PickerField<string>
      label={t('members.country')}
      icon="earth-outline"
      options={countryOptions}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function NicheField<Values extends FieldValues, Output>(binding: FormBinding<Values, Output>): ReactNode {
  const { field, fieldState } = useController(binding);
  return (
    <FieldFrame label={t('members.niche')} error={fieldState.error?.message}>
      <Wrap>
        <ChoiceChips<string> options={nicheOptions} value={field.value} onChange={field.onChange} />
      </Wrap>
    </FieldFrame>
  );
}

export function AboutFields({ control }: BasicsProps): ReactNode {
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('members.name')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="headline"
        label={t('members.headline')}
        icon="briefcase-outline"
        placeholder={t('members.headlineExample')}
        limit={MAX_HEADLINE_LENGTH}
      />
      <CountryField control={control} name="country" />
    </>
  );
}

export function ProfileSkillsField({ control }: BasicsProps): ReactNode {
  const niche = useWatch({ control, name: 'niche' });
  return <SkillsField control={control} name="skills" limit={MAX_PROFILE_SKILLS} niche={niche} />;
}
