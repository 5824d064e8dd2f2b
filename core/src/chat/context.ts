import { CHECK_IN_DAYS, HISTORY_MESSAGES } from '../api/companion';
import type { CheckIn, HistoryMessage } from '../api/schemas';
import { addDays } from '../dates';
import type { DateLabel } from '../dates';
import type { Day } from '../journal/day';
import { bodyOf } from '../records/record';
import type { JournalRecord } from '../records/record';

export function firstCheckInDate(today: DateLabel): DateLabel {
  return addDays(today, 1 - CHECK_IN_DAYS);
}

/** Each field is named here, so nothing else that a day holds can reach the model. */
function checkInOf({ date, morningStatus, morning, evening }: Day): CheckIn {
  const finished = morningStatus === 'done' ? morning : null;
  return {
    date,
    thankYous: finished?.thankYous.map(({ text }) => text) ?? [],
    identity: finished && {
      actingAs: finished.identity.actingAs,
      action: finished.identity.action,
    },
    moveRestore: finished && {
      move: finished.moveRestore.move,
      restore: finished.moveRestore.restore,
      moveDone: evening?.moveDone ?? null,
      restoreDone: evening?.restoreDone ?? null,
    },
    energy: evening?.energy ?? null,
    line: evening?.line ?? null,
  };
}

/** The finished mornings and close-outs of the 14 days through today, oldest first. */
export function buildCheckIns(days: Day[], today: DateLabel): CheckIn[] {
  const first = firstCheckInDate(today);
  return days
    .filter(({ date }) => date >= first && date <= today)
    .filter((day) => day.morningStatus === 'done' || day.evening)
    .sort((a, b) => (a.date < b.date ? -1 : 1))
    .map(checkInOf);
}

/** The last 20 messages, oldest first, without those that failed or met the safety message. */
export function buildHistory(chat: JournalRecord<'chat'>[]): HistoryMessage[] {
  const replies = new Map(chat.map(bodyOf).map((body) => [body?.replyTo, body]));
  return chat
    .flatMap((record) => {
      const [asked, reply] = [bodyOf(record), replies.get(record.key)];
      return asked && reply && !reply.safety ? [[asked, reply] as const] : [];
    })
    .sort(([a], [b]) => a.createdAt - b.createdAt)
    .flat()
    .slice(-HISTORY_MESSAGES)
    .map(({ role, text }) => ({ role, text }));
}
