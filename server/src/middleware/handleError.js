import { STATUS_CODES } from 'node:http';
import { error as validatorErrors } from 'express-openapi-validator';
import { ApiError } from '../ApiError.js';

// Library errors are described anew, because their messages quote the request.
const PROBLEMS_BY_STATUS = {
  400: ['invalid_request', 'The request is malformed or its body is not valid JSON.'],
  404: ['not_found', 'No such route.'],
  405: ['method_not_allowed', 'The route does not support this method.'],
  413: ['request_too_large', 'The request body is too large.'],
  415: ['unsupported_media_type', 'The body must be uncompressed application/json in UTF-8.'],
};

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  // Schema violations name the field and the constraint, never the value.
  if (error instanceof validatorErrors.BadRequest) {
    return new ApiError('invalid_request', error.message);
  }
  const problem = PROBLEMS_BY_STATUS[error.status];
  if (problem) return new ApiError(...problem);
  return new ApiError('internal_error', 'An unexpected error occurred.', { cause: error });
}

export function handleUnknownRoute() {
  throw new ApiError(...PROBLEMS_BY_STATUS[404]);
}

// Express identifies an error handler by its four parameters.
export function handleError(error, request, response, _next) {
  const apiError = convertToApiError(error);
  const { status, code, message, retryAfterSeconds } = apiError;
  response.locals.apiError = apiError;
  if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
  response
    .status(status)
    .type('application/problem+json')
    .json({ title: STATUS_CODES[status], status, code, detail: message });
}
