import { accountsApi, membersApi, profileBasicsSchema } from '@textile/contract';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { AboutFields, NicheField, ProfileSkillsField } from '@/components/members/BasicsFields';
import { Button } from '@/components/ui/Button';
import { TallHeader } from '@/components/ui/Header';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { submitting, useAppForm } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { call } from '@/services/api/client';
import { signOut } from '@/services/signOut';
import { useOnboarding } from '@/stores/onboarding';
import { updateAccount } from '@/stores/session';

const STEPS = [
  { topic: 'about', fields: ['name', 'headline', 'country'] },
  { topic: 'niche', fields: ['niche'] },
  { topic: 'skills', fields: ['skills'] },
] as const;

export default function Onboarding(): ReactNode {
  const { step, basics } = useOnboarding();
  const { topic, fields } = STEPS[step] ?? STEPS[0];
  const form = useAppForm(profileBasicsSchema, basics);
  const { control } = form;

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values, name }) {
          useOnboarding.setState({ basics: { ...values } });
          form.clearErrors(name as keyof typeof values);
        },
      }),
    [form],
  );
  // It may have been finished on another device.
  useEffect(
    () =>
      void call(accountsApi.current).then(
        ({ onboarded }) => (onboarded ? updateAccount({ onboarded }) : undefined),
        () => {},
      ),
    [],
  );

  async function next(): Promise<void> {
    if (await form.trigger(fields)) useOnboarding.setState({ step: step + 1 });
  }
  const finish = submitting(form, async (body) => {
    await call(membersApi.saveBasics, { body });
    await updateAccount({ onboarded: true });
  });

  return (
    <Screen>
      <TallHeader
        title={t(`members.${topic}Title`)}
        actions={<RoundButton kind="header" icon="log-out-outline" label={t('settings.signOut')} onPress={signOut} />}
      >
        <View aria-hidden className="flex-row gap-2 pb-1">
          {STEPS.map((one, index) => (
            <View
              key={one.topic}
              className={`h-1.5 flex-1 rounded-full ${index <= step ? 'bg-on-header' : 'bg-on-header/30'}`}
            />
          ))}
        </View>
      </TallHeader>
      <ScrollBody className="gap-4 p-5">
        <View>
          <Text variant="action" tone="accent">
            {t('members.step', { step: step + 1, steps: STEPS.length })}
          </Text>
          <Text tone="muted">{t(`members.${topic}Help`)}</Text>
        </View>
        {topic === 'about' && <AboutFields control={control} />}
        {topic === 'niche' && <NicheField control={control} name="niche" />}
        {topic === 'skills' && <ProfileSkillsField control={control} />}
        <View className="grow justify-end gap-2">
          <SubmitButton
            control={control}
            label={t(topic === 'skills' ? 'members.finish' : 'members.next')}
            onPress={topic === 'skills' ? finish : next}
          />
          {step > 0 && (
            <Button
              small
              kind="plain"
              label={t('common.back')}
              onPress={() => useOnboarding.setState({ step: step - 1 })}
            />
          )}
        </View>
      </ScrollBody>
    </Screen>
  );
}
