export { staffRolesOf } from './roles';
export { authenticate, type Caller, isDueForCheck, resumeSession, sessionExists } from './sessions';
