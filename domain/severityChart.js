import { SEVERITIES, getSeverityLevel } from './severity';

const MIN_TICK_SPACING = 72;
const MIN_LARGE_MARKER_SPACING = 12;
const LARGE_MARKER_RADIUS = 5.5;
const SMALL_MARKER_RADIUS = 2.5;

/**
 * Computes the step chart's geometry on a linear time axis.
 *
 * @param {{takenAt: string, severity: string}[]} points At least one, oldest first.
 * @param {{left: number, right: number, top: number, bottom: number}} plotArea
 */
export function layoutSeverityChart(points, { left, right, top, bottom }) {
  const startTime = Date.parse(points[0].takenAt);
  const duration = Date.parse(points.at(-1).takenAt) - startTime;
  const getX = (takenAt) =>
    left + (right - left) * (duration === 0 ? 0.5 : (Date.parse(takenAt) - startTime) / duration);
  const getY = (severity) => bottom - ((bottom - top) * (getSeverityLevel(severity) - 1)) / 2;

  const markers = points.map(({ takenAt, severity }) => ({
    takenAt,
    severity,
    x: Math.round(getX(takenAt)),
    y: getY(severity),
  }));
  const hasLargeMarkers = (right - left) / markers.length >= MIN_LARGE_MARKER_SPACING;
  const markerRadius = hasLargeMarkers ? LARGE_MARKER_RADIUS : SMALL_MARKER_RADIUS;

  return {
    linePath: buildStepPath(markers),
    ticks: selectTicks(markers),
    rows: SEVERITIES.map((severity) => ({
      severity,
      y: getY(severity),
      markerPath: buildMarkerPath(
        markers.filter((marker) => marker.severity === severity),
        markerRadius,
      ),
    })),
  };
}

function buildStepPath([first, ...rest]) {
  return `M${first.x} ${first.y}${rest.map(({ x, y }) => `H${x}V${y}`).join('')}`;
}

/** Draws all circles as one path, so that the number of views does not grow with the scans. */
function buildMarkerPath(markers, radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  const circles = markers.map(
    ({ x, y }) => `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`,
  );
  return [...new Set(circles)].join('');
}

/** Selects the first and last markers, and those between them whose labels do not collide. */
function selectTicks(markers) {
  const last = markers.at(-1);
  const ticks = [markers[0]];
  for (const marker of markers) {
    const distance = Math.min(marker.x - ticks.at(-1).x, last.x - marker.x);
    if (distance >= MIN_TICK_SPACING) ticks.push(marker);
  }
  return last.x > ticks[0].x ? [...ticks, last] : ticks;
}
