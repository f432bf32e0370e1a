export { loadProfileSnapshot } from './load';
