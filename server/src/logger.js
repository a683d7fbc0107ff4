import { pino } from 'pino';

/** Omits the message and custom properties, which can quote a request body or a credential. */
function serializeError(error) {
  return {
    type: error.name,
    code: error.code,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
  };
}

/** Log exceptions under the `error` key. `destination` defaults to standard output. */
export function createLogger(level, destination) {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
