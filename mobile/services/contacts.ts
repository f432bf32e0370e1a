import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { openSettings } from 'expo-linking';

/** `refused` may be asked again. `denied` can be changed in the system's settings only. */
export type ContactAccess = 'unsupported' | 'unasked' | 'refused' | 'denied' | 'limited' | 'full';

function accessOf({
  status,
  granted,
  canAskAgain,
  accessPrivileges,
}: Awaited<ReturnType<typeof getPermissionsAsync>>): ContactAccess {
  if (granted) return accessPrivileges === 'limited' ? 'limited' : 'full';
  if (status === 'undetermined') return 'unasked';
  return canAskAgain ? 'refused' : 'denied';
}

export const addressBook = {
  access: async (): Promise<ContactAccess> => accessOf(await getPermissionsAsync()),
  ask: async (): Promise<ContactAccess> => accessOf(await requestPermissionsAsync()),
  openSettings: (): Promise<void> => openSettings(),
  /** Reads no other field of any contact. */
  async emailAddresses(): Promise<string[]> {
    const contacts = await Contact.getAllDetails([ContactField.EMAILS]);
    return contacts.flatMap(({ emails }) => emails?.flatMap(({ address }) => address ?? []) ?? []);
  },
};
