import {
  day,
  expiryOf,
  MAX_LISTING_DESCRIPTION_LENGTH,
  MAX_LISTING_SKILLS,
  MAX_LISTING_TITLE_LENGTH,
  newOpportunitySchema,
  type Profile,
} from '@textile/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { CountryField, NicheField } from '@/components/members/BasicsFields';
import { SkillsField } from '@/components/members/SkillsField';
import { ChoiceChips, Wrap } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { FieldFrame, FormField } from '@/components/ui/Field';
import { SwitchRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { usePosting } from '@/hooks/opportunities/usePosting';
import { submitting, useAppForm } from '@/hooks/useAppForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { t } from '@/i18n';
import { showToast } from '@/stores/toast';
import { kindOptions } from './labels';

const todayInUtc = (): string => new Date().toISOString().slice(0, 10);

const schema = newOpportunitySchema.omit({ localId: true }).extend({
  deadline: day.refine((value) => expiryOf(value) > Date.now(), t('opportunities.deadlinePassed')).nullable(),
});

/** Starts from the poster's own niche and country, if they are at hand. */
export function ListingForm({ poster }: { poster: Profile | undefined }): ReactNode {
  const post = usePosting();
  const form = useAppForm(schema, {
    kind: 'job',
    title: '',
    description: '',
    niche: poster?.niche,
    skills: [],
    country: poster?.country,
    location: '',
    remote: false,
    deadline: null,
  });
  const { control } = form;
  const niche = useWatch({ control, name: 'niche' });
  const { errors } = useFormState({ control });
  useLeaveGuard(control);

  const submit = submitting(form, async (values) => {
    const { id } = await post(values);
    showToast(t('opportunities.posted'));
    router.replace(`/opportunity/${id}`);
  });

  return (
    <ScrollBody>
      <FormField
        control={control}
        name="title"
        label={t('opportunities.title')}
        icon="briefcase-outline"
        placeholder={t('opportunities.titleExample')}
        limit={MAX_LISTING_TITLE_LENGTH}
      />
      <FieldFrame label={t('opportunities.kind')}>
        <Wrap>
          <Controller
            control={control}
            name="kind"
            render={({ field }) => <ChoiceChips options={kindOptions} value={field.value} onChange={field.onChange} />}
          />
        </Wrap>
      </FieldFrame>
      <FormField
        control={control}
        name="description"
        multiline
        label={t('opportunities.description')}
        placeholder={t('opportunities.descriptionExample')}
        limit={MAX_LISTING_DESCRIPTION_LENGTH}
      />
      <NicheField control={control} name="niche" />
      <SkillsField control={control} name="skills" limit={MAX_LISTING_SKILLS} niche={niche} />
      <CountryField control={control} name="country" />
      <FormField
        control={control}
        name="location"
        label={t('opportunities.location')}
        icon="location-outline"
        placeholder={t('opportunities.locationExample')}
      />
      <Controller
        control={control}
        name="remote"
        render={({ field }) => (
          <SwitchRow
            icon="laptop-outline"
            label={t('opportunities.remote')}
            detail={t('opportunities.remoteHelp')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <DateField
        control={control}
        name="deadline"
        optional
        min={todayInUtc()}
        label={t('opportunities.deadline')}
        hint={t('opportunities.deadlineHelp')}
      />
      {/* The form is long, and the field at fault may be out of sight. */}
      {Object.keys(errors).some((name) => name !== 'root') && (
        <Notice kind="problem" message={t('opportunities.checkFields')} />
      )}
      <SubmitButton control={control} label={t('opportunities.publish')} onPress={submit} />
    </ScrollBody>
  );
}
