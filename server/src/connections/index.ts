export { connectedTo, notBlocked } from './conditions';
export { countConnections, countMutuals } from './counts';
export { COOLDOWN } from './rules';
export { loadRelationships } from './relationships';
