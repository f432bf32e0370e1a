import { createAccountStore } from './accountStore';

export const useDrafts = createAccountStore('drafts', {});
