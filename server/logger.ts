import pino, { type DestinationStream, type Logger } from 'pino';

/** Allowlists an error's properties. Those of pg and body-parser errors contain user data. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { message: String(error) };
  }
  const { code } = error as { code?: string };
  return { name: error.name, code, message: error.message, stack: error.stack };
}

/** Returns a JSON logger. Log an error under the key `error`. */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
