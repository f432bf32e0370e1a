import { type DestinationStream, type Logger, pino } from 'pino';
import type { Config } from '../config';

export function createLog(config: Config, destination?: DestinationStream): Logger {
  // Database errors carry the offending row, which may be a member's text: keep only these fields.
  const err = ({ name, message, code, stack }: NodeJS.ErrnoException): object => ({ name, message, code, stack });
  return pino({ level: config.LOG_LEVEL, serializers: { err } }, destination);
}
