import { keychain, network, signIn, withServer } from './support/account';
import { findButton, launch, openTab, press, relaunch } from './support/app';

withServer();

test('signing in outlasts a relaunch, and signing out revokes and forgets the token', async () => {
  await launch();
  await signIn('stays');
  await relaunch();
  await openTab('Settings');
  await press('Sign out');
  await findButton('Sign in');
  expect(keychain.size).toBe(0);
  expect(network.requests.map(({ route }) => route)).toContain('DELETE /auth/session');
});
