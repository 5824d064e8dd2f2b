import { makeJournal } from '../testing/makeJournal';
import {
  addDevice,
  cloudRecords,
  dayRows,
  expectBackedUp,
  expectDays,
  newIdentity,
  returnToApp,
  signIn,
  syncNow,
} from './support/account';
import {
  button,
  field,
  morningCard,
  openApp,
  openTab,
  readStoredFiles,
  TODAY,
} from './support/app';
import { completeMorning, expectStreak, fillRitual } from './support/flows';
import { expect, test } from './support/test';

const at = (time) => `${TODAY}T${time}:00+01:00`;
const saying = (text) => ({ 'Thank-you 1': text });

/** Two phones on one account, each with the same `days` up to yesterday. */
async function twoPhones(a, days) {
  const identity = newIdentity();
  await openApp(a, { records: makeJournal({ days, end: '2027-01-05' }) });
  const b = await addDevice(a);
  for (const page of [a, b]) {
    await signIn(page, identity);
    await expectBackedUp(page);
  }
  return { b, identity };
}

/** The app's own files still load, as they do on a phone. */
const cutOff = (page) => page.route('**/sync', (route) => route.abort());

async function reconnect(page) {
  await page.unroute('**/sync');
  await syncNow(page);
}

async function openNewestDay(page) {
  await openTab(page, 'History');
  await dayRows(page).first().click();
}

async function editNewestDay(page, text) {
  await openNewestDay(page);
  await button(page, 'Edit morning').click();
  await fillRitual(page, saying(text));
  await expect(button(page, 'Edit morning')).toBeVisible();
  await button(page, 'Back').click();
}

async function deleteNewestDay(page) {
  await openNewestDay(page);
  await button(page, 'Delete day').click();
  await button(page, 'Delete').click();
}

async function writeToday(page, text) {
  await openTab(page, 'Today');
  await completeMorning(page, saying(text));
}

async function expectNewest(page, text) {
  await openTab(page, 'History');
  await expect(dayRows(page).first()).toContainText(text);
}

test('Acceptance 10: five days on one phone appear on a fresh one', async ({ page }) => {
  const { b } = await twoPhones(page, 5);
  await expectDays(b, 5);
  await openTab(b, 'Today');
  await expectStreak(b, 5);
});

for (const first of ['deleter', 'editor']) {
  test(`Delete against edit: the writing survives when the ${first} syncs first`, async ({
    page: a,
  }) => {
    const { b } = await twoPhones(a, 1);
    await Promise.all([
      cutOff(a),
      cutOff(b),
      a.clock.setSystemTime(at('09:00')),
      b.clock.setSystemTime(at('10:00')),
    ]);
    await deleteNewestDay(a);
    await editNewestDay(b, 'written offline');
    for (const page of first === 'deleter' ? [a, b, a] : [b, a, b]) await reconnect(page);
    for (const page of [a, b]) await expectNewest(page, 'written offline');
  });
}

test('Late upload: an entry older than the last sync still arrives', async ({ page: a }) => {
  const { b } = await twoPhones(a, 1);
  await cutOff(a);
  await a.clock.setSystemTime(at('07:00'));
  await writeToday(a, 'written at seven');
  await b.clock.setSystemTime(at('08:00'));
  await syncNow(b);
  await a.clock.setSystemTime(at('09:00'));
  await reconnect(a);
  await syncNow(b);
  await expectNewest(b, 'written at seven');
});

test('Resurrection: a day deleted offline stays gone after a stale phone syncs', async ({
  page: a,
  server,
}) => {
  const { b, identity } = await twoPhones(a, 1);
  await editNewestDay(a, 'regretted words');
  for (const page of [a, b]) await syncNow(page);
  await expectNewest(b, 'regretted words');
  await cutOff(a);
  await deleteNewestDay(a);
  await expectDays(a, 0);
  await a.reload();
  for (const page of [a, b, a]) await reconnect(page);
  expect(JSON.stringify(await cloudRecords(server, identity))).not.toContain('regretted');
  for (const page of [a, b]) {
    await expectDays(page, 0);
    expect((await readStoredFiles(page)).all.includes('regretted')).toBe(false);
  }
});

test('Wrong clock: after a day in 2099, sync goes on and later edits still win', async ({
  page: a,
}) => {
  const { b } = await twoPhones(a, 1);
  await openNewestDay(a);
  await button(a, 'Edit morning').click();
  await expect(field(a, 'Thank-you 1')).toBeVisible();
  await a.clock.setSystemTime('2099-01-06T08:00:00Z');
  await fillRitual(a, saying('saved in 2099'));
  await expect(button(a, 'Delete day')).toBeVisible();
  await button(a, 'Back').click();
  for (const page of [a, b]) await syncNow(page);
  await expectNewest(b, 'saved in 2099');

  await editNewestDay(b, 'corrected since');
  await a.clock.setSystemTime(at('12:00'));
  for (const page of [b, a]) await syncNow(page);
  await expect(a.getByText(/^6 January 2027 at 12:/)).toBeVisible();
  await expectNewest(a, 'corrected since');
});

test('a pull leaves the field being typed in alone, and both mornings are kept', async ({
  page: a,
}) => {
  const { b } = await twoPhones(a, 1);
  await openTab(b, 'Today');
  await morningCard(b).click();
  await field(b, 'Thank-you 1').fill('still typ');
  await writeToday(a, 'finished elsewhere');
  await syncNow(a);

  const pulled = b.waitForResponse('**/sync');
  await returnToApp(b);
  expect(await (await pulled).text()).toContain('finished elsewhere');
  await b.keyboard.type('ing here', { delay: 30 });
  await expect(field(b, 'Thank-you 1')).toHaveValue('still typing here');
  await b.clock.setSystemTime(at('09:00'));
  await fillRitual(b, saying('still typing here'));
  for (const page of [b, a]) await syncNow(page);

  await expectNewest(a, 'still typing here');
  await openNewestDay(a);
  await button(a, 'Use this version').click();
  await expect(
    a.getByText(/^(finished elsewhere|still typing here)$/).filter({ visible: true }),
  ).toHaveText(['finished elsewhere', 'still typing here']);
  await button(a, 'Discard this version').click();
  await button(a, 'Discard').click();
  await button(a, 'Back').click();
  for (const page of [a, b]) await syncNow(page);
  await expectNewest(b, 'finished elsewhere');
  await openNewestDay(b);
  await expect(button(b, 'Delete day')).toBeVisible();
  await expect(b.getByRole('heading', { name: 'Other version' })).toHaveCount(0);
});

test('a restore shows its progress, resumes after a reload, and lets the user write', async ({
  page,
  server,
}) => {
  const identity = newIdentity();
  const elsewhere = await server.signIn(identity);
  const records = makeJournal({ days: 1_000, end: '2027-01-05' });
  for (let start = 0; start < records.length; start += 500)
    await elsewhere.call('POST /sync', { since: null, changes: records.slice(start, start + 500) });

  await openApp(page);
  await page.route('**/sync', (route) => route.request().postDataJSON().since || route.continue());
  await signIn(page, identity);
  await expect(page.getByRole('progressbar', { name: 'Restoring your journal' })).toHaveAttribute(
    'aria-valuenow',
    '50',
  );
  await writeToday(page, 'during the restore');

  await page.goto('about:blank');
  await page.unroute('**/sync');
  const resumed = page.waitForRequest('**/sync');
  await page.goto('/');
  expect((await resumed).postDataJSON().since).not.toBeNull();
  await expectStreak(page, 1_001, 143);
});
