import type { DateLabel } from '@morning/core/dates';
import type { Day } from '@morning/core/journal/day';
import { firstOpenDate } from '@morning/core/journal/schedule';
import type { LocalHour } from '@morning/core/journal/schedule';
import { DAY_KINDS } from '@morning/core/records/record';
import { computeStreak } from '@morning/core/streak';
import type { Streak } from '@morning/core/streak';
import { files } from '@/device/files';
import { useNow } from '@/features/clock/useNow';
import { supersede } from '@/features/drafts/autosave';
import { fromJournal, journalApi } from '@/features/journal/journalApi';
import type { Query } from '@/features/journal/query';
import { tryWrite } from '@/features/journal/tryWrite';
import { deleteDay, readCompleteDates, readDay } from '@/storage/days';
import { journal } from '@/storage/journal';
import { dayValueKey } from '@/storage/localValues';

type DeleteEffect = { before: Streak; after: Streak };

const { useDayQuery, useDeleteEffectQuery } = journalApi.injectEndpoints({
  endpoints: (build) => ({
    day: build.query<Day, DateLabel>({
      queryFn: (date) => fromJournal((session) => readDay(session, date)),
      providesTags: DAY_KINDS,
    }),
    deleteEffect: build.query<DeleteEffect, { date: DateLabel; now: LocalHour }>({
      queryFn: ({ date, now }) =>
        fromJournal(async (session) => {
          const dates = await readCompleteDates(session);
          const streakOf = (kept: DateLabel[]): Streak =>
            computeStreak(kept, now.date, firstOpenDate(now));
          return {
            before: streakOf(dates),
            after: streakOf(dates.filter((other) => other !== date)),
          };
        }),
      providesTags: ['morning'],
    }),
  }),
});

export function useDay(date: DateLabel): Query<Day> {
  return useDayQuery(date);
}

/** The streak with and without a day. */
export function useDeleteEffect(date: DateLabel): DeleteEffect | undefined {
  return useDeleteEffectQuery({ date, now: useNow() }).data;
}

export function removeDay(date: DateLabel): Promise<boolean> {
  return tryWrite(
    supersede(dayValueKey(date), async () => {
      // An export left in the cache holds this day's text too.
      files.removeCopies();
      await journal.transaction((session) => deleteDay(session, date));
    }),
  );
}
