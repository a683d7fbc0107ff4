/**
 * Returns `now` as an ISO string, or the millisecond after `previousTimestamp` if that is later, so
 * that records keep their order when the device clock has moved back.
 */
export function getNextTimestamp(previousTimestamp, now) {
  const earliestTime = previousTimestamp ? Date.parse(previousTimestamp) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestTime)).toISOString();
}
