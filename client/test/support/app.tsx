import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '@/App';
import { clock } from '@/device/clock';
import { supersede } from '@/features/drafts/autosave';
import { journal } from '@/storage/journal';
import { selectRecords } from '@/storage/records';
import { RITUAL_STEPS } from '../../../testing/morningText';
import { seed } from '../../../testing/sqlite';
import { disk, insertBlankDisk, removeDisk } from './expoSqlite';

export const TODAY = '2027-01-06';

configure({ asyncUtilTimeout: 30_000 });

const appStateListeners = new Set();

/** Sets the app's clock, which then stands still. */
export function setClock(at, timeZone = 'Europe/Berlin') {
  Object.assign(clock, { now: () => Date.parse(at), timeZone: () => timeZone });
}

/** Lets queued storage work and the renders that follow it finish. */
export async function settle() {
  for (let turn = 0; turn < 3; turn += 1)
    await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
}

export async function setAppState(state) {
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await settle();
}

beforeEach(async () => {
  insertBlankDisk();
  await AsyncStorage.clear();
  jest.clearAllMocks();
  setClock(`${TODAY}T07:30:00+01:00`);
  AppState.addEventListener = (_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
});

async function quit() {
  await cleanupAsync();
  await settle();
  await journal.close();
}

afterEach(async () => {
  disk.before = null;
  await quit();
  // A draft that is still unsaved would be retried for ever, and Jest would never exit.
  await supersede('', async () => {});
  removeDisk();
});

export const findButton = (name) => screen.findByRole('button', { name });
export const findField = (name) => screen.findByLabelText(name);
export const storedRecords = () =>
  journal.run((session) => selectRecords(session, '1 ORDER BY kind, key'));

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export async function type(name, text) {
  fireEvent.changeText(await findField(name), text);
  await settle();
}

export const openTab = (name) => press(name, 'tab');

/** Starts the whole app on a real SQLite, by default past onboarding. */
export async function launch({ records = [], onboarded = true } = {}) {
  if (records.length > 0) await seed(journal, records);
  if (onboarded)
    await AsyncStorage.mergeItem('persist:flags', JSON.stringify({ onboarded: 'true' }));
  render(<App />);
  await settle();
}

export async function relaunch() {
  await quit();
  await launch({ onboarded: false });
}

export async function fillRitual(texts = {}) {
  for (const [step, fields] of RITUAL_STEPS.entries()) {
    for (const [name, text] of Object.entries(fields)) await type(name, texts[name] ?? text);
    await press(step === 3 ? 'Finish' : 'Next');
  }
}

export async function completeMorning(texts = {}) {
  await press(/^Morning Ritual.*Begin/);
  await fillRitual(texts);
}
