import type { DateLabel } from '@morning/core/dates';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const DATE_STYLES = {
  weekday: 'EEEE',
  weekdayInitial: 'EEEEE',
  dayMonth: 'd MMMM',
  weekdayDayMonth: 'EEEE d MMMM',
  dayMonthYear: 'd MMMM yyyy',
  short: 'EEE d MMM yyyy',
  full: 'EEEE d MMMM yyyy',
  monthYear: 'MMMM yyyy',
};

export function formatDate(date: DateLabel, style: keyof typeof DATE_STYLES): string {
  return format(parseISO(date), DATE_STYLES[style]);
}

export function formatMinutesSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
