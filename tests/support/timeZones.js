// For test files that select ./tests/support/timeZoneEnvironment.js as their environment.

import * as fc from 'fast-check';

/** Includes a 30-minute daylight-saving shift, a skipped midnight and both extreme offsets. */
export const TIME_ZONES = [
  'UTC',
  'America/New_York',
  'Europe/London',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

export const setTimeZone = (timeZone) => globalThis.setTimeZone(timeZone);

export const dateArbitrary = fc
  .integer({ min: Date.UTC(2024, 0, 1) / 60_000, max: Date.UTC(2030, 0, 1) / 60_000 })
  .map((minuteCount) => new Date(minuteCount * 60_000));

/** Returns the number of days from 1970-01-01 to the local calendar date of `date`. */
export function getLocalDayNumber(date) {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / 86_400_000;
}
