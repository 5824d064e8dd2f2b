import { applySave } from '@morning/core/records/merge';
import { revsOf } from '@morning/core/records/record';
import { act, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@/config/navigationRef';
import { keepLocal } from '@/features/drafts/draft';
import { mergeIncoming } from '@/storage/incoming';
import { journal } from '@/storage/journal';
import { readLocal } from '@/storage/localValues';
import { eveningSaying, morningSaying } from '../../testing/sync/entries';
import {
  completeMorning,
  fillRitual,
  findButton,
  findField,
  launch,
  press,
  relaunch,
  setClock,
  settle,
  storedRecords,
  TODAY,
  type,
} from './support/app';
import { disk, textOnDisk } from './support/expoSqlite';
import { tapNotification } from './support/notifications';

const MARKER = 'quokka-7319';

/** Stalls storage at its next commit, until the returned function is called. */
function stallCommit() {
  let resume;
  const stalled = new Promise((resolve) => (resume = resolve));
  disk.before = (sql) => sql === 'COMMIT' && stalled;
  return async () => {
    resume();
    await settle();
  };
}

const storedTexts = async (textOf) =>
  (await storedRecords()).map(({ kind, versions }) => [
    kind,
    versions.map(({ body }) => body && textOf(body)),
  ]);

/** What a pull brings after another phone saved `body` over all of today's record. */
async function arrives(kind, body) {
  const held = (await storedRecords()).find((record) => record.kind === kind) ?? null;
  const save = {
    kind,
    key: TODAY,
    body,
    rev: body ? 'saved' : 'deleted',
    now: 1,
    over: revsOf(held),
  };
  await act(() =>
    journal.transaction((session) => mergeIncoming(session, [applySave(held, save)], 'server')),
  );
  await settle();
}

async function beginEdit() {
  await launch();
  await completeMorning({ Move: MARKER });
  await press(/^Morning Ritual.*Done/);
  await type('Thank-you 1', 'half an edit');
  await relaunch();
}

describe('while a save is slow', () => {
  test('a second Finish saves nothing twice, and a late word is kept', async () => {
    await launch();
    await press(/^Morning Ritual/);
    const resume = stallCommit();
    await fillRitual();
    await press('Finish');
    await type('Move', 'book the big van');
    await resume();

    await findButton(/^Morning Ritual.*Done/);
    expect(await storedTexts(({ moveRestore }) => moveRestore.move)).toEqual([
      ['draft', [null]],
      ['morning', ['book the big van']],
    ]);
  });

  test('a late word of the close-out is kept', async () => {
    setClock(`${TODAY}T21:00:00+01:00`);
    await launch();
    await press(/^Evening Close-out/);
    await press(/^Energy 4/);
    const resume = stallCommit();
    await press('Save');
    await type('One honest line', 'one more thing');
    await resume();

    await findButton(/^Evening Close-out.*Done/);
    expect(await storedTexts(({ line }) => line)).toEqual([['evening', ['one more thing']]]);
  });
});

test('a draft that cannot be written holds up no other, and is released once it is', async () => {
  await launch();
  await press(/^Morning Ritual/);
  disk.before = (sql) => {
    if (sql.includes('INTO records')) throw new Error('database or disk is full');
  };
  await type('Thank-you 1', 'too much');
  await press('Close');
  keepLocal('other', 'fits');
  await settle();
  expect(await journal.run((session) => readLocal(session, 'other'))).toBe('fits');
  expect(screen.getByText(/not saved yet/)).toBeOnTheScreen();

  disk.before = null;
  await findButton(/^Morning Ritual, In progress/);
  await waitFor(() => expect(screen.queryByText(/not saved yet/)).toBeNull());
});

describe('a morning that another phone', () => {
  test.each([
    ['deleted', null],
    ['deleted and wrote again', morningSaying('a new start')],
  ])('%s leaves no text here, not even in a half-made edit', async (_name, body) => {
    await beginEdit();
    await arrives('morning', body);
    expect(textOnDisk()).not.toContain(MARKER);
  });

  test('only edited keeps the half-made edit here', async () => {
    await beginEdit();
    const [, { versions }] = await storedRecords();
    await arrives('morning', { ...versions[0].body, identity: { actingAs: 'a', action: 'b' } });
    await press(/^Morning Ritual.*Done/);
    expect(await findField('Thank-you 1')).toHaveDisplayValue('half an edit');
  });
});

test('a close-out begun here outlasts one that another phone saved and deleted', async () => {
  setClock(`${TODAY}T21:00:00+01:00`);
  await launch();
  await press(/^Evening Close-out/);
  await type('One honest line', 'my own words');
  await press('Close');
  await arrives('evening', eveningSaying('from elsewhere'));
  await arrives('evening', null);
  await press(/^Evening Close-out/);
  expect(await findField('One honest line')).toHaveDisplayValue('my own words');
});

test('a reminder goes back to its open flow, and never reorders the stack', async () => {
  setClock(`${TODAY}T21:00:00+01:00`);
  await launch();
  await press(/^Morning Ritual/);
  await type('Thank-you 1', 'still here');
  act(() => tapNotification('evening'));
  await type('One honest line', 'this too');
  act(() => tapNotification('morning'));

  expect(await findField('Thank-you 1')).toHaveDisplayValue('still here');
  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'Ritual']);
  await press('Close');
  await press(/^Evening Close-out/);
  expect(await findField('One honest line')).toHaveDisplayValue('this too');
});
