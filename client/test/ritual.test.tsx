import { fireEvent, screen } from '@testing-library/react-native';
import {
  completeMorning,
  findButton,
  launch,
  openTab,
  press,
  storedRecords,
  type,
} from './support/app';

test('a morning and a close-out, from onboarding to History', async () => {
  await launch({ onboarded: false });
  for (let card = 0; card < 3; card += 1) await press('Next');
  await press('Set reminders');
  await completeMorning();
  expect(await screen.findByLabelText('Streak: 1 day')).toBeOnTheScreen();

  await press(/^Evening Close-out/);
  fireEvent(await screen.findByLabelText('Energy'), 'valueChange', 4);
  fireEvent.press(screen.getAllByRole('radio', { name: 'Yes' })[0]);
  await press('Rain', 'radio');
  await type('One honest line', ' tired, glad ');
  await press('Save');

  await openTab('History');
  expect(
    await findButton(/6 January 2027, Morning done, Energy 4, i am grateful for coffee/),
  ).toBeOnTheScreen();
  const evening = (await storedRecords()).find(({ kind }) => kind === 'evening');
  expect(evening.versions[0].body).toMatchObject({
    energy: 4,
    moveDone: true,
    restoreDone: null,
    weather: 'rain',
    line: ' tired, glad ',
  });
});
