import { screen } from '@testing-library/react-native';
import {
  launch,
  press,
  relaunch,
  setAppState,
  setClock,
  storedRecords,
  TODAY,
} from './support/app';
import { awakeTags, chime, haptics } from './support/phone';

const session = async () => (await storedRecords())[0].versions[0].body.stillness;

async function resumeAt(time) {
  setClock(`${TODAY}T${time}+01:00`);
  await setAppState('active');
}

beforeEach(async () => {
  await launch();
  await press(/^Morning Ritual/);
  await press('Next');
  await press('Next');
});

test('the time stays right in the background, and ends with one chime and one tap', async () => {
  await press('Body scan', 'radio');
  expect(awakeTags.size).toBe(0);
  await press('Start');
  expect(awakeTags.size).toBe(1);

  await setAppState('background');
  await resumeAt('07:32:15');
  expect(screen.getByText('0:45')).toBeOnTheScreen();
  expect(chime.play).not.toHaveBeenCalled();

  await resumeAt('07:40:00');
  expect(screen.getByText('The time is up.')).toBeOnTheScreen();
  expect(chime.play).toHaveBeenCalledTimes(1);
  expect(haptics.impactAsync.mock.calls).toEqual([['light']]);
  expect(awakeTags.size).toBe(0);
  expect(await session()).toEqual({
    mode: 'body_scan',
    plannedMin: 3,
    completedSec: 180,
    skipped: false,
  });
});

test('a pause holds the time and lets the screen sleep, and Skip keeps what was sat', async () => {
  await press('Start');
  await resumeAt('07:30:20');
  await press('Pause');
  await resumeAt('07:50:00');
  expect(screen.getByText('2:40')).toBeOnTheScreen();
  expect(awakeTags.size).toBe(0);

  await press('Resume');
  await resumeAt('07:50:10');
  await press('Skip');

  expect(screen.getByText('Step 4 of 4')).toBeOnTheScreen();
  expect(awakeTags.size).toBe(0);
  expect(chime.play).not.toHaveBeenCalled();
  expect(await session()).toMatchObject({ completedSec: 30, skipped: true });
});

test('closing the ritual pauses the timer', async () => {
  await press('Start');
  await resumeAt('07:30:20');
  await press('Close');
  await resumeAt('09:00:00');
  await press(/^Morning Ritual/);
  expect(screen.getByText('2:40')).toBeOnTheScreen();
  expect(awakeTags.size).toBe(0);
});

test('the length runs from 1 to 10 minutes, and is remembered', async () => {
  for (let step = 0; step < 3; step += 1) await press('One minute less');
  expect(screen.getByText('1:00')).toBeOnTheScreen();
  for (let step = 0; step < 10; step += 1) await press('One minute more');
  await relaunch();
  await press(/^Morning Ritual/);
  expect(screen.getByText('10:00')).toBeOnTheScreen();
});
