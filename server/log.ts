import { type DestinationStream, type Logger, pino } from 'pino';

export type Log = Logger;

/** Leaves out the message, because drivers and parsers quote values in it. */
function describeError(error: NodeJS.ErrnoException) {
  return {
    type: error.constructor.name,
    code: error.code,
    stack: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .filter(line => line.startsWith('    at '))
      .map(line => line.trim()),
  };
}

/** Log errors under the key `error`; pino copies the message of `err`. */
export const createLog = (destination?: DestinationStream): Log =>
  pino({ serializers: { error: describeError } }, destination);
