import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { morningOf } from '../../testing/thankfulDays';
import {
  completeMorning,
  findButton,
  launch,
  openTab,
  press,
  relaunch,
  TODAY,
  type,
} from './support/app';
import { disk } from './support/expoSqlite';

const EXACT = ' Crème brûlée, 100% <b>{{name}}</b>\n👨‍👩‍👧 ';
const WEEK_AGO = morningOf('2026-12-30', [[EXACT, 'Mum'], EXACT, EXACT]);
const YESTERDAY = morningOf('2027-01-05', [['a lift home', 'mum '], ['jam', 'Zoë'], 'frost']);

const rows = () =>
  screen
    .queryAllByRole('button', { name: /day \d+ \w+ \d{4}$/ })
    .map(({ props }) => props.accessibilityLabel);

async function openThankYous(records) {
  await launch({ records });
  await openTab('History');
  await press('Thank-yous', 'radio');
}

test('the Thank-yous view lists by month, searches, filters and opens a day', async () => {
  await openThankYous([WEEK_AGO, YESTERDAY]);
  expect(await screen.findByText('December 2026')).toBeOnTheScreen();
  expect(screen.getByText('January 2027')).toBeOnTheScreen();
  expect(rows()).toHaveLength(6);

  await type('Search thank-yous', 'BRULEE');
  expect(screen.getAllByTestId('match')[0]).toHaveTextContent('brûlée');
  expect(rows()).toHaveLength(3);
  await type('Search thank-yous', '_');
  expect(await screen.findByText('No thank-you matches.')).toBeOnTheScreen();

  await press('Clear search');
  await press('Filter by person');
  await press(/^mum/i);
  expect(rows()).toHaveLength(2);
  await press(/^a lift home/);
  expect(await screen.findByText('5 January 2027')).toBeOnTheScreen();
});

test('a failed search says so, and Retry finds the thank-yous', async () => {
  await openThankYous([YESTERDAY]);
  disk.before = () => Promise.reject(new Error('unreadable'));
  await type('Search thank-yous', 'frost');
  expect(await screen.findByText(/could not be loaded/)).toBeOnTheScreen();
  expect(rows()).toEqual([]);
  disk.before = null;
  await press('Retry');
  expect(rows()).toEqual(['frost, Tuesday 5 January 2027']);
});

test('the look-back follows the morning, sends the exact text and can be hidden', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await launch({ records: [WEEK_AGO, YESTERDAY] });
  await findButton(/^Morning Ritual/);
  expect(screen.queryByText('A week ago')).toBeNull();
  await completeMorning();
  expect(await screen.findByText('A week ago')).toBeOnTheScreen();

  await press('Send this thanks');
  expect(share.mock.calls).toEqual([[{ message: EXACT }]]);

  await press('Don’t show this one again');
  await press('Undo');
  await press('Don’t show this one again');
  await relaunch();
  await findButton(/^Morning Ritual/);
  expect(screen.queryByText(/Send this thanks|Undo/)).toBeNull();
});

test('Settings turns the look-back off', async () => {
  await launch({ records: [WEEK_AGO, morningOf(TODAY, [])] });
  expect(await screen.findByText('A week ago')).toBeOnTheScreen();
  await openTab('Settings');
  await press('Look back', 'switch');
  await openTab('Today');
  expect(screen.queryByText('A week ago')).toBeNull();
});

test('a day sends any of its thank-yous, and says when that fails', async () => {
  const share = jest.spyOn(Share, 'share').mockRejectedValue(new Error('no sheet'));
  await openThankYous([YESTERDAY]);
  await press(/^jam/);
  await press('Send this thanks, number 2');
  expect(share.mock.calls).toEqual([[{ message: 'jam' }]]);
  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});
