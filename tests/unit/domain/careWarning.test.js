/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import { getBumpAdvice, getCareWarning } from '../../../domain/careWarning';
import { buildAnalysis } from '../../fixtures/analysis';
import { setTimeZone } from '../../support/timeZones';

describe('getCareWarning', () => {
  test('is not raised without a warning sign or a referral', () => {
    expect(getCareWarning({ warningSigns: [], analysis: buildAnalysis() })).toBeNull();
  });

  test('gives the reason of a referral', () => {
    const analysis = buildAnalysis({ seeProfessional: true, professionalReason: 'It bleeds.' });
    expect(getCareWarning({ warningSigns: [], analysis }).reason).toBe('It bleeds.');
  });

  test('omits the reason when only a warning sign raises it', () => {
    const scan = { warningSigns: ['bleeding'], analysis: buildAnalysis() };
    expect(getCareWarning(scan).reason).toBeNull();
  });

  test.each([
    ['bleeding', false],
    ['growing_fast', false],
    ['changed_mole', false],
    ['not_healed', false],
    ['fever', true],
    ['spreading_redness', true],
  ])('%s raises it without an analysis, with isUrgent %s', (sign, isUrgent) => {
    expect(getCareWarning({ warningSigns: [sign], analysis: null })).toMatchObject({ isUrgent });
  });
});

describe('getBumpAdvice', () => {
  const bump = { archived: false, firstScanAt: '2026-03-01T17:00:00.000Z' };
  const buildPoints = (severities) => severities.map((severity) => ({ severity }));

  test.each([
    [[], null],
    [['severe'], null],
    [['severe', 'mild'], null],
    [['mild', 'severe', 'mild'], null],
    [['mild', 'moderate'], 'worsened'],
    [['severe', 'mild', 'moderate'], 'worsened'],
    [['mild', 'severe', 'moderate'], 'worsened'],
  ])('the course %j gives %s', (severities, expected) => {
    const now = new Date('2026-03-10T12:00Z');
    expect(getBumpAdvice(bump, buildPoints(severities), now)).toBe(expected);
  });

  test.each([
    ['2026-03-29T03:59Z', null],
    ['2026-03-29T04:00Z', 'unhealed'],
  ])('four weeks end at local midnight across daylight saving: %s gives %s', (now, expected) => {
    setTimeZone('America/New_York');
    expect(getBumpAdvice(bump, [], new Date(now))).toBe(expected);
  });

  test('an archived bump gets no advice', () => {
    const points = buildPoints(['mild', 'severe']);
    expect(getBumpAdvice({ ...bump, archived: true }, points, new Date('2027-01-01'))).toBeNull();
  });
});
