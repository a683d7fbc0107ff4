import { isScanLocked, redactScan } from '../../../domain/scanAccess';
import { buildAnalysis } from '../../fixtures/analysis';

const latestAnalyzedScans = [
  { id: 'c', createdAt: '2026-06-07' },
  { id: 'b', createdAt: '2026-06-05' },
  { id: 'a', createdAt: '2026-06-03' },
];
const freeAccess = { isSubscriber: false, latestAnalyzedScans };
const subscriberAccess = { isSubscriber: true, latestAnalyzedScans: [] };

const buildScan = (overrides) => ({
  id: 'old',
  status: 'done',
  createdAt: '2026-06-01',
  photoFileName: 'old.jpg',
  note: 'Itchy',
  warningSigns: [],
  analysis: buildAnalysis(),
  ...overrides,
});

describe('isScanLocked', () => {
  test.each([
    ['one of the three latest results', { id: 'a' }, false],
    ['an older result', {}, true],
    ['an older failed scan', { status: 'failed' }, true],
    ['a failed scan among the results', { status: 'failed', createdAt: '2026-06-04' }, false],
    ['an older pending scan', { status: 'pending' }, false],
    ['an older scan in flight', { status: 'analyzing' }, false],
  ])('for a free user and %s (%j) is %s', (_, overrides, expected) => {
    expect(isScanLocked(buildScan(overrides), freeAccess)).toBe(expected);
  });

  test('nothing is locked with fewer than three results', () => {
    const access = { ...freeAccess, latestAnalyzedScans: latestAnalyzedScans.slice(0, 2) };
    expect(isScanLocked(buildScan({ status: 'failed' }), access)).toBe(false);
  });

  test('nothing is locked for a subscriber', () => {
    expect(isScanLocked(buildScan(), subscriberAccess)).toBe(false);
  });
});

describe('redactScan', () => {
  test('removes the photo, note and analysis of a locked scan', () => {
    expect(redactScan(buildScan(), freeAccess)).toMatchObject({
      isLocked: true,
      photoFileName: null,
      note: '',
      analysis: null,
    });
  });

  test('keeps the care warning of a locked scan', () => {
    const analysis = buildAnalysis({ seeProfessional: true, professionalReason: 'It bleeds.' });
    expect(redactScan(buildScan({ analysis }), freeAccess).careWarning.reason).toBe('It bleeds.');
  });

  test('leaves a free user the type, severity, confidence and summary', () => {
    const { bumpType, severity, confidence, summary } = buildAnalysis();
    expect(redactScan(buildScan({ id: 'a' }), freeAccess).analysis).toEqual({
      bumpType,
      severity,
      confidence,
      summary,
      hasDetails: false,
    });
  });

  test('leaves a subscriber the whole analysis', () => {
    expect(redactScan(buildScan(), subscriberAccess).analysis).toEqual({
      ...buildAnalysis(),
      hasDetails: true,
    });
  });
});
