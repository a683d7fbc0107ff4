/** An expected failure. `code` selects the message under `errors` in the text catalog. */
export class AppError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

// SQLite, Android, iOS and the POSIX layer each report a full disk only through the message.
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|out of space|enough space/i;

export function getErrorCode(error) {
  if (error instanceof AppError) return error.code;
  return STORAGE_FULL_PATTERN.test(error?.message) ? 'storage_full' : 'unexpected';
}
