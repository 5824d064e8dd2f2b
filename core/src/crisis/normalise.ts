import { FILLERS, LONG_WORDS, SHORT_WORDS, SPACED_OUT_WORDS, SPELLINGS } from './spellings';

const ACCENTS_AND_INVISIBLES = /[\u0300-\u036f\u00ad\u064b-\u0655\u200b-\u200f\u2060\ufeff]/g;
const APOSTROPHES = /['‘’ʼ`´′]/g;
// Latin, Cyrillic, Arabic, Devanagari, Hangul, kana and Han, after decomposition.
const NOT_A_WORD =
  /[^a-z0-9.ßıł\u0400-\u04ff\u0620-\u064a\u0900-\u0963\u1100-\u11ff\u3041-\u30ff\u4e00-\u9fff]+/g;
const LOOKALIKES: Record<string, string> = {
  '0': 'o',
  '1': 'i',
  '3': 'e',
  '4': 'a',
  '5': 's',
  '!': 'i',
  '@': 'a',
  $: 's',
};

/** Lower case, without accents, apostrophes or invisible characters. */
export function fold(text: string): string {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLES, '');
}

/** One of each run of letters, so that "kiiill", "kil" and "kill" are the same word. */
export function squeeze(text: string): string {
  return text.replace(/([a-z\u0400-\u04ff])\1+/g, '$1');
}

const wholeWords = (source: string) => new RegExp(` (?:${squeeze(source)})(?= )`, 'g');

/** The word with two letters swapped or, if it is long, with one wrong, missing or extra. */
function slipsOf(word: string): string {
  return Array.from(word, (letter, at) => {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    const swapped = before + after.slice(0, 1) + letter + after.slice(1);
    if (!LONG_WORDS.includes(word)) return swapped;
    return `${swapped}|${before}(?:[a-z]?|[a-z]${letter}|${letter}[a-z])${after}`;
  }).join('|');
}

const spellings = [
  ...[...LONG_WORDS, ...SHORT_WORDS].map((word) => [word, slipsOf(word)] as const),
  ...Object.entries(SPELLINGS),
].map(([word, variants]) => ({ usual: ` ${squeeze(word)}`, variants: wholeWords(variants) }));
const fillers = wholeWords(FILLERS.join('|'));
const spacedOutWords = new RegExp(SPACED_OUT_WORDS.join('|'), 'g');

// A word that starts with a digit is a quantity ("10kms"), and a closing "!" is punctuation.
const readLookalikes = (text: string) =>
  text.replace(/[a-z0-9!@$]+/g, (word) =>
    /^[\d!]/.test(word) ? word : word.replace(/[01345@$]|!(?=[a-z0-9])/g, (c) => LOOKALIKES[c]!),
  );

const joinSpacedOut = (text: string) =>
  text.replace(/\b[a-z](?:[ ._*/-]{1,3}[a-z]\b){2,}/g, (run) =>
    run.replace(/[^a-z]/g, '').replace(spacedOutWords, ' $& '),
  );

/** Plain words with one space around each, and a lone "." at the end of every clause. */
export function normalise(text: string): string {
  const words = ` ${joinSpacedOut(readLookalikes(fold(text)))} . `
    .replace(/([a-z])\*{1,3}(?=[a-z])/g, '$1')
    // Squeezed, this word would be "nose".
    .replace(/\bnoo+se/g, 'ligature')
    .replace(/[.,;:!?\n–—]/g, ' . ')
    .replace(NOT_A_WORD, ' ');
  return spellings
    .reduce((soFar, { usual, variants }) => soFar.replace(variants, usual), squeeze(words))
    .replace(fillers, '')
    .replace(/( \.)+/g, ' .');
}
