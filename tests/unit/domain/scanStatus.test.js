import { getFailureOutcome, getScanPhase } from '../../../domain/scanStatus';

const now = new Date('2026-06-10T12:00:00Z');

describe('getFailureOutcome', () => {
  test.each([
    [0, 'pending', '2026-06-10T12:00:15.000Z'],
    [1, 'pending', '2026-06-10T12:01:00.000Z'],
    [2, 'failed', null],
  ])('a timeout after %i attempts leaves the scan %s', (attempts, status, nextAttemptAt) => {
    expect(getFailureOutcome({ attempts }, { code: 'timeout' }, now)).toEqual({
      status,
      attempts: attempts + 1,
      failureReason: 'timeout',
      nextAttemptAt,
    });
  });

  test('a rate limit does not use the last attempt', () => {
    const failure = { code: 'rate_limited', retryAfterMs: 120_000 };
    expect(getFailureOutcome({ attempts: 2 }, failure, now)).toMatchObject({
      status: 'pending',
      attempts: 2,
      nextAttemptAt: '2026-06-10T12:02:00.000Z',
    });
  });
});

describe('getScanPhase', () => {
  const nextAttemptAt = now.toISOString();

  test.each([
    ['done', { status: 'done' }, { isOnline: false, canAnalyze: false }],
    ['failed', { status: 'failed' }, { isOnline: false }],
    ['analyzing', { status: 'analyzing' }, {}],
    ['over_allowance', {}, { isOnline: false, canAnalyze: false }],
    ['offline', { nextAttemptAt }, { isOnline: false }],
    ['rate_limited', { nextAttemptAt, failureReason: 'rate_limited' }, {}],
    ['retrying', { nextAttemptAt, failureReason: 'timeout' }, {}],
    ['queued', {}, {}],
  ])('is %s for %j with %j', (expected, scan, conditions) => {
    expect(
      getScanPhase(
        { status: 'pending', ...scan },
        { isOnline: true, canAnalyze: true, ...conditions },
      ),
    ).toBe(expected);
  });
});
