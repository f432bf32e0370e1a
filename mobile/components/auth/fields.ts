import type { FieldProps } from '@/components/ui/Field';
import { t } from '@/i18n';

const untouched = { autoCapitalize: 'none', autoCorrect: false } as const;

export const emailField = (): FieldProps => ({
  ...untouched,
  label: t('auth.email'),
  placeholder: t('auth.emailExample'),
  icon: 'mail-outline',
  inputMode: 'email',
  autoComplete: 'email',
});

export const passwordField = (label: string): FieldProps => ({
  ...untouched,
  label,
  icon: 'lock-closed-outline',
  secureTextEntry: true,
  autoComplete: 'current-password',
});

export const newPasswordField = (label: string): FieldProps => ({
  ...passwordField(label),
  hint: t('auth.passwordHint'),
  autoComplete: 'new-password',
});
