import { makeJournal } from './makeJournal';

/** A finished morning with these thank-yous. Each is its text, or `[text, to]`. */
export function morningOf(date, thankYous, kind = 'morning') {
  const [record] = makeJournal({ days: 1, end: date, seed: Number(date.replaceAll('-', '')) });
  record.versions[0].body.thankYous.forEach((thankYou, index) => {
    const [text = `number ${index + 1} of ${date}`, to = ''] = [thankYous[index]].flat();
    Object.assign(thankYou, { text, to });
  });
  return { ...record, kind };
}
