import { layoutSeverityChart } from '../../domain/severityChart';
import { translate } from '../../i18n';
import { formatChartTicks } from '../../utils/chartLabels';
import { formatFullDate, formatTime } from '../../utils/dateFormat';
import {
  formatWarningSigns,
  getBumpAreaCaption,
  getBumpName,
  joinCaption,
} from '../../utils/labels';
import { COLORS } from '../../utils/theme';
import { markup } from './html';
import { REPORT_STYLES } from './reportStyles';

const CHART = { width: 680, height: 124 };
const PLOT_AREA = { left: 96, right: 650, top: 12, bottom: 88 };
const colors = COLORS.light;

function renderChart(points, now) {
  const { linePath, rows, ticks } = layoutSeverityChart(points, PLOT_AREA);
  return markup`
    <h2>${translate('doctorReport.chartTitle')}</h2>
    <svg viewBox="0 0 ${CHART.width} ${CHART.height}">
      ${rows.map(
        ({ severity, y }) => markup`
          <text x="0" y="${y + 4}">${translate(`severities.${severity}`)}</text>
          <path d="M70 ${y}H${CHART.width}" stroke="${colors.border}" stroke-dasharray="3 4" />`,
      )}
      <path d="${linePath}" fill="none" stroke="${colors.primary}" stroke-width="2" />
      ${rows.map(({ severity, markerPath }) => markup`<path d="${markerPath}" fill="${colors[severity]}" />`)}
      ${formatChartTicks(ticks, now).map(
        ({ x, label }) =>
          markup`<text x="${x}" y="${CHART.height - 8}" text-anchor="middle">${label}</text>`,
      )}
    </svg>`;
}

function renderPhoto({ isLocked, photoBase64 }) {
  if (photoBase64) return markup`<img src="data:image/jpeg;base64,${photoBase64}" alt="" />`;
  return markup`<p class="muted">${translate(isLocked ? 'doctorReport.lockedScan' : 'photo.missing')}</p>`;
}

function renderAnalysis({ bumpType, severity, confidence, summary, healingTimeline }) {
  return markup`
    <p class="eyebrow">${translate('doctorReport.aiResult')}</p>
    <p><b>${joinCaption(bumpType, translate(`severities.${severity}`), translate(`confidences.${confidence}`))}</b></p>
    <p>${summary}</p>
    ${healingTimeline ? markup`<p class="muted">${translate('result.healing')}: ${healingTimeline}</p>` : null}`;
}

function renderWarning(labelKey, text) {
  return text ? markup`<p class="warning"><b>${translate(labelKey)}:</b> ${text}</p>` : null;
}

function renderScan(scan) {
  const { takenAt, isLocked, note, warningSigns, analysis, careWarning } = scan;
  return markup`
    <section class="scan">
      <div class="photo">${renderPhoto(scan)}</div>
      <div class="details">
        <h3>${joinCaption(formatFullDate(takenAt), formatTime(takenAt))}</h3>
        ${renderWarning('doctorReport.reportedSigns', formatWarningSigns(warningSigns))}
        ${note ? markup`<p class="eyebrow">${translate('doctorReport.note')}</p><p class="note">${note}</p>` : null}
        ${analysis && renderAnalysis(analysis)}
        ${!analysis && !isLocked && markup`<p class="muted">${translate('doctorReport.notAnalyzed')}</p>`}
        ${renderWarning('doctorReport.aiWarning', careWarning?.reason)}
      </div>
    </section>`;
}

/**
 * @param {object} report
 * @param {object[]} report.scans Redacted scans with `photoBase64`, oldest first.
 * @param {{takenAt: string, severity: string}[]} report.points Unlocked results, oldest first.
 */
export function buildReportHtml({ bump, scans, points, now }) {
  const omittedCount = bump.scanCount - scans.length;
  const period = [...new Set([bump.firstScanAt, bump.lastScanAt].map(formatFullDate))].join(' – ');
  const summary = joinCaption(
    getBumpAreaCaption(bump),
    translate('counts.scans', { count: bump.scanCount }),
    period,
    bump.archived && translate('bump.markedHealed'),
  );
  return markup`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${translate('doctorReport.title')}</title>
        <style>${REPORT_STYLES}</style>
      </head>
      <body>
        <p class="eyebrow">${joinCaption(translate('doctorReport.title'), formatFullDate(now))}</p>
        <h1>${getBumpName(bump)}</h1>
        <p class="muted">${summary}</p>
        <p class="notice">${translate('doctorReport.disclaimer')}</p>
        ${points.length > 0 && renderChart(points, now)}
        <h2>${translate('bump.timeline')}</h2>
        ${omittedCount > 0 && markup`<p class="muted">${translate('doctorReport.omitted', { count: omittedCount })}</p>`}
        ${scans.map(renderScan)}
      </body>
    </html>`.text;
}
