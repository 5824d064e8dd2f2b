import { screen } from '@testing-library/react-native';
import { hide } from 'expo-splash-screen';
import { makeJournal } from '../../testing/makeJournal';
import { launch, openTab, TODAY } from './support/app';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const LATE = {
  chart: /chart-kit|jstat|suncalc|\/patterns\//,
  chat: /\/(companion|credits|billing|chat|crisis)[/.]/,
  signIn:
    /expo-(auth-session|web-browser|secure-store)|\/signIn\.|\/SignIn|\/api\/|\/features\/sync\//,
};

const evaluated = (pattern) =>
  Object.keys(require.cache).filter(
    (path) => pattern.test(path) && !/\/test\/|\/redux|\/core\/src\/sky/.test(path),
  );

test('no chart, chat or sign-in code is evaluated before Today shows', async () => {
  const records = makeJournal({ days: 30, end: TODAY, pattern: 'moon', strength: 0.98 });
  // The journal's generator has loaded the sky already, which is none of the app's doing.
  const before = new Set(Object.keys(require.cache).filter((path) => path.includes('suncalc')));
  const late = () =>
    Object.values(LATE).map((pattern) => evaluated(pattern).filter((path) => !before.has(path)));
  let atLaunch;
  // The splash is hidden by the commit that first draws Today.
  hide.mockImplementation(() => (atLaunch ??= { late: late(), today: evaluated(/TodayScreen/) }));

  await launch({ records });
  await screen.findByText('Morning Ritual');
  expect(atLaunch).toEqual({ late: [[], [], []], today: [expect.any(String)] });

  await openTab('Patterns');
  await screen.findByRole('img', { name: /^Chart of energy/ });
  await openTab('Companion');
  expect(late().map((paths) => paths.length > 0)).toEqual([true, true, true]);
});
