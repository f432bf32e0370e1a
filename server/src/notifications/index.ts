export { markRead, type NewNotification, notify, retract, retractBetween } from './notify';
