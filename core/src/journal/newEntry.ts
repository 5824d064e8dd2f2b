import type { Day } from './day';
import { STILLNESS_MINUTES } from './entries';
import type { Morning, Stillness, ThankYou } from './schemas';

type Source = { now: () => number; newId: () => string };

export const UNTIMED_STILLNESS: Stillness = {
  mode: 'silence',
  plannedMin: STILLNESS_MINUTES.initial,
  completedSec: 0,
  skipped: true,
};

/** The id and creation time that a day's records share. */
export function dayIdentity(day: Day, source: Source): Pick<Morning, 'dayId' | 'createdAt'> {
  const earlier = day.morning ?? day.evening;
  return { dayId: earlier?.dayId ?? source.newId(), createdAt: earlier?.createdAt ?? source.now() };
}

export function blankMorning(day: Day, source: Source): Morning {
  const thankYou = (): ThankYou => ({ id: source.newId(), text: '', to: '' });
  return {
    ...dayIdentity(day, source),
    thankYous: [thankYou(), thankYou(), thankYou()],
    identity: { actingAs: '', action: '' },
    stillness: UNTIMED_STILLNESS,
    moveRestore: { move: '', restore: '' },
  };
}
