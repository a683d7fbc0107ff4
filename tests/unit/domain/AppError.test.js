import { AppError, getErrorCode } from '../../../domain/AppError';

test('an AppError keeps its code', () => {
  expect(getErrorCode(new AppError('timeout', 'POST /chat failed'))).toBe('timeout');
});

test.each([
  'Error code 13: database or disk is full',
  'write failed: ENOSPC (No space left on device)',
  'You can’t save the file “a.jpg” because the volume “User” is out of space.',
  'The file couldn’t be saved because there isn’t enough space.',
])('%j is storage_full', (message) => {
  expect(getErrorCode(new Error(message))).toBe('storage_full');
});

test.each([new TypeError('x is not a function'), 'text', null])('%p is unexpected', (error) => {
  expect(getErrorCode(error)).toBe('unexpected');
});
