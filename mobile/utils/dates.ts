import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';
import { t } from '@/i18n';

// Each takes an ISO time, or a plain day, and shows it in the device's time zone.

export const formatDate = (time: string): string => format(parseISO(time), 'd MMM yyyy');
export const formatMonth = (time: string): string => format(parseISO(time), 'MMM yyyy');
export const formatTime = (time: string): string => format(parseISO(time), 'HH:mm');
export const formatDateAndTime = (time: string): string => format(parseISO(time), 'd MMM yyyy, HH:mm');

export function formatDay(time: string): string {
  const date = parseISO(time);
  if (isToday(date)) return t('common.today');
  if (isYesterday(date)) return t('common.yesterday');
  return format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy');
}

/** The time for today, else the day. */
export const formatStamp = (time: string): string => (isToday(parseISO(time)) ? formatTime(time) : formatDay(time));

export function formatAgo(time: string): string {
  const date = parseISO(time);
  if (differenceInMinutes(Date.now(), date) < 1) return t('common.justNow');
  return t('common.ago', { span: formatDistanceToNowStrict(date, { roundingMethod: 'floor' }) });
}
