import * as fc from 'fast-check';
import { SEVERITIES } from '../../../domain/severity';
import { layoutSeverityChart } from '../../../domain/severityChart';

const PLOT_AREA = { left: 0, right: 300, top: 0, bottom: 100 };

const buildPoint = (day, severity) => ({
  takenAt: new Date(Date.UTC(2026, 0, day)).toISOString(),
  severity,
});

test('draws steps on a linear time axis, with severe at the top', () => {
  const points = [buildPoint(1, 'mild'), buildPoint(2, 'severe'), buildPoint(11, 'moderate')];
  expect(layoutSeverityChart(points, PLOT_AREA).linePath).toBe('M0 100H30V0H300V50');
});

test('centers a single point', () => {
  const { ticks } = layoutSeverityChart([buildPoint(1, 'mild')], PLOT_AREA);
  expect(ticks).toMatchObject([{ x: 150, y: 100 }]);
});

test('gives points at the same time one tick', () => {
  const points = [buildPoint(1, 'mild'), buildPoint(1, 'severe')];
  expect(layoutSeverityChart(points, PLOT_AREA).ticks).toHaveLength(1);
});

test('draws markers only in the rows of the severities that occur', () => {
  const { rows } = layoutSeverityChart([buildPoint(1, 'mild'), buildPoint(2, 'severe')], PLOT_AREA);
  const markedRows = rows.filter(({ markerPath }) => markerPath !== '');
  expect(markedRows.map(({ severity }) => severity)).toEqual(['mild', 'severe']);
});

test('ticks span the plot and keep room for their labels', () => {
  const daysArbitrary = fc.uniqueArray(fc.integer({ min: 1, max: 900 }), {
    minLength: 2,
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(daysArbitrary, (days) => {
      const sortedDays = [...days].sort((first, second) => first - second);
      const points = sortedDays.map((day) => buildPoint(day, SEVERITIES[day % 3]));
      const positions = layoutSeverityChart(points, PLOT_AREA).ticks.map(({ x }) => x);
      const gaps = positions.slice(1).map((x, index) => x - positions[index]);
      expect([positions[0], positions.at(-1)]).toEqual([0, 300]);
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(72);
    }),
    { seed: 1 },
  );
});
