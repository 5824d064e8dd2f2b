import { screen } from '@testing-library/react-native';
import { startCrashReports } from '@/device/crashReports';
import { scrubEvent } from '@/device/crashReportsScrub';
import { RITUAL_STEPS } from '../../testing/morningText';
import {
  completeMorning,
  findField,
  launch,
  press,
  settle,
  storedRecords,
  type,
} from './support/app';

const MARKER = 'quokka7319';

const mockBugsnag = { loads: 0, payloads: [], onRejection: null };
const mockScreen = { fault: null };

// The real library, with its last step replaced: what it would post is kept, and nothing is sent.
jest.mock('@bugsnag/delivery-expo', () => {
  mockBugsnag.loads += 1;
  const json = require('@bugsnag/core/lib/json-payload');
  const keep = (kind, client) => (payload, done) => {
    mockBugsnag.payloads.push(json[kind](payload, client._config.redactedKeys));
    done?.(null);
  };
  return (client) => ({ sendEvent: keep('event', client), sendSession: keep('session', client) });
});
jest.mock('promise/setimmediate/rejection-tracking', () => ({
  enable: ({ onUnhandled }) => (mockBugsnag.onRejection = onUnhandled),
}));
jest.mock('expo-secure-store', () => ({
  getItem: () => 'cdeviceid0000000000000000',
  setItem: () => {},
  getItemAsync: async () => null,
  deleteItemAsync: async () => {},
}));
jest.mock('@/components/ritual/IdentityStep', () => {
  const { IdentityStep } = jest.requireActual('@/components/ritual/IdentityStep');
  return {
    IdentityStep(props) {
      if (mockScreen.fault) throw mockScreen.fault;
      return <IdentityStep {...props} />;
    },
  };
});

const events = () => mockBugsnag.payloads.flatMap((payload) => JSON.parse(payload).events);
const crash = (error) => ErrorUtils.getGlobalHandler()(error, true);

function startWithKey() {
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = '0123456789abcdef0123456789abcdef';
  startCrashReports();
}

beforeAll(() => {
  ErrorUtils.setGlobalHandler(() => {});
  for (const level of ['log', 'warn', 'error']) console[level] = () => {};
});

beforeEach(() => {
  mockBugsnag.payloads = [];
  mockScreen.fault = null;
});

test('Bugsnag is not loaded without a key, and with one it starts once and sends no ping', () => {
  delete process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
  startCrashReports();
  expect(mockBugsnag.loads).toBe(0);

  startWithKey();
  startWithKey();
  expect([mockBugsnag.loads, mockBugsnag.payloads]).toEqual([1, []]);
  crash(new Error('once'));
  expect(events()).toHaveLength(1);
});

test('no report holds journal text, however an error quotes it', async () => {
  startWithKey();
  await launch();
  const fields = RITUAL_STEPS.flatMap(Object.keys);
  await completeMorning(Object.fromEntries(fields.map((name) => [name, `${MARKER} ${name}`])));
  await press(/^Evening Close-out/);
  await type('One honest line', MARKER);
  await press('Energy 3');
  await press('Save');
  const records = await storedRecords();
  const text = JSON.stringify(records);
  expect(text.split(MARKER)).toHaveLength(fields.length + 2);

  const Bugsnag = require('@bugsnag/expo');
  console.log(records);
  console.error(text);
  Bugsnag.leaveBreadcrumb('request', { url: `/sync?text=${MARKER}` });
  Bugsnag.addMetadata('journal', { text });
  Bugsnag.setContext(MARKER);
  const parseFailure = await new Promise(() => JSON.parse(MARKER)).catch((error) => error);
  const faults = [
    new Error(text),
    new Error('outer', { cause: new Error(text, { cause: records }) }),
    parseFailure,
    new Error(`woke\n    at ${MARKER} 7:30\n    at ${MARKER} (${MARKER}/main.jsbundle:7:30)`),
    Object.assign(new Error('renamed'), { name: MARKER }),
    { name: MARKER, message: text },
    records,
    text,
  ];
  for (const fault of faults) {
    crash(fault);
    mockBugsnag.onRejection(1, fault);
  }
  await settle();

  expect(events()).toHaveLength(2 * faults.length);
  expect(mockBugsnag.payloads.join()).not.toMatch(new RegExp(`${MARKER}|cdeviceid`));
  expect(events()[0]).toMatchObject({
    user: { id: '[NOT COLLECTED]' },
    request: { clientIp: '[NOT COLLECTED]' },
  });
});

test('a report keeps the kind of error and its place in the bundle', () => {
  startWithKey();
  const stack = `TypeError: ${MARKER}
    at save (address at index.android.bundle:1:52301)
    at map (native)
    at press (address at /var/containers/Bundle/Application/1F/Journal.app/main.jsbundle:1:77)`;
  crash(Object.assign(new TypeError(MARKER), { stack }));
  expect(events()[0].exceptions).toMatchObject([
    {
      errorClass: 'TypeError',
      message: '',
      stacktrace: [
        { file: 'index.android.bundle', lineNumber: 1, columnNumber: 52301 },
        { file: 'main.jsbundle', lineNumber: 1, columnNumber: 77 },
      ],
    },
  ]);
});

test('a report that cannot be scrubbed is not sent', () => {
  expect(scrubEvent({ errors: null })).toBe(false);
});

test('a screen that crashes is reported, and Restart finds the draft intact', async () => {
  startWithKey();
  await launch();
  await press(/^Morning Ritual.*Begin/);
  await type('Thank-you 2', `${MARKER} half writ`);
  mockScreen.fault = new Error(MARKER);
  await press('Next');
  await screen.findByText('Something went wrong');
  expect(events()).toHaveLength(1);
  expect(mockBugsnag.payloads.join()).not.toContain(MARKER);

  mockScreen.fault = null;
  await press('Restart');
  await press(/^Morning Ritual/);
  await findField('Acting as');
  await press('Back');
  expect(await findField('Thank-you 2')).toHaveDisplayValue(`${MARKER} half writ`);
});
