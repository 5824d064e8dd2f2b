import fc from 'fast-check';
import { STILLNESS_MODES, WEATHER_TAGS } from '../core/src/journal/entries';
import { mergeRecords } from '../core/src/records/merge';

const AWKWARD = [
  ' ',
  '\n',
  '\r',
  '"',
  '\\',
  '\0',
  '\ufeff',
  '\ud800',
  '\u2028',
  '👨‍👩‍👧',
  'ї',
  '{{a}}',
];

const text = fc.string({
  unit: fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary', maxLength: 2 })),
  maxLength: 8,
});
const filled = fc.tuple(text, text).map((ends) => ends.join('x'));
const id = fc.uuid();
const time = fc.integer({ min: 0, max: 4e12 });
const date = fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-02');
const day = { dayId: id, createdAt: time };
const plain = (fields) => fc.record(fields, { noNullPrototype: true });

function morning(words) {
  const thankYou = plain({ id, text: words, to: text });
  return plain({
    ...day,
    thankYous: fc.tuple(thankYou, thankYou, thankYou),
    identity: plain({ actingAs: words, action: words }),
    stillness: fc.option(
      plain({
        mode: fc.constantFrom(...STILLNESS_MODES),
        plannedMin: fc.integer({ min: 1, max: 10 }),
        completedSec: fc.nat(600),
        skipped: fc.boolean(),
      }),
    ),
    moveRestore: plain({ move: words, restore: words }),
  });
}

const evening = plain({
  ...day,
  moveDone: fc.option(fc.boolean()),
  restoreDone: fc.option(fc.boolean()),
  energy: fc.integer({ min: 1, max: 5 }),
  weather: fc.option(fc.constantFrom(...WEATHER_TAGS)),
  line: text,
  savedAt: time,
});

const message = plain({
  role: fc.constantFrom('user', 'assistant'),
  text,
  createdAt: time,
  replyTo: fc.option(id),
  safety: fc.boolean(),
});

const stay = plain({
  from: fc.option(date),
  latitude: fc.integer({ min: -660, max: 660 }).map((tenths) => tenths / 10),
});

/** Revisions are unique, as they are in use. */
const rev = fc.noBias(fc.noShrink(fc.uuid()));

function record(kind, key, body) {
  const version = plain({ rev, updatedAt: time, body: fc.option(body, { freq: 4 }) });
  return plain({
    kind: fc.constant(kind),
    key,
    versions: fc.array(version, { minLength: 1, maxLength: 3 }),
    replaces: fc.array(rev, { maxLength: 2 }),
  }).map((made) => mergeRecords(null, made));
}

const setting = (name, value) => record('setting', fc.constant(name), plain({ value }));

/** A journal with every kind of record, other versions, tombstones and awkward text. */
export const anyJournal = fc.uniqueArray(
  fc.oneof(
    { weight: 3, arbitrary: record('morning', date, morning(filled)) },
    { weight: 3, arbitrary: record('draft', date, morning(text)) },
    { weight: 3, arbitrary: record('evening', date, evening) },
    record('chat', id, message),
    record('muted', id, fc.constant(true)),
    setting('morningReminder', fc.constantFrom('07:00', '23:59', null)),
    setting('latitudes', fc.array(stay, { maxLength: 3 })),
    setting('lookBack', fc.boolean()),
  ),
  { selector: ({ kind, key }) => `${kind}/${key}`, maxLength: 14, size: 'max' },
);
