/** Records a failure that no screen can show. It stays in the device log. */
export function logError(error) {
  console.warn(error);
}
