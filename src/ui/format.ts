import dayjs from 'dayjs';
import calendar from 'dayjs/plugin/calendar';
import duration from 'dayjs/plugin/duration';
import { strings } from './strings';

dayjs.extend(duration);
dayjs.extend(calendar);

/** "3:07", or "1:02:07" from an hour on. */
export function formatTime(ms: number): string {
  const time = dayjs.duration(Math.max(0, ms));
  const hours = Math.floor(time.asHours());
  return hours > 0 ? `${hours}:${time.format('mm:ss')}` : time.format('m:ss');
}

/** "Today", "Yesterday", "Monday", then "6 Jan 2027". */
export function formatDay(moment: number): string {
  return dayjs(moment).calendar(null, strings.common.days);
}
