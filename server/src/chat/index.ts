export { closeConversations, openConversations } from './lifecycle';
