/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import * as fc from 'fast-check';
import { getUpcomingOccurrences, isBumpDue, planReminders } from '../../../domain/reminders';
import { TIME_ZONES, dateArbitrary, getLocalDayNumber, setTimeZone } from '../../support/timeZones';

const listOccurrences = (reminderInterval, lastScanAt, now = lastScanAt) =>
  getUpcomingOccurrences({ reminderInterval, lastScanAt }, new Date(now)).map((date) =>
    date.toISOString().slice(0, 16),
  );

beforeEach(() => setTimeZone('UTC'));

describe('getUpcomingOccurrences', () => {
  test('stays at 10:00 local time across a daylight-saving change', () => {
    setTimeZone('America/New_York');
    expect(listOccurrences('every_3_days', '2026-03-02T17:00Z').slice(0, 2)).toEqual([
      '2026-03-05T15:00',
      '2026-03-08T14:00',
    ]);
  });

  test('continues across New Year', () => {
    expect(listOccurrences('weekly', '2026-12-28T23:30Z')[0]).toBe('2027-01-04T10:00');
  });

  test('a monthly reminder returns to the 31st after a shorter month', () => {
    expect(listOccurrences('monthly', '2027-01-31T12:00Z')).toEqual([
      '2027-02-28T10:00',
      '2027-03-31T10:00',
      '2027-04-30T10:00',
      '2027-05-31T10:00',
    ]);
  });

  test('skips the occurrences that have passed', () => {
    const [next] = listOccurrences('weekly', '2026-06-01T12:00Z', '2026-06-15T10:00Z');
    expect(next).toBe('2026-06-22T10:00');
  });

  test.each(TIME_ZONES)('in %s, weekly reminders are at 10:00 on every seventh day', (zone) => {
    setTimeZone(zone);
    fc.assert(
      fc.property(dateArbitrary, (now) => {
        const bump = { reminderInterval: 'weekly', lastScanAt: now.toISOString() };
        const occurrences = getUpcomingOccurrences(bump, now).map((date) => [
          getLocalDayNumber(date) - getLocalDayNumber(now),
          date.toTimeString().slice(0, 5),
        ]);
        expect(occurrences).toEqual([7, 14, 21, 28].map((dayCount) => [dayCount, '10:00']));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('isBumpDue', () => {
  test.each([
    ['2026-11-02T04:59Z', false],
    ['2026-11-02T05:00Z', true],
    ['2027-02-01T12:00Z', true],
  ])('changes at local midnight after a daylight-saving change: %s is %s', (now, expected) => {
    setTimeZone('America/New_York');
    const bump = { reminderInterval: 'every_3_days', lastScanAt: '2026-10-31T03:00Z' };
    expect(isBumpDue(bump, new Date(now))).toBe(expected);
  });
});

describe('planReminders', () => {
  const now = new Date('2026-06-01T12:00Z');
  const bumps = Array.from({ length: 40 }, (_, index) => ({
    id: `bump-${index}`,
    reminderInterval: 'weekly',
    lastScanAt: now.toISOString(),
  }));

  test('stays within the 64 notifications that iOS keeps', () => {
    expect(planReminders(bumps, now)).toHaveLength(60);
  });

  test('keeps the next reminder of every bump before any later one', () => {
    const firstReminders = planReminders(bumps, now).slice(0, bumps.length);
    expect(firstReminders.map(({ bumpId }) => bumpId)).toEqual(bumps.map(({ id }) => id));
  });
});
