import type { DateLabel } from '@morning/core/dates';
import type { ThankYou } from '@morning/core/journal/schemas';
import { bodyOf } from '@morning/core/records/record';
import { intervalOf, lookBackDates } from '@morning/core/thankful/lookBack';
import type { Interval } from '@morning/core/thankful/lookBack';
import { keepLocal, recallLocal } from '@/features/drafts/draft';
import { readCompleteDates, readDay } from '@/storage/days';
import { dayValueKey } from '@/storage/localValues';
import type { Session } from '@/storage/session';
import { readSettings } from '@/storage/settings';
import { readMutedIds } from '@/storage/thankYous';

export type LookBack = ThankYou & { date: DateLabel; interval: Interval | null; muted: boolean };

/** Only a reference is kept, so deleting the earlier day leaves none of its words behind. */
type Choice = { date: DateLabel; id: string };

async function choose(
  session: Session,
  today: DateLabel,
  muted: Set<string>,
): Promise<Choice | null> {
  for (const date of lookBackDates(await readCompleteDates(session), today, Math.random())) {
    const { morning } = await readDay(session, date);
    const allowed = morning?.thankYous.filter(({ id }) => !muted.has(id)) ?? [];
    const chosen = allowed[Math.floor(Math.random() * allowed.length)];
    if (chosen) return { date, id: chosen.id };
  }
  return null;
}

/** The day's one earlier thank-you. It is chosen once, and nothing ever takes its place. */
export async function readLookBack(session: Session, today: DateLabel): Promise<LookBack | null> {
  if ((await readDay(session, today)).morningStatus !== 'done') return null;
  if (!(await readSettings(session)).lookBack) return null;

  const muted = await readMutedIds(session);
  const key = dayValueKey(today, 'lookBack');
  const kept = await recallLocal<Choice>(session, key);
  const choice = kept ?? (await choose(session, today, muted));
  if (!choice) return null;
  if (!kept) keepLocal(key, choice);

  const { date, id } = choice;
  const { morning } = (await readDay(session, date)).records;
  // Sync may have put another phone's version of that morning in front since it was chosen.
  const thankYou = (bodyOf(morning) ? morning!.versions : [])
    .flatMap(({ body }) => body?.thankYous ?? [])
    .find((other) => other.id === id);
  if (!thankYou) return null;
  return { ...thankYou, date, interval: intervalOf(date, today), muted: muted.has(id) };
}
