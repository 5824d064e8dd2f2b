import { addDays } from '@morning/core/dates';
import { assembleDay } from '@morning/core/journal/day';
import type { Day } from '@morning/core/journal/day';
import { firstOpenDate, todayCards } from '@morning/core/journal/schedule';
import type { LocalHour, TodayCard } from '@morning/core/journal/schedule';
import { DAY_KINDS } from '@morning/core/records/record';
import { summariseStreak } from '@morning/core/streak';
import type { StreakSummary } from '@morning/core/streak';
import { useNow } from '@/features/clock/useNow';
import { fromJournal, journalApi } from '@/features/journal/journalApi';
import type { Query } from '@/features/journal/query';
import { readCompleteDates, readDayRecords } from '@/storage/days';
import type { Session } from '@/storage/session';

export type Today = { now: LocalHour; day: Day; cards: TodayCard[]; streak: StreakSummary };

export async function readToday(session: Session, now: LocalHour): Promise<Today> {
  const yesterday = addDays(now.date, -1);
  const records = await readDayRecords(session, yesterday, now.date);
  const day = assembleDay(now.date, records);
  return {
    now,
    day,
    cards: todayCards(now, day, assembleDay(yesterday, records)),
    streak: summariseStreak(await readCompleteDates(session), now.date, firstOpenDate(now)),
  };
}

const { useTodayQuery } = journalApi.injectEndpoints({
  endpoints: (build) => ({
    today: build.query<Today, LocalHour>({
      queryFn: (now) => fromJournal((session) => readToday(session, now)),
      providesTags: DAY_KINDS,
    }),
  }),
});

export function useToday(): Query<Today> {
  return useTodayQuery(useNow());
}
