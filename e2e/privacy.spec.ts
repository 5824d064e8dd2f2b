import { existsSync } from 'node:fs';
import { button, openApp, openTab } from './support/app';
import { chooseFile, exportFile, wipe } from './support/data';
import { closeOut, completeMorning } from './support/flows';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

test('a user who never signs in requests nothing but the app’s own files', async ({
  page,
  context,
  server,
}) => {
  const requests = [];
  context.on('request', (request) => requests.push(request));
  page.on('websocket', () => requests.push({ method: () => 'SOCKET', url: () => server.url }));

  await openApp(page);
  await completeMorning(page);
  await closeOut(page);
  for (const tab of ['History', 'Patterns', 'Companion', 'Settings']) await openTab(page, tab);
  await page.getByRole('switch', { name: 'Morning reminder' }).click();
  await chooseFile(page, (await exportFile(page)).buffer);
  await expect(page.getByText('That file holds nothing new')).toBeVisible();
  await button(page, 'Privacy').click();
  await button(page, 'Back').click();
  // Long enough for any timer that polls.
  await page.clock.runFor('10:00');
  await wipe(page);

  const isOwnFile = (request) => {
    const { origin, pathname, search } = new URL(request.url());
    return (
      request.method() === 'GET' &&
      origin === server.url &&
      /^(\?__WB_REVISION__=\w+)?$/.test(search) &&
      existsSync(`client/dist${decodeURIComponent(pathname)}`)
    );
  };
  expect(requests.length).toBeGreaterThan(5);
  expect(requests.filter((request) => !isOwnFile(request)).map((one) => one.url())).toEqual([]);
});

test('the privacy page opens at its own address, before onboarding', async ({ page }) => {
  await page.goto('/privacy');
  await expect(page.getByRole('heading', { name: 'Privacy' })).toBeVisible();
  await expect(page.getByText('without end-to-end encryption')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Skip')).toBeVisible();
});
