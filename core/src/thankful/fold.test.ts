import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { clustersOf, fold } from './fold';
import { excerpt, markMatches } from './marks';

const marked = (pieces) => pieces.filter((piece) => piece.marked).map(({ text }) => text);
const joined = (pieces) => pieces.map(({ text }) => text).join('');
const found = (text, typed) => marked(markMatches(text, fold(typed)));

const AWKWARD = [
  ...'aE \n\tßİıςΣйё한かك%\0\u0301\u0306\u200d\ufeff\u3099\u1161👩',
  '\ud83d',
  '\udc69',
];
const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...AWKWARD), maxLength: 30 }),
);

describe('search', () => {
  it.each([
    ['Crème BRÛLÉE', 'creme brulee', 'Crème BRÛLÉE'],
    ['the cafe\u0301 door', 'CAFÉ', 'cafe\u0301'],
    ['the café door', 'cafe\u0301', 'café'],
    ['die Straße hier', 'STRASSE', 'Straße'],
    ['GROẞ', 'gross', 'GROẞ'],
    ['die Strasse', 'straße', 'Strasse'],
    ['İstanbul', 'istanbul', 'İstanbul'],
    ['ılık su', 'ILIK', 'ılık'],
    ['ο ήλιος μας', 'ΗΛΙΟΣ', 'ήλιος'],
    ['ΚΟΣΜΟΣ', 'κος', 'ΚΟΣ'],
    ['Ёлка', 'елка', 'Ёлка'],
    ['МОЙ дом', 'мои\u0306', 'МОЙ'],
    ['Łódź', 'lodz', 'Łódź'],
    ['smørrebrød', 'smorrebrod', 'smørrebrød'],
    ['Đà Nẵng', 'da nang', 'Đà Nẵng'],
    ['un œuf', 'oeuf', 'œuf'],
    ['شُكْرًا لك', 'شكرا', 'شُكْرًا'],
    ['أمي', 'امي', 'أمي'],
    ['שָׁלוֹם לך', 'שלום', 'שָׁלוֹם'],
    ['Mum’s soup', "mum's", 'Mum’s'],
    ['a "short" call', '“short”', '"short"'],
    ['ﾊﾟﾝ屋', 'パン', 'ﾊﾟﾝ'],
    ['は\u309aん', 'ぱん', 'は\u309aん'],
    ['한국 음식'.normalize('NFD'), '한국', '한국'.normalize('NFD')],
    ['two  \n lines', ' two lines ', 'two  \n lines'],
    ['100% sure', '0%', '0%'],
    ['a_b and axb', 'a_b', 'a_b'],
    ['a.*b (c)', '.*b (', '.*b ('],
    ['before\0after', 'after', 'after'],
    ['us 👨‍👩‍👧 all', '👩', '👨‍👩‍👧'],
    ['I ❤️ it', '❤', '❤️'],
  ])('in %j, %j marks %j', (text, typed, match) => {
    expect(found(text, typed)).toEqual([match]);
    expect(fold(text)).toContain(fold(typed));
  });

  it.each([
    ['がっこう', 'かっこう'],
    ['か\u3099', 'か'],
    ['パン', 'ハン'],
    ['한국', '하'],
    ['한국'.normalize('NFD'), '하'],
    ['दिन', 'दान'],
    ['दिन', 'दन'],
    ['ข้าว', 'ขาว'],
    ['мой', 'мои'],
    ['anything', '%'],
    ['anything', '_'],
  ])('in %j, %j finds nothing', (text, typed) => {
    expect(found(text, typed)).toEqual([]);
    expect(fold(text)).not.toContain(fold(typed));
  });

  it('marks every match', () => {
    expect(found('Tea, then more TEA', 'tea')).toEqual(['Tea', 'TEA']);
  });

  it('marks just what the index finds, and leaves the text whole', () => {
    fc.assert(
      fc.property(anyText, anyText, anyText, (before, typed, after) => {
        const [text, needle] = [before + typed + after, fold(typed)];
        const pieces = markMatches(text, needle);
        expect(joined(pieces)).toBe(text);
        expect(marked(pieces).length > 0).toBe(needle !== '' && fold(text).includes(needle));
      }),
      { numRuns: 2000 },
    );
  });

  it('folds composed and decomposed text alike, into what SQLite can hold', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        expect(fold(text.normalize('NFD'))).toBe(fold(text.normalize('NFC')));
        expect(fold(text)).not.toMatch(/[\0\n\ufeff\ud800-\udfff]/u);
      }),
      { numRuns: 2000 },
    );
  });
});

describe('an excerpt', () => {
  const filler = 'and then another thing '.repeat(10);

  it('is the whole of a short text, or of one with no match', () => {
    expect(joined(excerpt(' a dry bench ', 'dry'))).toBe(' a dry bench ');
    expect(joined(excerpt(filler + filler, 'heron'))).toBe(filler + filler);
  });

  it('brings a deep match near the start, and cuts between words', () => {
    const pieces = excerpt(`${filler}a Heron stood ${filler}`, 'heron');
    expect(marked(pieces)).toEqual(['Heron']);
    expect(joined(pieces)).toMatch(/^…(and|then|another|thing) .{0,40}Heron.* [a-z]+…$/);
  });

  it('never cuts through an emoji in a text with no spaces', () => {
    const shown = joined(excerpt(`${'👨‍👩‍👧'.repeat(200)}x${'🇺🇦'.repeat(200)}`, 'x'));
    expect(new Set(clustersOf(shown))).toEqual(new Set(['…', '👨‍👩‍👧', 'x', '🇺🇦']));
  });
});
