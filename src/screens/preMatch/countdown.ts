import { differenceInCalendarDays, differenceInMinutes } from 'date-fns';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { i18n } from '@/i18n';

export function formatCountdown(kickoffUtc: string, now: Date): string {
  const totalMinutes = differenceInMinutes(kickoffUtc, now, { roundingMethod: 'ceil' });
  if (totalMinutes <= 0) return i18n.t('preMatch.countdown.due');
  if (totalMinutes >= minutesInDay) {
    return i18n.t('preMatch.countdown.days', { count: differenceInCalendarDays(kickoffUtc, now) });
  }
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  return i18n.t(hours > 0 ? 'preMatch.countdown.hours' : 'preMatch.countdown.minutes', { hours, minutes });
}
