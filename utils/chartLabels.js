import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { translate } from '../i18n';
import { MAX_DAYS_WITHOUT_YEAR, formatFullDate, formatTime } from './dateFormat';

const MAX_SPOKEN_POINT_COUNT = 10;

/** Labels ticks with times within one day, with months over a long period, and else with days. */
export function formatChartTicks(ticks, now) {
  const firstDate = ticks[0].takenAt;
  const isOneDay =
    ticks.length > 1 && differenceInCalendarDays(ticks.at(-1).takenAt, firstDate) === 0;
  const needsYear = differenceInCalendarDays(now, firstDate) > MAX_DAYS_WITHOUT_YEAR;
  const formatTick = (date) =>
    isOneDay ? formatTime(date) : format(date, needsYear ? "MMM ''yy" : 'd MMM');
  return ticks
    .map(({ x, takenAt }) => ({ x, label: formatTick(takenAt) }))
    .filter(({ label }, index, labeledTicks) => label !== labeledTicks[index - 1]?.label);
}

/** The chart's text alternative: its first point and its latest ones. */
export function describeChart([first, ...rest]) {
  const values = [first, ...rest.slice(1 - MAX_SPOKEN_POINT_COUNT)]
    .map(
      ({ takenAt, severity }) =>
        `${formatFullDate(takenAt)}: ${translate(`severities.${severity}`)}`,
    )
    .join('. ');
  return translate('bump.chartDescription', { count: rest.length + 1, values });
}
