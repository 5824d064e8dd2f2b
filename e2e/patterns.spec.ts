import { daylightHours } from '../core/src/sky';
import { makeJournal } from '../testing/makeJournal';
import { button, field, openApp, openTab, readStoredRecords, TODAY } from './support/app';
import { audit } from './support/audit';
import { closeOut } from './support/flows';
import { expect, test } from './support/test';

const EVENING = `${TODAY}T21:00:00+01:00`;
const NONE = 'No reliable pattern yet';
const FACTORS = ['Moon', 'Daylight', 'Weather'];

const journal = (options) => makeJournal({ end: '2027-01-05', ...options });
const card = (page, name) => page.getByRole('region', { name });
const chart = (page, name) => card(page, name).getByRole('img', { name: /^Chart of energy/ });

async function openPatterns(page, records) {
  await openApp(page, { at: EVENING, records });
  await openTab(page, 'Patterns');
}

async function openSettings(page, records = []) {
  await openApp(page, { records });
  await openTab(page, 'Settings');
}

async function saveLatitude(page, text) {
  await field(page, 'Latitude').fill(text);
  await button(page, 'Save latitude').click();
}

async function storedLatitudes(page) {
  const records = await readStoredRecords(page);
  return records.find(({ key }) => key === 'latitudes')?.versions[0].body.value;
}

test('Acceptance 7: ten logged days show "10 of 21" and no cards', async ({ page }) => {
  await openPatterns(page, journal({ days: 10 }));
  await expect(page.getByText('10 of 21')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '10');
  await expect(page.getByRole('region')).toHaveCount(0);
  await audit(page, 'patterns-progress');
});

test('Acceptance 8: thirty days unrelated to the moon show no moon pattern', async ({ page }) => {
  await openPatterns(page, journal({ days: 30, carryOver: 0.6 }));
  const moon = card(page, 'Moon');
  await expect(moon).toContainText(NONE);
  await expect(moon).toContainText('30 days');
  await expect(chart(page, 'Moon')).toHaveCount(0);

  await moon.getByRole('button', { name: 'How this was tested' }).click();
  await expect(moon).toContainText('at least 21 days');
  await expect(moon).not.toContainText(/[ρp] [=<]|tended/);
  await audit(page, 'patterns-none');
});

const PLANTED = {
  Moon: { sentence: 'higher when the moon is fuller', figure: /n = 365ρ = 0\.\d\dp < 0\.001/ },
  Daylight: { sentence: 'higher on days with more daylight', figure: /n = 365ρ = 0\.\d\dp/ },
  Weather: { sentence: 'highest on sunny days and lowest on snowy', figure: /n = 365H = \d+/ },
};

for (const [name, { sentence, figure }] of Object.entries(PLANTED)) {
  test(`a planted ${name} pattern shows on its card alone, at any size`, async ({ page }) => {
    await openPatterns(page, journal({ days: 365, pattern: name.toLowerCase(), latitude: 52.5 }));
    await expect(card(page, name)).toContainText(sentence);
    await expect(card(page, name)).toContainText('strong');
    await expect(chart(page, name)).toHaveAccessibleName(/(average energy|median) \d.* days/);
    await expect(chart(page, name).locator('circle').first()).toBeVisible();
    for (const other of FACTORS.filter((factor) => factor !== name)) {
      await expect(card(page, other)).toContainText(NONE);
    }

    await card(page, name).getByRole('button', { name: 'How this was tested' }).click();
    await expect(card(page, name)).toContainText(figure);
    await audit(page, `patterns-${name}`);
  });
}

test('each day is drawn where the axis labels say it is', async ({ page }) => {
  const records = journal({
    days: 21,
    end: '2026-10-20',
    pattern: 'daylight',
    strength: 0.99,
    latitude: 52.5,
  });
  await openPatterns(page, records);
  const picture = chart(page, 'Daylight');
  await expect(picture.locator('circle[fill-opacity]')).toHaveCount(21);
  const centre = async (locator) => {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  };
  const [left, right, bottom, top] = await Promise.all(
    ['10h', '12h', '1', '5'].map((label) => centre(picture.getByText(label, { exact: true }))),
  );

  // The newest day is the shortest, so it is drawn first.
  const { x, y } = await centre(picture.locator('circle[fill-opacity]').first());
  const newest = records.findLast(({ kind }) => kind === 'evening');
  expect(10 + (2 * (x - left.x)) / (right.x - left.x)).toBeCloseTo(
    daylightHours(52.5, newest.key),
    1,
  );
  const energy = 1 + (4 * (y - bottom.y)) / (top.y - bottom.y);
  expect(Math.abs(energy - newest.versions[0].body.energy)).toBeLessThan(0.2);
});

test('the tab follows a close-out and a deletion', async ({ page }) => {
  await openPatterns(page, journal({ days: 20 }));
  await expect(page.getByText('20 of 21')).toBeVisible();

  await openTab(page, 'Today');
  await closeOut(page, { energy: 3 });
  await openTab(page, 'Patterns');
  await expect(card(page, 'Moon')).toContainText('21 days');

  await openTab(page, 'History');
  await page.getByRole('button', { name: /5 Jan/ }).click();
  await page.getByRole('button', { name: /^Delete/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await openTab(page, 'Patterns');
  await expect(page.getByText('20 of 21')).toBeVisible();
});

test('a latitude set from the card is used at once, and a correction turns it round', async ({
  page,
}) => {
  await openPatterns(page, journal({ days: 365, pattern: 'daylight' }));
  await expect(card(page, 'Daylight')).toContainText('Set a latitude');
  await button(page, 'Set latitude').click();
  await saveLatitude(page, '52.5');
  await expect(card(page, 'Daylight')).toContainText('higher on days with more daylight');

  await saveLatitude(page, '52.5 S');
  await button(page, 'For all days').click();
  await expect(card(page, 'Daylight')).toContainText('lower on days with more daylight');
});

test('Decimal comma: -33,9 can be typed, and is stored as −33.9', async ({ page }) => {
  await openSettings(page);
  await expect(field(page, 'Latitude')).not.toHaveAttribute('inputmode', /numeric|decimal/);
  await field(page, 'Latitude').pressSequentially('-33,9');
  await page.keyboard.press('Enter');
  await expect(page.getByText('33.9° S')).toBeVisible();
  expect(await storedLatitudes(page)).toEqual([{ from: null, latitude: -33.9 }]);
});

test('a latitude out of range is refused, and a move keeps the earlier days', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openSettings(page, journal({ days: 3, latitude: 52.5 }));
  await saveLatitude(page, '70');
  await expect(page.getByText(/from −66 to 66/)).toBeVisible();
  await expect(field(page, 'Latitude')).toHaveValue('70');

  await saveLatitude(page, '33.9° S');
  await audit(page, 'latitude-question');
  await button(page, 'From today').click();
  await expect(page.getByText('33.9° S from 6 January 2027')).toBeVisible();
  await audit(page, 'latitudes');
  expect(await storedLatitudes(page)).toEqual([
    { from: null, latitude: 52.5 },
    { from: TODAY, latitude: -33.9 },
  ]);
});

test('a located latitude past the range is kept at 66, and the user is told', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 69.6492, longitude: 18.9553 });
  await openSettings(page);
  await button(page, 'Use approximate location').click();
  await expect(page.getByText(/nearer the pole than 66°/)).toBeVisible();
  await expect(page.getByText('66° N')).toBeVisible();
  expect(await storedLatitudes(page)).toEqual([{ from: null, latitude: 66 }]);
});

test('denied location leaves the latitude manual', async ({ page, context }) => {
  await context.grantPermissions([]);
  await openSettings(page);
  await button(page, 'Use approximate location').click();
  await expect(page.getByText(/Location is not allowed/)).toBeVisible();
  await saveLatitude(page, '48,2');
  await expect(page.getByText('48.2° N')).toBeVisible();
});
