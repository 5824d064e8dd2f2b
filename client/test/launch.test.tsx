import { screen } from '@testing-library/react-native';
import { hide } from 'expo-splash-screen';
import { makeJournal } from '../../testing/makeJournal';
import { launch, openTab, TODAY } from './support/app';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const LATE = {
  chart: /chart-kit|jstat|\/patterns\//,
  chat: /\/(companion|credits|billing|chat|crisis)(\/|\.ts)/,
  signIn:
    /expo-(auth-session|web-browser)|\/(signIn\.|SignIn|tokenStore)|src\/(api|features\/sync)\//,
};

const evaluated = (pattern) => Object.keys(require.cache).filter((path) => pattern.test(path));
const late = () => Object.values(LATE).map(evaluated);

test('no chart, chat or sign-in code is evaluated before Today shows', async () => {
  const records = makeJournal({ days: 30, end: TODAY, pattern: 'moon', strength: 0.98 });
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
