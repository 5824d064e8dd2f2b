import { screen } from '@testing-library/react-native';
import { makeJournal } from '../../testing/makeJournal';
import {
  completeMorning,
  fillRitual,
  findButton,
  launch,
  openTab,
  press,
  setAppState,
  setClock,
  storedRecords,
} from './support/app';

const cards = () =>
  screen
    .getAllByRole('button', { name: /^(Morning Ritual|Evening Close-out)/ })
    .map(({ props }) => props.accessibilityLabel);
const keysOf = async (kind) =>
  (await storedRecords()).filter((record) => record.kind === kind).map(({ key }) => key);

async function resumeAt(time, zone = undefined) {
  setClock(time, zone);
  await setAppState('active');
}

test('Travel: both Tokyo dates stay after flying to Los Angeles', async () => {
  setClock('2027-02-09T07:00:00+09:00', 'Asia/Tokyo');
  await launch();
  await completeMorning();
  await resumeAt('2027-02-10T07:00:00+09:00', 'Asia/Tokyo');
  await completeMorning();

  await resumeAt('2027-02-09T18:00:00-08:00', 'America/Los_Angeles');

  expect(screen.getByText('9 February')).toBeOnTheScreen();
  expect(screen.getByLabelText('Streak: 2 days')).toBeOnTheScreen();
  await openTab('History');
  expect(await findButton(/10 February 2027, Morning done/)).toBeOnTheScreen();
  expect(await findButton(/ 9 February 2027, Morning done/)).toBeOnTheScreen();
});

test('Clock change: five Berlin mornings around the start of summer time are a streak of 5', async () => {
  setClock('2027-03-27T23:30:00+01:00');
  await launch({ records: makeJournal({ days: 2, end: '2027-03-27' }) });
  for (const time of [
    '2027-03-28T03:05:00+02:00',
    '2027-03-29T00:30:00+02:00',
    '2027-03-30T23:55:00+02:00',
  ]) {
    await resumeAt(time);
    await completeMorning();
  }
  expect(await keysOf('morning')).toEqual([26, 27, 28, 29, 30].map((day) => `2027-03-${day}`));
  expect(screen.getByLabelText('Streak: 5 days')).toBeOnTheScreen();
});

test('Open overnight: the next morning starts fresh, with the streak intact', async () => {
  setClock('2027-01-05T23:50:00+01:00');
  await launch({ records: makeJournal({ days: 3, end: '2027-01-05' }) });

  await resumeAt('2027-01-06T07:00:00+01:00');

  expect(screen.getByText('6 January')).toBeOnTheScreen();
  expect(cards()).toEqual([expect.stringMatching(/Not started/), expect.stringMatching(/Locked/)]);
  expect(screen.getByLabelText('Streak: 3 days')).toBeOnTheScreen();
});

test('before 03:00 a new ritual goes to an empty yesterday, and opening it starts nothing', async () => {
  setClock('2027-01-06T01:30:00+01:00');
  await launch({ records: makeJournal({ days: 2, end: '2027-01-04' }) });
  expect(cards()).toEqual([
    expect.stringMatching(/5 January, Not started/),
    expect.stringMatching(/5 January, Open/),
  ]);
  expect(screen.getByLabelText('Streak: 2 days')).toBeOnTheScreen();
  await press(/^Morning Ritual/);
  expect(await keysOf('draft')).toEqual([]);

  await fillRitual();

  expect(await keysOf('morning')).toEqual(['2027-01-03', '2027-01-04', '2027-01-05']);
  expect(cards()).toEqual([
    expect.stringMatching(/5 January, Done/),
    expect.stringMatching(/5 January, Open/),
    expect.stringMatching(/6 January, Not started/),
    expect.stringMatching(/6 January, Locked/),
  ]);
});

test('before 03:00 a yesterday that was finished in good time is out of the way', async () => {
  setClock('2027-01-06T01:30:00+01:00');
  await launch({ records: makeJournal({ days: 1, end: '2027-01-05' }) });
  expect(cards()).toEqual([
    expect.stringMatching(/6 January, Not started/),
    expect.stringMatching(/6 January, Locked/),
  ]);
});

test('a close-out without a morning has no items, and does not count for the streak', async () => {
  setClock('2027-01-06T17:00:00+01:00');
  await launch();
  await press(/^Evening Close-out/);
  expect(screen.queryByRole('radio', { name: 'Yes' })).toBeNull();
  await press('Energy 2');
  await press('Save');
  expect(cards()).toEqual([expect.stringMatching(/Not started/), expect.stringMatching(/Done/)]);
  expect(screen.getByLabelText('Streak: 0 days')).toBeOnTheScreen();
});
