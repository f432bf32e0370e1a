import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { Input } from './Field';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
  /** For use off the gradient. */
  outlined?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus, outlined }: SearchFieldProps): ReactNode {
  return (
    <View
      className={`min-h-12 flex-row items-center gap-2.5 rounded-2xl bg-card pl-4 pr-1 ${outlined ? 'border border-line' : ''}`}
    >
      <Icon name="search" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={100}
        returnKeyType="search"
        className="py-3"
      />
      {value !== '' && <RoundButton icon="close-circle" label={t('common.clearSearch')} onPress={() => onChange('')} />}
    </View>
  );
}
