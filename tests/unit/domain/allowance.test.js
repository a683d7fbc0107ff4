/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import * as fc from 'fast-check';
import { getAllowance, getWeekStart } from '../../../domain/allowance';
import { TIME_ZONES, dateArbitrary, getLocalDayNumber, setTimeZone } from '../../support/timeZones';

describe('getWeekStart', () => {
  test.each([
    ['America/New_York', '2026-03-09T03:59:59Z', '2026-03-02'],
    ['America/New_York', '2026-03-09T04:00:00Z', '2026-03-09'],
    ['America/New_York', '2026-11-02T04:59:59Z', '2026-10-26'],
    ['America/New_York', '2026-11-02T05:00:00Z', '2026-11-02'],
    ['Europe/London', '2026-03-29T22:59:59Z', '2026-03-23'],
    ['Europe/London', '2026-03-29T23:00:00Z', '2026-03-30'],
  ])('after a daylight-saving change in %s, %s is in the week of %s', (zone, now, expected) => {
    setTimeZone(zone);
    expect(getWeekStart(new Date(now))).toBe(expected);
  });

  test.each([
    ['UTC', '2026-12-28'],
    ['Pacific/Pago_Pago', '2026-12-28'],
    ['Pacific/Kiritimati', '2027-01-04'],
  ])('in %s, noon UTC on the first Sunday of 2027 is in the week of %s', (zone, expected) => {
    setTimeZone(zone);
    expect(getWeekStart(new Date('2027-01-03T12:00:00Z'))).toBe(expected);
  });

  test.each(TIME_ZONES)('in %s, every week starts on the latest local Monday', (zone) => {
    setTimeZone(zone);
    fc.assert(
      fc.property(dateArbitrary, (now) => {
        const daysSinceMonday = (now.getDay() + 6) % 7;
        const weekStartDayNumber = Date.parse(getWeekStart(now)) / 86_400_000;
        expect(weekStartDayNumber).toBe(getLocalDayNumber(now) - daysSinceMonday);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('getAllowance', () => {
  test.each([
    [0, 2, true],
    [1, 1, true],
    [2, 0, false],
    [3, 0, false],
  ])('a free user who used %i scans has %i left', (scansUsed, remainingScanCount, canAnalyze) => {
    expect(getAllowance({ isSubscriber: false, scansUsed })).toEqual({
      remainingScanCount,
      canAnalyze,
    });
  });

  test('a subscriber can analyze after the free scans are used', () => {
    expect(getAllowance({ isSubscriber: true, scansUsed: 2 }).canAnalyze).toBe(true);
  });
});
