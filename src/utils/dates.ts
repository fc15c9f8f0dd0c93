import { differenceInCalendarDays, format } from 'date-fns';

import { i18n } from '@/i18n';

const RELATIVE_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

export function formatTime(instant: Date | string): string {
  return format(instant, 'HH:mm');
}

/** "Yesterday", "Today" or "Tomorrow" in the device's time zone, and undefined for any other day. */
export function formatRelativeDay(day: Date | string, now: Date): string | undefined {
  const relativeDay = RELATIVE_DAYS[differenceInCalendarDays(day, now) + 1];
  return relativeDay && i18n.t(`common.days.${relativeDay}`);
}

/** "Today", or "Sat 9 Jan" for a day that has no such name. */
export function formatDay(day: Date | string, now: Date): string {
  return formatRelativeDay(day, now) ?? format(day, 'EEE d MMM');
}
