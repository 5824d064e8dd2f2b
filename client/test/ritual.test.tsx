import { act, fireEvent, screen } from '@testing-library/react-native';
import { requestPermissionsAsync } from 'expo-notifications';
import { BackHandler, Platform } from 'react-native';
import {
  completeMorning,
  fillRitual,
  findButton,
  findField,
  launch,
  openTab,
  press,
  relaunch,
  settle,
  storedRecords,
  type,
} from './support/app';

test('a morning and a close-out, from onboarding to History', async () => {
  await launch({ onboarded: false });
  for (let card = 0; card < 3; card += 1) await press('Next');
  await press('Set reminders');
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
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

test('onboarding asks for notifications only when reminders are wanted, and shows once', async () => {
  await launch({ onboarded: false });
  await press('Skip');
  await relaunch();
  expect(await findButton(/^Morning Ritual/)).toBeOnTheScreen();
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  expect(await storedRecords()).toEqual([]);
});

test('text past a limit is counted in code points, kept, and holds Finish', async () => {
  await launch();
  await press(/^Morning Ritual/);
  await fillRitual({ 'Acting as': '🌅'.repeat(202) });
  expect(screen.getByText('2 characters over the limit of 200')).toBeOnTheScreen();

  await type('Acting as', 'x'.repeat(10_001));
  expect(screen.getByText(/was not added/)).toBeOnTheScreen();
  expect(await findField('Acting as')).toHaveDisplayValue('🌅'.repeat(202));

  await type('Acting as', '🌅'.repeat(200));
  for (const name of ['Next', 'Next', 'Finish']) await press(name);
  expect(await findButton(/^Morning Ritual, Done/)).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('Android’s Back button steps back, then leaves, and never loses writing', async () => {
    const handlers = [];
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
      handlers.unshift(handler);
      return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
    });
    async function pressBack() {
      act(() => void handlers.some((handler) => handler()));
      await settle();
    }
    await launch();
    await press(/^Morning Ritual/);
    await press('Next');
    await type('Acting as', 'a calm parent');
    await pressBack();
    expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
    await pressBack();
    await press(/^Morning Ritual, In progress/);
    await press('Next');
    expect(await findField('Acting as')).toHaveDisplayValue('a calm parent');

    await press('Back');
    await fillRitual();
    await press(/^Morning Ritual, Done/);
    await type('Thank-you 1', 'an edit');
    await pressBack();
    await press('Keep editing');
    expect(await findField('Thank-you 1')).toHaveDisplayValue('an edit');
  });
}
