import { expect, it } from 'vitest';
import { groupPeople, personKey, suggestPeople } from './people';

const group = (uses) => groupPeople(new Map(Object.entries(uses)));

it.each([
  ['Mum', 'mum '],
  ['Aunt  Jo', ' aunt\u00a0jo'],
  ['José', 'JOSE\u0301'],
  ['O’Neill', "o'neill"],
  ['Νίκος', 'ΝΊΚΟΣ'],
])('takes %j and %j for one person', (a, b) => expect(personKey(a)).toBe(personKey(b)));

it('keeps names apart that differ in their accents', () => {
  expect(personKey('Hà')).not.toBe(personKey('Hạ'));
});

it('puts the most thanked first, under the spelling used most', () => {
  expect(group({ Dad: 4, 'mum ': 1, Mum: 3, MUM: 1 })).toEqual([
    { key: 'mum', name: 'Mum', count: 5 },
    { key: 'dad', name: 'Dad', count: 4 },
  ]);
});

it('suggests names without regard to accents, until a known one is typed', () => {
  const people = group({ 'Aunt Jo': 3, José: 2, Dad: 1 });
  const names = (typed) => suggestPeople(people, typed).map(({ name }) => name);
  expect(names('')).toEqual(['Aunt Jo', 'José', 'Dad']);
  expect(names('jo')).toEqual(['José', 'Aunt Jo']);
  expect(names('jose')).toEqual(['José']);
  expect(names('dad ')).toEqual([]);
});
