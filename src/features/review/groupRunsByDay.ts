import { descending } from 'd3-array';
import { startOfDay } from 'date-fns/startOfDay';

import type { ExperimentRun } from '../../experiments/experimentRun';

export interface RunDay<Run = ExperimentRun> {
  /** The start of the day in the device's current time zone. */
  date: Date;
  runs: Run[];
}

/** Days, and the runs within a day, are newest first by createdAt. */
export function groupRunsByDay<Run extends ExperimentRun>(runs: readonly Run[]): RunDay<Run>[] {
  const entries = runs
    .map(run => ({ run, time: Date.parse(run.createdAt) }))
    .sort((first, second) => second.time - first.time || descending(first.run.id, second.run.id));

  const days: RunDay<Run>[] = [];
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
