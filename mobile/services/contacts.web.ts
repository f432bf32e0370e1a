import type { addressBook as phoneAddressBook } from './contacts';

export const addressBook: typeof phoneAddressBook = {
  access: async () => 'unsupported',
  ask: async () => 'unsupported',
  openSettings: async () => {},
  emailAddresses: async () => [],
};
