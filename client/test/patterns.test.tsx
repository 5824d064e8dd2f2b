import { fireEvent, screen, within } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Circle } from 'react-native-svg';
import { locateLatitude } from '@/device/location';
import { LOCATION_TIMEOUT_MS } from '@/device/location.types';
import { makeJournal } from '../../testing/makeJournal';
import {
  findField,
  launch,
  openTab,
  press,
  settle,
  storedRecords,
  TODAY,
  type,
} from './support/app';
import { disk } from './support/expoSqlite';

jest.mock('expo-location', () => ({
  Accuracy: { Lowest: 1 },
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const position = (latitude) => ({ coords: { latitude, longitude: 151.2093 } });

beforeEach(() => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(position(-33.8688));
});

async function open(tab, options) {
  await launch({ records: makeJournal({ days: 1, end: '2027-01-05', ...options }) });
  await openTab(tab);
}

async function storedLatitudes() {
  return (await storedRecords()).find(({ key }) => key === 'latitudes')?.versions[0].body.value;
}

describe('the tab', () => {
  test('shows only progress below 21 days', async () => {
    await open('Patterns', { days: 20, pattern: 'moon', strength: 1 });
    await screen.findByText('20 of 21');
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 20, max: 21 });
    expect(screen.queryByText('Moon')).toBeNull();
  });

  test('draws a dot for each day of a moon pattern, and says what daylight lacks', async () => {
    await open('Patterns', { days: 30, pattern: 'moon', strength: 0.98 });
    const chart = await screen.findByRole('img', { name: /how much of the moon is lit.*average/ });
    const label = within(chart).getByText('Half', { includeHiddenElements: true });
    fireEvent(label, 'layout', { nativeEvent: { layout: { width: 300 } } });

    const dots = chart.findAllByType(Circle).filter(({ props }) => props.fillOpacity);
    expect(dots).toHaveLength(30);
    expect(screen.getByText(/over 30 days.*higher when the moon is fuller/)).toBeOnTheScreen();
    expect(screen.getByText(/Set a latitude/)).toBeOnTheScreen();
  });

  test('counts every day of a long journal', async () => {
    await open('Patterns', { days: 1001, pattern: 'weather' });
    await screen.findByText(/over 1,001 days.*highest on sunny days/);
    expect(screen.getByRole('img', { name: /Sunny: median 4.*Snow: median 2/ })).toBeOnTheScreen();
  });

  test('never shows a failed read as an empty journal', async () => {
    disk.before = (sql) => {
      if (sql.includes(`'energy', energy`)) throw new Error('disk I/O error');
    };
    await open('Patterns', { days: 5 });
    await screen.findByText(/could not be loaded/);
    disk.before = null;
    await press('Retry');
    expect(await screen.findByText('5 of 21')).toBeOnTheScreen();
  });
});

describe('the latitude', () => {
  test('has a keypad with a minus and a comma', async () => {
    await open('Settings');
    expect(await findField('Latitude')).toHaveProp('keyboardType', 'numbers-and-punctuation');
    await type('Latitude', '-33,9');
    await press('Save latitude');
    expect(await storedLatitudes()).toEqual([{ from: null, latitude: -33.9 }]);
  });

  test('is located coarsely, and changes nothing until the user says from when', async () => {
    await open('Settings', { latitude: 52.5 });
    await press('Use approximate location');
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: 1 });
    expect(await storedLatitudes()).toHaveLength(1);
    await press('From today');
    expect(await storedLatitudes()).toEqual([
      { from: null, latitude: 52.5 },
      { from: TODAY, latitude: -33.9 },
    ]);
  });

  test('is not located without permission', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    await open('Settings');
    await press('Use approximate location');
    await screen.findByText(/Location is not allowed/);
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  test('typed while waiting for a fix is not replaced by it', async () => {
    let arrive;
    Location.getCurrentPositionAsync.mockReturnValue(new Promise((resolve) => (arrive = resolve)));
    await open('Settings');
    await press('Use approximate location');
    await type('Latitude', '10');
    await press('Save latitude');
    arrive(position(40));
    await settle();
    expect(await storedLatitudes()).toEqual([{ from: null, latitude: 10 }]);
  });

  test('stays in the field when it cannot be saved', async () => {
    await open('Settings');
    await type('Latitude', '48,2');
    disk.before = (sql) => {
      if (sql.startsWith('INSERT')) throw new Error('database or disk is full');
    };
    await press('Save latitude');
    await screen.findByText(/could not be saved/);
    expect(await findField('Latitude')).toHaveDisplayValue('48,2');
  });

  test('can be removed', async () => {
    await open('Settings', { latitude: 52.5 });
    await press('Remove latitude');
    await screen.findByText('Remove your latitude?');
    fireEvent.press(screen.getAllByText('Remove').at(-1));
    await settle();
    expect(await storedLatitudes()).toEqual([]);
  });

  test('is given up on when no fix comes', async () => {
    jest.useFakeTimers();
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const found = locateLatitude();
    await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);
    jest.useRealTimers();
    expect(await found).toBe('unavailable');
  });
});
