import type { ProfileBasics } from '@textile/contract';
import { createAccountStore } from './accountStore';

interface OnboardingProgress {
  step: number;
  basics: Partial<ProfileBasics>;
}

export const useOnboarding = createAccountStore<OnboardingProgress>('onboarding', {
  step: 0,
  basics: { name: '', headline: '', country: '', skills: [] },
});
