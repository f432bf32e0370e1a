import { type ContactDetails, diallable } from '@textile/contract';
import { Linking } from 'react-native';
import type { ReactNode } from 'react';
import { MenuRow } from '@/components/ui/MenuRow';
import { t } from '@/i18n';
import { ProfileSection } from './Career';

export function ContactSection({
  details: { email, phone, website },
  isOwn,
}: {
  details: ContactDetails;
  isOwn: boolean;
}): ReactNode {
  const ways = [
    // Encoded, so that an address cannot add a subject or another recipient.
    { icon: 'mail-outline', label: email, url: `mailto:${email.split('@').map(encodeURIComponent).join('@')}` },
    { icon: 'call-outline', label: phone, url: `tel:${diallable(phone)}` },
    { icon: 'globe-outline', label: website, url: website },
  ] as const;
  const given = ways.filter(({ label }) => label);
  return (
    <ProfileSection
      title={t('profile.contact')}
      isEmpty={given.length === 0}
      editing={
        isOwn && { label: t('profile.editContact'), href: '/profile/contact', invitation: t('profile.contactHint') }
      }
    >
      {given.map(({ url, ...row }) => (
        <MenuRow key={url} {...row} onPress={() => Linking.openURL(url)} />
      ))}
    </ProfileSection>
  );
}
