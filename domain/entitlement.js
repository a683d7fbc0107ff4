const FALLBACK_DURATION_MS = 72 * 60 * 60 * 1000;

/** Decides the entitlement after a failed store check, from the last successful one. */
export function isFallbackEntitled({ isSubscriber, entitlementCheckedAt }, now) {
  if (!isSubscriber || !entitlementCheckedAt) return false;
  const elapsedMs = now.getTime() - Date.parse(entitlementCheckedAt);
  return elapsedMs >= 0 && elapsedMs <= FALLBACK_DURATION_MS;
}
