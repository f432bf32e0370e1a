export { blockBetween, connectedTo, notBlocked } from './conditions';
export { countConnections, countMutuals } from './counts';
export { connectedBy, COOLDOWN } from './rules';
export { loadRelationships } from './relationships';
