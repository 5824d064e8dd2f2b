import { addDays, daysBetween } from '../dates';
import type { DateLabel } from '../dates';
import type { Day } from './day';
import type { MorningStatus } from './entries';

export const YESTERDAY_CLOSES_HOUR = 3;
export const EVENING_OPENS_HOUR = 17;
export const EDIT_WINDOW_DAYS = 7;

/** The wall clock, to the hour. `dayStartedAt` is the instant of the last local midnight. */
export type LocalHour = { date: DateLabel; hour: number; dayStartedAt: number };

export type TodayCard =
  | { part: 'morning'; date: DateLabel; state: MorningStatus }
  | { part: 'evening'; date: DateLabel; state: 'locked' | 'open' | 'done' };

export function isYesterdayOpen({ hour }: Pick<LocalHour, 'hour'>): boolean {
  return hour < YESTERDAY_CLOSES_HOUR;
}

export function canEdit(date: DateLabel, today: DateLabel): boolean {
  return daysBetween(date, today) <= EDIT_WINDOW_DAYS;
}

function morningCard({ date, morningStatus }: Day): TodayCard {
  return { part: 'morning', date, state: morningStatus };
}

export function isEveningOpen(day: Day, now: LocalHour): boolean {
  return day.morningStatus === 'done' || day.date < now.date || now.hour >= EVENING_OPENS_HOUR;
}

function eveningCard(day: Day, now: LocalHour): TodayCard {
  const open = isEveningOpen(day, now);
  return {
    part: 'evening',
    date: day.date,
    state: day.evening ? 'done' : open ? 'open' : 'locked',
  };
}

/** The cards that Today shows, in order. */
export function todayCards(now: LocalHour, today: Day, yesterday: Day): TodayCard[] {
  const todays = [morningCard(today), eveningCard(today, now)];
  if (!isYesterdayOpen(now)) return todays;

  const yesterdays = [morningCard(yesterday), eveningCard(yesterday, now)].filter(
    ({ part, state }) =>
      state !== 'done' ||
      (yesterday.records[part]?.versions[0]?.updatedAt ?? 0) >= now.dayStartedAt,
  );
  // A new ritual belongs to yesterday until yesterday has one.
  const todayWaits =
    yesterday.morningStatus === 'not_started' && today.morningStatus === 'not_started';
  return todayWaits ? yesterdays : [...yesterdays, ...todays];
}

/** The earliest date that cannot have been missed yet. */
export function firstOpenDate(now: Pick<LocalHour, 'date' | 'hour'>): DateLabel {
  return isYesterdayOpen(now) ? addDays(now.date, -1) : now.date;
}
