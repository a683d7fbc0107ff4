import { ApiError } from '../ApiError.js';

const RETRY_AFTER_SECONDS = 5;

/** Caps the POST requests in flight. Health checks are GET requests and always pass. */
export function createConcurrencyLimit(maxRequestCount) {
  let requestCount = 0;

  return function limitConcurrency(request, response, next) {
    if (request.method !== 'POST') return next();
    if (requestCount >= maxRequestCount) {
      throw new ApiError('overloaded', 'The server is handling too many requests.', {
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      });
    }
    requestCount += 1;
    response.once('close', () => {
      requestCount -= 1;
    });
    next();
  };
}
