import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

// A pg error quotes row values in detail and where, and a pool error carries the connection's credentials.
const REDACTED_PATHS = ['err.detail', 'err.where', 'err.client'];

export function createLogger(level: LevelWithSilent, destination: DestinationStream): Logger {
  return pino({ level, redact: { paths: REDACTED_PATHS, remove: true } }, destination);
}
