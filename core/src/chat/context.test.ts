import { expect, it } from 'vitest';
import { makeJournal } from '../../../testing/makeJournal';
import { companionRequestSchema } from '../api/schemas';
import { assembleDays } from '../journal/day';
import { recordSchema } from '../records/schema';
import { buildCheckIns, buildHistory } from './context';
import { replyKey, replyRecord } from './reply';

const idOf = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

function asked(index) {
  const body = { role: 'user', text: `q${index}`, createdAt: index, replyTo: null, safety: false };
  return {
    kind: 'chat',
    key: idOf(index),
    versions: [{ rev: 'r', updatedAt: 1, body }],
    replaces: [],
  };
}

const answered = (index, safety = false) =>
  replyRecord({ messageId: idOf(index), text: `a${index}`, safety, createdAt: 0 });

it('sends 14 days through today, with only the listed fields', () => {
  const days = assembleDays(makeJournal({ days: 30, end: '2027-03-16', missed: 0 }));
  const checkins = buildCheckIns(days.reverse(), '2027-03-15');
  expect([checkins.length, checkins[0].date, checkins[13].date]).toEqual([
    14,
    '2027-03-02',
    '2027-03-15',
  ]);
  const request = { id: idOf(1), message: 'Hello', history: [], checkins };
  // The schema drops any field that it does not list.
  expect(companionRequestSchema.parse(request)).toEqual(request);
});

it('sends nothing of a draft', () => {
  const records = makeJournal({ days: 1, end: '2027-03-15', missed: 0 }).map((record) =>
    record.kind === 'morning' ? { ...record, kind: 'draft' } : record,
  );
  expect(buildCheckIns(assembleDays(records), '2027-03-15')).toMatchObject([
    { thankYous: [], identity: null, moveRestore: null },
  ]);
});

it('sends the last 20 messages, each reply after its question whatever the clocks say', () => {
  const chat = Array.from({ length: 15 }, (_, index) => [asked(index), answered(index)]).flat();
  const history = buildHistory([...chat, asked(15), asked(16), answered(16, true)].reverse());
  expect(history.map(({ text }) => text)).toEqual(
    chat.slice(10).map(({ versions }) => versions[0].body.text),
  );
});

it('makes a valid reply record whose key never changes between releases', () => {
  expect(recordSchema.parse(answered(1))).toEqual(answered(1));
  expect(replyKey(idOf(1))).toBe('6be1821b-abe1-5f80-bfd5-b67db760eaac');
});
