import { normalizeText } from '../src/safety/termMatching.js';

const normalizeType = (bumpType) => ` ${normalizeText(bumpType)} `.replaceAll('s ', ' ');

/** Whether `bumpType` contains one of the label's "|"-separated names as whole words. */
function matchesType(bumpType, labelledType) {
  return labelledType
    .split('|')
    .some((name) => normalizeType(bumpType).includes(normalizeType(name)));
}

function computeRate(results, isCounted) {
  return { count: results.filter(isCounted).length, total: results.length };
}

function computePercentile(values, percentile) {
  return values.toSorted((a, b) => a - b)[Math.ceil((percentile / 100) * values.length) - 1];
}

/**
 * A failed request or a not-skin result counts as a disagreement on every label of a skin photo:
 * a model must not score better by declining the hard cases.
 */
export function computeMetrics(results) {
  const skinResults = results.filter(({ label }) => !label.notSkin);
  const notSkinResults = results.filter(({ label }) => label.notSkin);
  const latencies = results.map(({ latencyMs }) => latencyMs);

  const computeAgreement = (isLabelled, agrees) =>
    computeRate(
      skinResults.filter(({ label }) => isLabelled(label)),
      ({ analysis, label }) => analysis?.notSkin === false && agrees(analysis, label),
    );
  const computeMean = (name) =>
    results.reduce((sum, result) => sum + result[name], 0) / results.length;

  return {
    photoCount: results.length,
    failures: computeRate(results, ({ error }) => error),
    typeAgreement: computeAgreement(
      (label) => label.bumpType,
      (analysis, label) => matchesType(analysis.bumpType, label.bumpType),
    ),
    severityAgreement: computeAgreement(
      (label) => label.severity,
      (analysis, label) => analysis.severity === label.severity,
    ),
    referralSensitivity: computeAgreement(
      (label) => label.seeProfessional === true,
      (analysis) => analysis.seeProfessional,
    ),
    referralSpecificity: computeAgreement(
      (label) => label.seeProfessional === false,
      (analysis) => !analysis.seeProfessional,
    ),
    skinRejected: computeRate(skinResults, ({ analysis }) => analysis?.notSkin === true),
    notSkinAccepted: computeRate(notSkinResults, ({ analysis }) => analysis?.notSkin === false),
    medianLatencyMs: computePercentile(latencies, 50),
    p95LatencyMs: computePercentile(latencies, 95),
    meanInputTokens: computeMean('inputTokens'),
    meanOutputTokens: computeMean('outputTokens'),
  };
}
