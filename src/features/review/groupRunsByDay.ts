import { descending } from 'd3-array';
import { startOfDay } from 'date-fns/startOfDay';

import type { ExperimentRun } from '../../experiments/experimentRun';

export interface RunDay {
  /** The start of the day in the device's current time zone. */
  date: Date;
  runs: ExperimentRun[];
}

/** Days, and the runs within a day, are newest first by createdAt. */
export function groupRunsByDay(runs: readonly ExperimentRun[]): RunDay[] {
  const entries = runs
    .map(run => ({ run, time: Date.parse(run.createdAt) }))
    .sort((first, second) => second.time - first.time || descending(first.run.id, second.run.id));

  const days: RunDay[] = [];
  let dayStartTime = Infinity;
  for (const { run, time } of entries) {
    if (time < dayStartTime) {
      const date = startOfDay(time);
      dayStartTime = date.getTime();
      days.push({ date, runs: [] });
    }
    days[days.length - 1].runs.push(run);
  }
  return days;
}
