const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_image: 400,
  not_found: 404,
  method_not_allowed: 405,
  image_too_large: 413,
  request_too_large: 413,
  unsupported_media_type: 415,
  unreadable_output: 422,
  model_refused: 422,
  user_limit_reached: 429,
  ip_limit_reached: 429,
  global_limit_reached: 429,
  // Appears only in the logs and the daily totals: no client is left to receive it.
  client_disconnected: 499,
  internal_error: 500,
  provider_error: 502,
  overloaded: 503,
  database_unavailable: 503,
  model_timeout: 504,
};

/** A failed request. `detail` is sent and logged, so it must not quote user or model content. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(code, detail, { cause, retryAfterSeconds } = {}) {
    super(detail, { cause });
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
