import { expect, test } from 'vitest';
import { simulate } from './simulation';
import { simulationWithout } from './withoutRule';

test('three devices on a bad network agree, lose nothing and bring nothing back', async () => {
  expect(await simulate(1, 200)).toEqual({});
});

const MERGE = 'core/src/records/merge.ts';

const RULES = [
  {
    rule: 'a cursor that stands for what was pulled',
    file: 'server/src/services/sync/sync.ts',
    code: 'rows.at(-1)?.seq ?? after',
    replacement: 'to',
    fault: 'divergence',
  },
  {
    rule: 'a full exchange after the server is restored',
    file: 'client/src/features/sync/exchange.ts',
    code: 'if (answer.reset)',
    replacement: 'if (false)',
    fault: 'divergence',
  },
  {
    rule: 'keeping the mark on a record edited in flight',
    file: 'client/src/storage/outbox.ts',
    code: 'idsAsJson(unchanged)',
    replacement: 'idsAsJson(sent)',
    fault: 'lost text',
  },
  {
    rule: 'remembering every revision that was sent',
    file: 'client/src/storage/outbox.ts',
    code: 'private_rev = NULL',
    replacement: 'private_rev = private_rev',
    fault: 'deleted text back',
  },
  {
    rule: 'keeping the loser',
    file: MERGE,
    code: '.sort(winnerFirst)',
    replacement: '.sort(winnerFirst).slice(0, 1)',
    fault: 'lost text',
  },
  {
    rule: 'replacing only what the editor loaded',
    file: 'client/src/storage/records.ts',
    code: "save.over === 'all' ? revsOf(held) : save.over",
    replacement: 'revsOf(held)',
    fault: 'lost text',
  },
  {
    rule: 'a cumulative set of replaced revisions',
    file: 'client/src/storage/records.ts',
    code: 'replaced !== stored?.privateRev',
    replacement: 'over.includes(replaced)',
    fault: 'deleted text back',
  },
  {
    rule: 'writing outranking a tombstone that never saw it',
    file: MERGE,
    code: 'Number(a.body === null) - Number(b.body === null)',
    replacement: '0',
    fault: 'lost text',
  },
  {
    rule: 'a finished morning ahead of a draft',
    file: 'core/src/journal/day.ts',
    code: 'finished ?? draft',
    replacement: 'draft ?? finished',
    fault: 'hidden finished entry',
  },
  {
    rule: 'dating a save after what is stored',
    file: MERGE,
    code: 'version.updatedAt + 1',
    replacement: '0',
    fault: 'edit undone',
  },
  {
    rule: 'a tie going to the greater revision',
    file: MERGE,
    code: '(a.rev < b.rev ? 1 : -1)',
    replacement: '-1',
    fault: 'divergence',
  },
];

for (const { rule, fault, ...change } of RULES) {
  test(`without ${rule}, the simulation finds: ${fault}`, async () => {
    const { playHistory } = await simulationWithout(change);
    const found = new Set();
    for (let seed = 1; seed <= 500 && !found.has(fault); seed += 1)
      (await playHistory(seed)).forEach((kind) => found.add(kind));
    expect([...found]).toContain(fault);
  });
}
