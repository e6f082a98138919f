import {utcFormat} from 'd3-time-format';
import {format} from 'date-fns/format';
import {isToday} from 'date-fns/isToday';
import {isYesterday} from 'date-fns/isYesterday';
import type {TFunction} from 'i18next';

export function formatTime(timestamp: string): string {
  return format(timestamp, 'HH:mm');
}

export function formatDateTime(timestamp: string): string {
  return format(timestamp, 'd MMM yyyy, HH:mm');
}

/** Returns "Today, 09:12", "Yesterday, 16:40" or "12 Nov 2026". */
export function formatRecentDate(t: TFunction, timestamp: string): string {
  if (isToday(timestamp)) {
    return t('dates.today', {time: formatTime(timestamp)});
  }
  if (isYesterday(timestamp)) {
    return t('dates.yesterday', {time: formatTime(timestamp)});
  }
  return format(timestamp, 'd MMM yyyy');
}

// `localMs` is a light's wall-clock time, so the phone's time zone must not apply.

export function formatLightDate(localMs: number): string {
  return utcFormat('%-d %b')(new Date(localMs));
}

export function formatLightDateTime(localMs: number): string {
  return utcFormat('%-d %b %Y, %H:%M')(new Date(localMs));
}
