import { destination, type Logger, pino, stdTimeFunctions } from 'pino';

/** Cloud Logging's names, where they differ from pino's. */
const SEVERITIES: Record<string, string | undefined> = {
  trace: 'DEBUG',
  warn: 'WARNING',
  fatal: 'CRITICAL',
};

/** Writes one JSON line per entry to stdout, synchronously, so that an exit loses none. */
export function createLogger(level: string = 'info'): Logger {
  return pino(
    {
      level,
      base: null,
      messageKey: 'message',
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: label => ({ severity: SEVERITIES[label] ?? label.toUpperCase() }) },
    },
    destination({ sync: true }),
  );
}
