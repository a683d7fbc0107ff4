/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import * as fc from 'fast-check';
import { compareScans } from '../../../domain/comparison';
import { TIME_ZONES, dateArbitrary, getLocalDayNumber, setTimeZone } from '../../support/timeZones';

const buildScan = (takenAt, severity = 'mild') => ({
  takenAt: new Date(takenAt).toISOString(),
  severity,
});

test.each([
  ['mild', 'moderate', 'worse'],
  ['severe', 'mild', 'improved'],
  ['moderate', 'moderate', 'same'],
])('%s, then %s, is %s', (earlierSeverity, laterSeverity, change) => {
  const before = buildScan('2026-06-01T12:00Z', earlierSeverity);
  const after = buildScan('2026-06-08T12:00Z', laterSeverity);

  expect(compareScans(before, after)).toEqual({ before, after, dayCount: 7, change });
});

test('the order of the arguments does not matter', () => {
  const before = buildScan('2026-06-01T12:00Z', 'mild');
  const after = buildScan('2026-06-08T12:00Z', 'severe');

  expect(compareScans(after, before)).toEqual(compareScans(before, after));
});

test.each([
  ['a 23-hour day', 'America/New_York', '2026-03-08T05:00Z', '2026-03-09T04:00Z', 1],
  ['a 25-hour day', 'America/New_York', '2026-11-01T04:00Z', '2026-11-02T04:59Z', 0],
  ['a skipped midnight', 'America/Santiago', '2026-09-06T03:59Z', '2026-09-06T04:00Z', 1],
  ['New Year', 'Asia/Kathmandu', '2026-12-31T18:14Z', '2026-12-31T18:15Z', 1],
  ['New Year in UTC only', 'Asia/Kathmandu', '2026-12-31T23:59Z', '2027-01-01T00:01Z', 0],
])('counts calendar days across %s', (_, zone, firstTime, secondTime, dayCount) => {
  setTimeZone(zone);
  expect(compareScans(buildScan(firstTime), buildScan(secondTime)).dayCount).toBe(dayCount);
});

test.each(TIME_ZONES)('in %s, the day count is the distance between the local dates', (zone) => {
  setTimeZone(zone);
  fc.assert(
    fc.property(dateArbitrary, dateArbitrary, (first, second) => {
      expect(compareScans(buildScan(first), buildScan(second)).dayCount).toBe(
        Math.abs(getLocalDayNumber(second) - getLocalDayNumber(first)),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
