import { act, fireEvent, screen } from '@testing-library/react-native';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Linking, Platform } from 'react-native';
import { makeJournal } from '../../testing/makeJournal';
import {
  findButton,
  findField,
  launch,
  openTab,
  press,
  relaunch,
  setAppState,
  setClock,
  settle,
  TODAY,
} from './support/app';
import {
  requestPermissionsAsync,
  scheduleNotificationAsync,
  system,
  tapNotification,
} from './support/notifications';

const DENIED = 'Off — allow in system settings';

const setting = (key, value) => ({
  kind: 'setting',
  key,
  versions: [{ rev: key, updatedAt: 1, body: { value } }],
  replaces: [],
});
const BOTH = [setting('morningReminder', '07:00'), setting('eveningReminder', '21:00')];
const [MORNING_DONE] = makeJournal({ days: 1, end: TODAY });

/** Waits for the background work, which starts a moment after the first screen. */
async function started() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 200)));
  await settle();
}

async function launchAllowed(records = BOTH) {
  system.granted = true;
  await launch({ records });
  await started();
}

async function expectSchedule(expected) {
  await started();
  const times = system.scheduled.map(({ identifier, trigger }) => [
    identifier,
    `${trigger.type} ${trigger.hour}:${trigger.minute}`,
  ]);
  expect(times.sort().reverse()).toEqual(Object.entries(expected));
}

/** Turns the platform's own picker, without waiting for anything. */
function pickMorningTime(minute) {
  const time = new Date(2020, 0, 15, 7, minute);
  if (Platform.OS === 'android') {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) => onValueChange({}, time));
    fireEvent.press(screen.getByRole('button', { name: /^Morning reminder time/ }));
  } else {
    fireEvent(screen.getByLabelText('Morning reminder time'), 'valueChange', {}, time);
  }
}

test('onboarding asks once, and sets both suggested times', async () => {
  await launch({ onboarded: false });
  for (let card = 0; card < 3; card += 1) await press('Next');
  await press('Set reminders');
  await expectSchedule({ morning: 'daily 7:0', evening: 'daily 21:0' });
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('Double reminder: quick changes and three relaunches leave one, at the last time', async () => {
  await launchAllowed([BOTH[0]]);
  await openTab('Settings');
  await screen.findByLabelText(/^Morning reminder time/);
  pickMorningTime(15);
  pickMorningTime(30);
  await expectSchedule({ morning: 'daily 7:30' });
  for (let round = 0; round < 3; round += 1) {
    await relaunch();
    await expectSchedule({ morning: 'daily 7:30' });
  }
});

test('Lost reminder: rebuilt at launch, and in local time after the zone changes', async () => {
  await launchAllowed();
  await expectSchedule({ morning: 'daily 7:0', evening: 'daily 21:0' });

  scheduleNotificationAsync.mockClear();
  setClock(`${TODAY}T12:00:00+09:00`, 'Asia/Tokyo');
  await setAppState('active');
  await expectSchedule({ morning: 'daily 7:0', evening: 'daily 21:0' });
  expect(scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});

test('a reminder holds fixed words only', async () => {
  await launchAllowed([BOTH[1], MORNING_DONE]);
  expect(system.scheduled.map(({ content }) => content)).toEqual([
    { title: 'Evening Close-out', body: 'One minute to close the day.' },
  ]);
});

test('a switch asks for permission, cancels, and brings its time back', async () => {
  await launch();
  await openTab('Settings');
  expect(screen.queryByText(DENIED)).toBeNull();
  await press('Morning reminder', 'switch');
  await expectSchedule({ morning: 'daily 7:0' });
  pickMorningTime(45);
  await settle();
  await press('Morning reminder', 'switch');
  await expectSchedule({});
  await press('Morning reminder', 'switch');
  await expectSchedule({ morning: 'daily 7:45' });
});

test('a refusal shows the way to system settings, and is checked again on return', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  system.answer = false;
  await launch();
  await openTab('Settings');
  await press('Evening reminder', 'switch');
  await screen.findByText(DENIED);
  await press('Open system settings');
  expect(openSettings).toHaveBeenCalled();
  await expectSchedule({});

  system.granted = true;
  await setAppState('active');
  await expectSchedule({ evening: 'daily 21:0' });
  expect(screen.queryByText(DENIED)).toBeNull();
});

test('times that came from another phone wait for this one to allow them', async () => {
  await launch({ records: BOTH });
  await openTab('Settings');
  await expectSchedule({});
  await press('Allow notifications');
  await expectSchedule({ morning: 'daily 7:0', evening: 'daily 21:0' });
});

describe('a tap', () => {
  async function tap(kind, date = undefined) {
    act(() => tapNotification(kind, date));
    await started();
  }

  test('opens the ritual from a cold start, and not again at the next launch', async () => {
    tapNotification('morning', 1);
    await launchAllowed();
    await findField('Thank-you 1');
    await press('Close');
    await tap('morning', 1);
    expect(screen.queryByLabelText('Thank-you 1')).toBeNull();

    await tap('morning', 2);
    await findField('Thank-you 1');
    await relaunch();
    await started();
    expect(screen.queryByLabelText('Thank-you 1')).toBeNull();
  });

  test('shows Today while the close-out is locked, and opens it from 17:00', async () => {
    await launchAllowed();
    await openTab('History');
    await tap('evening', 1);
    expect(await findButton(/^Evening Close-out/)).toBeDisabled();

    setClock(`${TODAY}T17:00:00+01:00`);
    await tap('evening', 2);
    await findField('One honest line');
  });

  test('does not reopen a finished morning', async () => {
    await launchAllowed([...BOTH, MORNING_DONE]);
    await tap('morning');
    await findButton(/^Morning Ritual.*Done/);
    expect(screen.queryByLabelText('Thank-you 1')).toBeNull();
  });

  test('after midnight opens yesterday’s close-out', async () => {
    setClock('2027-01-07T00:20:00+01:00');
    await launchAllowed([...BOTH, MORNING_DONE]);
    await tap('evening');
    await findField('One honest line');
    screen.getByText(MORNING_DONE.versions[0].body.moveRestore.move);
  });
});
