import { DANGER, INDIRECT, SELF_HARM, SUICIDE } from './crisis/english';
import { IDIOMS } from './crisis/idioms';
import { OTHER_LANGUAGES, UNSPACED_LANGUAGES } from './crisis/languages';
import { fold, normalise, squeeze } from './crisis/normalise';

/**
 * Phrases are regular expressions over normalised text, in ordinary spelling and whole words.
 * A space may also cross punctuation, ` ~ ` skips up to four words, `*` is the rest of a word
 * and `#` is the end of a clause.
 * Nothing in them repeats beyond one word, which keeps matching linear.
 */
function anyOf(phrases: readonly string[], flags?: string): RegExp {
  const source = squeeze(fold(phrases.join('|')))
    .replace(/#/g, '(?= [.]| (and|but|so|because|now|anymore|tonight|today|soon|i|im|lol) )')
    .replace(/ ~ | /g, (gap) => (gap === ' ' ? '(?: [.])? ' : '(?: [^ ]+){0,4} '))
    .replace(/\((?!\?)/g, '(?:')
    .replace(/\*/g, '[^ ]*');
  return new RegExp(` (?:${source})(?= )`, flags);
}

const idiom = anyOf(IDIOMS, 'g');
const crisis = anyOf([...SUICIDE, ...INDIRECT, ...SELF_HARM, ...DANGER, ...OTHER_LANGUAGES]);
const unspacedCrisis = new RegExp(fold(UNSPACED_LANGUAGES.join('|')));

/**
 * Whether a companion message gets the fixed safety message instead of a model reply.
 * Doubt counts as yes: so do denials, the past, and worry about someone else.
 */
export function mentionsCrisis(text: string): boolean {
  // Only the idiom's own words are set aside, so it cannot hide the rest of the message.
  const literal = normalise(text).replace(idiom, ' _');
  return crisis.test(literal) || unspacedCrisis.test(literal.replace(/ /g, ''));
}
