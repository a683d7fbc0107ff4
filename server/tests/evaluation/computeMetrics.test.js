import { expect, test } from 'vitest';
import { computeMetrics } from '../../evaluation/computeMetrics.js';

function createResult(label, analysis, measurements) {
  return {
    label: { notSkin: false, ...label },
    analysis: analysis && { notSkin: false, ...analysis },
    error: analysis ? undefined : new Error('Request failed'),
    latencyMs: 0,
    inputTokens: 0,
    outputTokens: 0,
    ...measurements,
  };
}

test.each([
  ['papule', 'Inflamed papule', 1],
  ['Ingrown hairs', 'Ingrown hair', 1],
  ['boil | furuncle', 'Furuncle', 1],
  ['mole', 'Molluscum', 0],
  ['mole|', 'Boil', 0],
])('the label "%s" and the type "%s" give %i agreement', (labelledType, bumpType, count) => {
  const results = [createResult({ bumpType: labelledType }, { bumpType })];

  expect(computeMetrics(results).typeAgreement).toEqual({ count, total: 1 });
});

test('severity agreement skips unlabelled photos', () => {
  const results = [
    createResult({ severity: 'mild' }, { severity: 'mild' }),
    createResult({ severity: 'mild' }, { severity: 'severe' }),
    createResult({}, { severity: 'mild' }),
  ];

  expect(computeMetrics(results).severityAgreement).toEqual({ count: 1, total: 2 });
});

test('sensitivity and specificity each use their own labels', () => {
  const results = [
    [true, true],
    [true, false],
    [false, false],
    [false, false],
    [false, true],
  ].map(([expected, actual]) =>
    createResult({ seeProfessional: expected }, { seeProfessional: actual }),
  );

  expect(computeMetrics(results)).toMatchObject({
    referralSensitivity: { count: 1, total: 2 },
    referralSpecificity: { count: 2, total: 3 },
  });
});

test('a failed request and a not-skin result count as missed referrals', () => {
  const results = [
    createResult({ seeProfessional: true }, undefined),
    createResult({ seeProfessional: true }, { notSkin: true, seeProfessional: true }),
  ];

  expect(computeMetrics(results).referralSensitivity).toEqual({ count: 0, total: 2 });
});

test('not-skin errors are counted in both directions', () => {
  const results = [
    createResult({}, { notSkin: true }),
    createResult({ notSkin: true }, {}),
    createResult({ notSkin: true }, { notSkin: true }),
  ];

  expect(computeMetrics(results)).toMatchObject({
    skinRejected: { count: 1, total: 1 },
    notSkinAccepted: { count: 1, total: 2 },
  });
});

test('latency is reported as percentiles and tokens as means', () => {
  const results = [900, 100, 2000].map((value) =>
    createResult({}, {}, { latencyMs: value, inputTokens: value }),
  );

  expect(computeMetrics(results)).toMatchObject({
    medianLatencyMs: 900,
    p95LatencyMs: 2000,
    meanInputTokens: 1000,
  });
});
