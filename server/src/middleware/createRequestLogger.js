import { randomUUID } from 'node:crypto';
import { API_PATHS } from '../openapi.js';

function getLogLevel(status) {
  if (status >= 500) return 'error';
  return status >= 400 ? 'warn' : 'info';
}

/**
 * Sets `request.log` and writes one line per request. The fields are an allowlist: addresses,
 * headers, query strings and unknown paths are caller data and are never logged.
 */
export function createRequestLogger(logger) {
  return function logRequest(request, response, next) {
    const startTime = performance.now();
    const requestId = randomUUID();
    const path = API_PATHS.includes(request.path) ? request.path : undefined;
    request.log = logger.child({ requestId });
    response.set('X-Request-Id', requestId);

    response.once('close', () => {
      const { apiError } = response.locals;
      const status = response.writableEnded ? response.statusCode : undefined;
      request.log[getLogLevel(status)](
        {
          method: request.method,
          path,
          status,
          durationMs: Math.round(performance.now() - startTime),
          code: apiError?.code,
          detail: apiError?.message,
          error: apiError?.cause,
        },
        response.writableEnded ? 'Request completed' : 'Client disconnected',
      );
    });
    next();
  };
}
