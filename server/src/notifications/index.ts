export { markRead, notify, retract } from './notify';
