import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MenuRow } from '@/components/ui/MenuRow';
import { t } from '@/i18n';

export function FindContactsRow(): ReactNode {
  return (
    <View className="px-5 py-1">
      <MenuRow
        leadsOn
        icon="book-outline"
        label={t('discovery.findContacts')}
        detail={t('discovery.findContactsHelp')}
        onPress={() => router.push('/find-contacts')}
      />
    </View>
  );
}
