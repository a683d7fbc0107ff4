/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import * as fc from 'fast-check';
import { fitWithinEdge, getCenteredSquare, getTakenAt } from '../../../domain/photo';
import { setTimeZone } from '../../support/timeZones';

describe('fitWithinEdge', () => {
  test.each([
    [8064, 6048, 1024, 768],
    [3024, 4032, 768, 1024],
    [640, 480, 640, 480],
    [30000, 2, 1024, 1],
  ])('scales %i x %i to %i x %i', (width, height, expectedWidth, expectedHeight) => {
    expect(fitWithinEdge({ width, height }, 1024)).toEqual({
      width: expectedWidth,
      height: expectedHeight,
    });
  });

  test('the long edge is the smaller of its length and the limit', () => {
    const edgeArbitrary = fc.integer({ min: 1, max: 20_000 });
    fc.assert(
      fc.property(edgeArbitrary, edgeArbitrary, (width, height) => {
        const size = fitWithinEdge({ width, height }, 2048);
        expect(Math.max(size.width, size.height)).toBe(Math.min(2048, Math.max(width, height)));
      }),
      { seed: 1 },
    );
  });
});

test('getCenteredSquare returns whole pixels inside the image', () => {
  expect(getCenteredSquare({ width: 100, height: 205 })).toEqual({
    originX: 0,
    originY: 52,
    width: 100,
    height: 100,
  });
});

describe('getTakenAt', () => {
  const now = new Date('2026-06-10T12:00Z');
  beforeEach(() => setTimeZone('America/New_York'));

  test('reads a date without an offset as local time', () => {
    const exif = { DateTimeOriginal: '2026:01:15 08:30:00' };
    expect(getTakenAt(exif, now)).toEqual(new Date('2026-01-15T13:30Z'));
  });

  test('applies the offset of the place where the photo was taken', () => {
    const exif = { DateTimeOriginal: '2026:01:15 08:30:00', OffsetTimeOriginal: '+09:00' };
    expect(getTakenAt(exif, now)).toEqual(new Date('2026-01-14T23:30Z'));
  });

  test.each([
    ['in the future', '2026:06:10 08:00:01'],
    ['all zeros', '0000:00:00 00:00:00'],
    ['not in the calendar', '2026:02:30 10:00:00'],
    ['from a clock that was never set', '2000:01:01 00:00:00'],
    ['blank', '    :  :     :  :  '],
    ['not a string', 20260115],
    ['absent', undefined],
  ])('returns now for a date that is %s', (_, DateTimeOriginal) => {
    expect(getTakenAt({ DateTimeOriginal }, now)).toBe(now);
  });

  test('returns now for a photo without EXIF', () => {
    expect(getTakenAt(null, now)).toBe(now);
  });
});
