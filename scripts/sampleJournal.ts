import { addDays } from '../core/src/dates';
import { makeJournal } from '../testing/makeJournal';

const THANK_YOUS = [
  ['soup left on the stove when I got in late', 'Mum'],
  ['frost on the railings, lit by the street lamp'],
  ['the boiler starting on the first try'],
  ['took in my parcel before the rain', 'Next door'],
  ['a seat by the window on the early train'],
  ['finding my other glove in the coat lining'],
  ['an hour on the phone about nothing much', 'My sister'],
  ['the smell of toast from the flat below'],
  ['a robin that stayed while I locked the bike'],
  ['clean sheets, dried outside for once'],
  ['kept the book aside for another week', 'The librarian'],
  ['my knee not hurting on the stairs'],
  ['the baker rounding down when I was short'],
];
const LINES = ['flat until noon', 'said yes too often', 'the walk helped', 'tired, but it is sent'];

/** An invented English journal for the pictures: one missed day, and energy that follows the moon. */
export function sampleJournal(end) {
  const records = makeJournal({ days: 64, end, pattern: 'moon', strength: 0.7, latitude: 52.5 });
  let written = 0;
  for (const { kind, versions } of records) {
    const { body } = versions[0];
    if (kind === 'evening') body.line = LINES[written % LINES.length];
    if (kind !== 'morning') continue;
    for (const thankYou of body.thankYous) {
      const [text, to = ''] = THANK_YOUS[written++ % THANK_YOUS.length];
      Object.assign(thankYou, { text, to });
    }
    body.identity = { actingAs: 'a patient teacher', action: 'let one silence last' };
    body.moveRestore = { move: 'book the dentist', restore: 'lunch outdoors' };
  }
  return records.filter(({ key }) => key !== addDays(end, -2));
}
