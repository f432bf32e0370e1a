import { createAccountStore } from './accountStore';

export const useOutbox = createAccountStore('outbox', {});
