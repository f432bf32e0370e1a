export { closeConversation, openConversation } from './lifecycle';
