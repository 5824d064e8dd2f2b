import { makeJournal } from '../testing/makeJournal';
import {
  addDevice,
  cloudRecords,
  expectBackedUp,
  expectDays,
  newIdentity,
  openProvider,
  returnToApp,
  signIn,
  signInHere,
  syncNow,
} from './support/account';
import { button, morningCard, openApp, openTab, readStoredRecords } from './support/app';
import { completeMorning } from './support/flows';
import { expect, test } from './support/test';

const FIVE_DAYS = makeJournal({ days: 5, end: '2027-01-05' });

async function deleteAccount(page) {
  await button(page, 'Delete account and cloud data').click();
  await expect(page.getByRole('heading', { name: 'Delete account', exact: true })).toBeVisible();
  await confirmDeletion(page);
}

async function confirmDeletion(page) {
  await button(page, 'Delete account and cloud data').click();
  await expect(page.getByRole('dialog')).toContainText(/Cancel it separately.*trial marker/);
  await button(page, 'Delete account').click();
}

async function backUpFiveDays(page) {
  const identity = newIdentity();
  await openApp(page, { records: FIVE_DAYS });
  await signIn(page, identity);
  await expectBackedUp(page);
  return identity;
}

/** Leaves the page at the question of whose journal this is. */
async function switchAccount(page, identity) {
  await button(page, 'Sign out').click();
  await signInHere(page, identity);
  await expect(button(page, 'Merge into this account')).toBeVisible();
}

function recordCalls(page) {
  const calls = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (request.resourceType() === 'fetch' && !pathname.includes('.')) calls.push(pathname);
  });
  return calls;
}

test('someone who never signs in makes no request to the API', async ({ page }) => {
  const calls = recordCalls(page);
  await openApp(page);
  await completeMorning(page);
  for (const tab of ['Companion', 'Settings']) {
    await openTab(page, tab);
    await page.clock.runFor(30_000);
  }
  await expect(button(page, 'Sign in').last()).toBeVisible();
  expect(calls).toEqual([]);
});

test('cancelling at the provider is no error, and a sign-in outlasts a reload', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await button(await openProvider(page, 'Apple'), 'Cancel').click({ noWaitAfter: true });
  await expect(button(page, 'Sign in with Google (test)')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await signIn(page, newIdentity(), 'Apple');
  await page.reload();
  await openTab(page, 'Settings');
  await expect(page.getByText(/^Apple \(test\), account/)).toBeVisible();
});

test('Acceptance 12: after deleting the account, signing in again finds no history', async ({
  page,
  server,
}) => {
  const identity = await backUpFiveDays(page);
  const other = await addDevice(page);
  await signIn(other, identity);
  await expectDays(other, 5);

  await deleteAccount(page);
  await button(page, 'Wipe this device').click();
  await button(page, 'Skip').click();
  await signIn(page, identity);
  await expectBackedUp(page);
  await expectDays(page, 0);

  // The other phone is signed out, keeps its copy, and cannot bring it back unasked.
  await returnToApp(other);
  await openTab(other, 'Settings');
  await expect(other.getByText(/^You were signed out/)).toBeVisible();
  await signInHere(other, identity);
  await button(other, 'Cancel sign-in').click();
  await expectDays(other, 5);
  expect(await cloudRecords(server, identity)).toEqual([]);
});

test('a sync in flight cannot undo a deletion, and the journal can be kept', async ({
  page,
  server,
}) => {
  const identity = await backUpFiveDays(page);
  const held = new Promise((resolve) => void page.route('**/sync', resolve, { times: 1 }));
  await openTab(page, 'Today');
  await completeMorning(page);
  const request = (await held).request();
  await openTab(page, 'Settings');
  await deleteAccount(page);
  await button(page, 'Keep my journal').click();

  const late = await fetch(request.url(), {
    method: 'POST',
    headers: request.headers(),
    body: request.postData(),
  });
  expect(late.status).toBe(401);
  expect(await cloudRecords(server, identity)).toEqual([]);
  await expectDays(page, 6);
});

test('the deletion address works without the phone, and downloads nothing', async ({
  page,
  server,
}) => {
  const identity = newIdentity();
  await (await server.signIn(identity)).call('POST /sync', { since: null, changes: FIVE_DAYS });
  const calls = recordCalls(page);
  await page.goto('/delete-account');
  await signInHere(page, identity);
  await confirmDeletion(page);
  await expect(page.getByText('Your account and its cloud data are deleted.')).toBeVisible();
  await expect(button(page, 'Wipe this device')).toHaveCount(0);
  expect(calls).not.toContain('/sync');
  expect(await cloudRecords(server, identity)).toEqual([]);
  expect(await readStoredRecords(page)).toEqual([]);
});

test("another account's journal is sent only once the user chooses to merge", async ({
  page,
  server,
}) => {
  await backUpFiveDays(page);
  const second = newIdentity();
  await switchAccount(page, second);
  const calls = recordCalls(page);
  await page.clock.runFor(60_000);
  await page.reload();
  await expect(morningCard(page)).toBeVisible();
  await openTab(page, 'Settings');
  await signInHere(page, second);
  expect(calls).toEqual(['/auth/providers', '/auth/session']);

  await button(page, 'Merge into this account').click();
  await expectBackedUp(page);
  expect(await cloudRecords(server, second)).toHaveLength(FIVE_DAYS.length);
});

test("removing the device's journal first offers an export, and leaves both clouds alone", async ({
  page,
  server,
}) => {
  const first = await backUpFiveDays(page);
  const second = newIdentity();
  const changes = makeJournal({ days: 2, end: '2026-06-01' });
  await (await server.signIn(second)).call('POST /sync', { since: null, changes });
  await switchAccount(page, second);
  await button(page, 'Remove this device’s journal first').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export a copy first').click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/\.json$/);
  await button(page, 'Remove and sign in').click();
  await syncNow(page);
  await expectDays(page, 2);
  expect(await cloudRecords(server, first)).toHaveLength(FIVE_DAYS.length);
  expect(await cloudRecords(server, second)).toHaveLength(changes.length);
});
