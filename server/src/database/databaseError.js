import { ApiError } from '../ApiError.js';

export function throwDatabaseUnavailable(cause) {
  throw new ApiError('database_unavailable', 'The database is unavailable.', { cause });
}
