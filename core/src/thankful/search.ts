import type { ThankYou } from '../journal/schemas';
import { isBlank } from '../text';
import { fold } from './fold';
import { personKey } from './people';

/** `needle` is folded and `person` is a person's key. An empty one lets everything through. */
export type ThankYouFilter = { needle: string; person: string };

export function writtenThankYous(thankYous: readonly ThankYou[]): ThankYou[] {
  return thankYous.filter(({ text }) => !isBlank(text));
}

/** A folded needle holds no line break, so it never matches across two fields. */
export function searchText({ text, to }: ThankYou): string {
  return `${fold(text)}\n${fold(to)}`;
}

export function passesFilter(thankYou: ThankYou, { needle, person }: ThankYouFilter): boolean {
  return (
    (person === '' || personKey(thankYou.to) === person) &&
    (needle === '' || searchText(thankYou).includes(needle))
  );
}
