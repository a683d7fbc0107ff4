import { computeMetrics } from './computeMetrics.js';

const METRIC_TITLES = {
  photoCount: 'Photos',
  failures: 'Failed requests',
  typeAgreement: 'Type agreement',
  severityAgreement: 'Severity agreement',
  referralSensitivity: 'Referral sensitivity',
  referralSpecificity: 'Referral specificity',
  skinRejected: 'Skin called not skin',
  notSkinAccepted: 'Not skin called skin',
  medianLatencyMs: 'Median latency (ms)',
  p95LatencyMs: 'p95 latency (ms)',
  meanInputTokens: 'Input tokens per photo',
  meanOutputTokens: 'Output tokens per photo',
};

function formatMetric(metric) {
  if (typeof metric === 'number') return String(Math.round(metric));
  const { count, total } = metric;
  return total === 0 ? 'n/a' : `${((100 * count) / total).toFixed(1)}% (${count}/${total})`;
}

function formatTable(columns) {
  const paddedColumns = columns.map((cells) => {
    const width = Math.max(...cells.map((cell) => cell.length));
    return cells.map((cell) => cell.padEnd(width));
  });
  const formatRow = (rowIndex) => paddedColumns.map((cells) => cells[rowIndex]).join('  ');
  return columns[0].map((cell, rowIndex) => formatRow(rowIndex).trimEnd()).join('\n');
}

function formatColumn(heading, results) {
  const metrics = computeMetrics(results);
  return [heading, ...Object.keys(METRIC_TITLES).map((name) => formatMetric(metrics[name]))];
}

/** Returns a table with one column for all results and one per labelled skin tone. */
export function formatReport(results) {
  const skinTones = [...new Set(results.map(({ label }) => label.skinTone))].filter(Boolean);
  const toneColumns = skinTones.toSorted().map((skinTone) => {
    const toneResults = results.filter(({ label }) => label.skinTone === skinTone);
    return formatColumn(`Tone ${skinTone}`, toneResults);
  });
  return formatTable([
    ['Metric', ...Object.values(METRIC_TITLES)],
    formatColumn('Overall', results),
    ...toneColumns,
  ]);
}
