import { max, range, rollups, sort, sum, tickStep } from 'd3-array';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfMinute } from 'date-fns/startOfMinute';

import type { ExperimentRun } from '../../experiments/experimentRun';
import { formatPointDifference } from '../../format/formatNumber';
import { createRatio } from '../../probability/ratio';
import type { ChartAxes, ChartTick } from '../../ui/charts/lineChartLayout';
import { formatShortDate, formatTimeOfDay } from './formatDate';
import { groupRunsByDay, type RunDay } from './groupRunsByDay';

const MAX_SINGLE_DAY_RUN_COUNT = 200;
const Y_INTERVAL_COUNT = 3;
const ERROR_DENOMINATOR = 1e12;

interface TrendPoint {
  x: number;
  /** The mean absError in percentage points. */
  y: number;
  /** "on 9 Mar" or "at 14:05" */
  timeText: string;
  /** "3.33 points" */
  errorText: string;
}

interface TimeSeries extends Pick<ChartAxes, 'xDomain' | 'xTicks'> {
  /** What a point stands for. */
  subject: string;
  points: TrendPoint[];
}

export type ErrorTrend = TimeSeries & ChartAxes;

/** One point a day, or one a run while all runs are on one day. null if no run has an estimate. */
export function calculateErrorTrend(
  runs: readonly ExperimentRun[],
  currentTime: Date,
): ErrorTrend | null {
  const days = groupRunsByDay(runs.filter(run => run.absError !== null)).reverse();
  if (days.length === 0) {
    return null;
  }
  const series =
    days.length === 1
      ? createRunSeries(days[0], currentTime)
      : createDailySeries(days, currentTime);
  return { ...series, yTicks: createErrorTicks(series.points) };
}

/** x counts calendar days, so a day of 23 or 25 hours is as wide as any other. */
function createDailySeries(days: readonly RunDay[], currentTime: Date): TimeSeries {
  const firstDate = days[0].date;
  const points = days.map(({ date, runs }) => ({
    x: differenceInCalendarDays(date, firstDate),
    timeText: `on ${formatShortDate(date, currentTime)}`,
    ...calculateMeanError(runs),
  }));
  const timeAxis = createTimeAxis(points, x => formatShortDate(addDays(firstDate, x), currentTime));
  return { subject: 'Daily average', points, ...timeAxis };
}

/** x counts minutes. */
function createRunSeries({ date, runs }: RunDay, currentTime: Date): TimeSeries {
  const latestRuns = runs.slice(0, MAX_SINGLE_DAY_RUN_COUNT);
  const errorsByTime = sort(
    rollups(latestRuns, calculateMeanError, run => Date.parse(run.createdAt)),
    ([time]) => time,
  );
  const startTime = startOfMinute(errorsByTime[0][0]).getTime();
  const points = errorsByTime.map(([time, error]) => ({
    x: (time - startTime) / millisecondsInMinute,
    timeText: `at ${formatTimeOfDay(time)}`,
    ...error,
  }));
  const timeAxis = createTimeAxis(points, x => formatTimeOfDay(addMinutes(startTime, x)));
  const selectionText =
    latestRuns.length < runs.length ? `Your last ${latestRuns.length} runs` : 'Each run';
  return {
    subject: `${selectionText} on ${formatShortDate(date, currentTime)}`,
    points,
    ...timeAxis,
  };
}

function calculateMeanError(runs: readonly ExperimentRun[]): Pick<TrendPoint, 'y' | 'errorText'> {
  const meanError = sum(runs, run => run.absError) / runs.length;
  // Rounding to 12 places removes the float error that would misround an exact half.
  const numerator = Math.max(Math.round(meanError * ERROR_DENOMINATOR), meanError > 0 ? 1 : 0);
  return {
    y: (100 * numerator) / ERROR_DENOMINATOR,
    errorText: formatPointDifference(createRatio(numerator, ERROR_DENOMINATOR), createRatio(0, 1)),
  };
}

/** Ticks at the start, the middle and the end, on whole values of x. A lone point is centred. */
function createTimeAxis(
  points: readonly TrendPoint[],
  formatTick: (x: number) => string,
): Pick<ChartAxes, 'xDomain' | 'xTicks'> {
  const lastX = points[points.length - 1].x;
  if (points.length === 1) {
    return { xDomain: [lastX - 1, lastX + 1], xTicks: [{ value: lastX, label: formatTick(0) }] };
  }
  const endX = Math.ceil(lastX);
  const tickValues = [...new Set([0, Math.floor(endX / 2), endX])];
  return {
    xDomain: [0, endX],
    xTicks: tickValues.map(value => ({ value, label: formatTick(value) })),
  };
}

function createErrorTicks(points: readonly TrendPoint[]): ChartTick[] {
  const maxError = Math.max(max(points, point => point.y) ?? 0, 1);
  const step = Math.max(tickStep(0, maxError, Y_INTERVAL_COUNT), 1);
  return range(0, maxError + step, step).map(value => ({ value, label: String(value) }));
}
