export { staffRolesOf } from './roles';
export { authenticate, type Caller, endSessions, isDueForCheck, resumeSession, sessionExists } from './sessions';
