import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** "Today", "Yesterday", "Monday 9 March" or, in another year, "9 March 2025". */
export function formatDayHeading(date: Date, currentTime: Date): string {
  switch (differenceInCalendarDays(currentTime, date)) {
    case 0:
      return 'Today';
    case 1:
      return 'Yesterday';
    default:
      return format(date, isSameYear(date, currentTime) ? 'EEEE d MMMM' : 'd MMMM yyyy');
  }
}

/** "9 Mar" or, in another year, "9 Mar 2025". */
export function formatShortDate(date: Date, currentTime: Date): string {
  return format(date, isSameYear(date, currentTime) ? 'd MMM' : 'd MMM yyyy');
}

/** "14:05" */
export function formatTimeOfDay(time: Date | number): string {
  return format(time, 'HH:mm');
}
