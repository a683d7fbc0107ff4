import { describeChart, formatChartTicks } from '../../../utils/chartLabels';
import {
  formatRelativeDate,
  formatRelativeDateTime,
  formatShortDate,
} from '../../../utils/dateFormat';
import { getBumpAreaCaption, getBumpName, getScanTitle } from '../../../utils/labels';

const NOW = new Date(2026, 5, 10, 0, 30);

describe('dates', () => {
  test.each([
    [new Date(2026, 5, 10, 23, 59), 'Today'],
    [new Date(2026, 5, 9, 23, 59), 'Yesterday'],
    [new Date(2026, 5, 11, 0, 0), 'Tomorrow'],
    [new Date(2026, 5, 8, 23, 59), '8 Jun'],
  ])('%s is "%s" by the local calendar', (date, expectedLabel) => {
    expect(formatRelativeDate(date.toISOString(), NOW)).toBe(expectedLabel);
  });

  test.each([
    [300, '14 Aug'],
    [301, '13 Aug 2025'],
  ])('a date %i days ago is "%s"', (dayCount, expectedLabel) => {
    expect(formatShortDate(new Date(2026, 5, 10 - dayCount), NOW)).toBe(expectedLabel);
  });

  test('a time follows the relative date on the 12-hour clock', () => {
    expect(formatRelativeDateTime(NOW, NOW)).toBe('Today, 12:30 am');
  });
});

describe('chart ticks', () => {
  function listTickLabels(...dates) {
    const ticks = dates.map((date, index) => ({ x: index * 100, takenAt: date.toISOString() }));
    return formatChartTicks(ticks, NOW).map(({ label }) => label);
  }

  test('a single tick is a day', () => {
    expect(listTickLabels(new Date(2026, 5, 1, 9))).toEqual(['1 Jun']);
  });

  test('ticks within one day are times', () => {
    const labels = listTickLabels(new Date(2026, 5, 1, 9), new Date(2026, 5, 1, 18, 5));

    expect(labels).toEqual(['9:00 am', '6:05 pm']);
  });

  test('ticks over a long period are months with their year', () => {
    const labels = listTickLabels(new Date(2025, 0, 5), new Date(2026, 5, 1));

    expect(labels).toEqual(["Jan '25", "Jun '26"]);
  });

  test('a label is not repeated', () => {
    const dates = [new Date(2026, 5, 1, 9), new Date(2026, 5, 1, 18), new Date(2026, 5, 2, 9)];

    expect(listTickLabels(...dates)).toEqual(['1 Jun', '2 Jun']);
  });
});

describe("the chart's text alternative", () => {
  const buildDailyPoints = (count) =>
    Array.from({ length: count }, (_, index) => ({
      takenAt: new Date(2026, 4, index + 1).toISOString(),
      severity: 'mild',
    }));

  test('of one result is singular', () => {
    expect(describeChart(buildDailyPoints(1))).toBe(
      'Severity chart with 1 result. 1 May 2026: Mild.',
    );
  });

  test('of many results counts all, and names the first and the latest nine', () => {
    const description = describeChart(buildDailyPoints(30));

    expect(description).toMatch(/^Severity chart with 30 results\./);
    expect(description.match(/\d+(?= May)/g).map(Number)).toEqual([
      1, 22, 23, 24, 25, 26, 27, 28, 29, 30,
    ]);
  });
});

describe('names', () => {
  test('an unnamed bump is named by its body area, which its caption then omits', () => {
    const bump = { label: null, bodyArea: 'neck' };

    expect([getBumpName(bump), getBumpAreaCaption(bump)]).toEqual(['Neck', null]);
  });

  test.each(['%{count}', '$&', 'bodyAreas.face'])('the label %s stays text', (label) => {
    expect(getBumpName({ label, bodyArea: 'neck' })).toBe(label);
  });

  test('the title of a locked scan never names its type', () => {
    expect(getScanTitle({ isLocked: true, analysis: { bumpType: 'Cyst' } })).toBe('Earlier scan');
  });
});
