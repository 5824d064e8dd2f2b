import { expect } from '@playwright/test';
import { button, openTab } from './app';

/** Presses the Sign in button that is on screen, and returns the provider's popup. */
export async function openProvider(page, provider = 'Google') {
  const choice = button(page, `Sign in with ${provider} (test)`);
  await expect(choice.or(button(page, 'Sign in'))).toBeVisible();
  if (!(await choice.isVisible())) await button(page, 'Sign in').click();
  const [popup] = await Promise.all([page.waitForEvent('popup'), choice.click()]);
  return popup;
}

/** Signs in from the screen that is open, through the stand-in's page. */
export async function signInHere(page, identity, provider = 'Google') {
  const popup = await openProvider(page, provider);
  await popup.getByLabel('Test identity').fill(identity);
  await Promise.all([
    page.waitForResponse('**/auth/session'),
    button(popup, 'Continue').click({ noWaitAfter: true }),
  ]);
}

/** Signs in from Settings, and stays there. `server.signIn(identity)` reaches the same account. */
export async function signIn(page, identity, provider = 'Google') {
  await openTab(page, 'Settings');
  await signInHere(page, identity, provider);
  await expect(button(page, 'Sign out')).toBeVisible();
}
