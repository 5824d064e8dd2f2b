import { randomUUID } from 'node:crypto';
import { blankMorning } from '../../core/src/journal/newEntry';

/** Every entry here has one telling text, in its first thank-you or its line. */
export const textOf = (body) => body.line ?? body.thankYous[0].text;

export function morningSaying(text) {
  const morning = blankMorning({}, { now: () => 0, newId: randomUUID });
  morning.thankYous.forEach((thankYou, index) => (thankYou.text = index === 0 ? text : 'tea'));
  return {
    ...morning,
    identity: { actingAs: 'a friend', action: 'call' },
    moveRestore: { move: 'post it', restore: 'a walk' },
  };
}

export function eveningSaying(line) {
  const answers = { moveDone: null, restoreDone: null, energy: 3, weather: null, line };
  return { ...answers, dayId: randomUUID(), createdAt: 0, savedAt: 0 };
}
