import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(duration);
dayjs.extend(relativeTime);

/** "3:07", or "1:02:07" from an hour on. */
export function formatTime(ms: number): string {
  const time = dayjs.duration(Math.max(0, ms));
  const hours = Math.floor(time.asHours());
  return hours > 0 ? `${hours}:${time.format('mm:ss')}` : time.format('m:ss');
}

/** "5 minutes ago". */
export function formatAgo(moment: number | string): string {
  return dayjs(moment).fromNow();
}
