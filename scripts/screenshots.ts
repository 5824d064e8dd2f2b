// Draws the pictures in docs/images from the real app: npm run build:web && npx tsx scripts/screenshots.ts
import { chromium } from '@playwright/test';
import { expectBackedUp, signIn } from '../e2e/support/account';
import {
  button,
  eveningCard,
  field,
  MORNING,
  morningCard,
  openApp,
  openTab,
} from '../e2e/support/app';
import { LAUNCH, PHONE } from '../e2e/support/browser';
import { startTestServer } from '../testing/server/index';
import { sampleJournal } from './sampleJournal';

const STRIPS = {
  overview: ['today', 'thankful', 'closeOut', 'patterns', 'history'],
  ritual: ['identity', 'stillness', 'moveRestore'],
  'looking-back': ['day', 'thankYous'],
  account: ['companion', 'settings'],
};
const GAP = 16;

const offset = Date.parse(MORNING) - Date.now();
const server = await startTestServer({ now: () => Date.now() + offset });
const browser = await chromium.launch(LAUNCH);
const page = await browser.newPage({ ...PHONE, baseURL: server.url });
const pictures = {};

async function capture(name, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => document.activeElement.blur());
  await page.waitForTimeout(800);
  pictures[name] = (await page.screenshot()).toString('base64');
}

async function write(texts) {
  for (const [name, text] of Object.entries(texts)) await field(page, name).fill(text);
}

async function captureToday() {
  await capture('today', 'dark');
  await morningCard(page).click();
  await write({
    'Thank-you 1': 'the driver who waited while I ran',
    'Thank-you 2': 'cold air on the balcony',
    'Thank-you 3': 'whoever gritted the footbridge',
  });
  await capture('thankful', 'dark');
  await button(page, 'Next').click();
  await write({ 'Acting as': 'someone who finishes things', Action: 'close the oldest tab first' });
  await capture('identity', 'light');
  await button(page, 'Next').click();
  await capture('stillness', 'dark');
  await button(page, 'Next').click();
  await write({ Move: 'send the first page of the draft', Restore: 'ten minutes by the river' });
  await capture('moveRestore', 'light');
  await button(page, 'Finish').click();

  await eveningCard(page).click();
  await page.getByRole('radio', { name: 'Yes' }).first().click();
  await page.getByRole('radio', { name: 'No', exact: true }).last().click();
  await button(page, 'Energy 4').click();
  await page.getByRole('radio', { name: 'Partly cloudy' }).click();
  await write({ 'One honest line': 'slow start, better after lunch' });
  await capture('closeOut', 'light');
  await button(page, 'Save').click();
}

async function captureTabs() {
  await openTab(page, 'History');
  await capture('history', 'light');
  await page.getByRole('button', { name: /6 January 2027/ }).click();
  await capture('day', 'dark');
  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Thank-yous' }).click();
  await capture('thankYous', 'light');
  await openTab(page, 'Patterns');
  await capture('patterns', 'dark');
  await openTab(page, 'Companion');
  await capture('companion', 'light');
  await signIn(page, 'guide');
  await expectBackedUp(page);
  await capture('settings', 'dark');
}

async function saveStrip(name, screens) {
  const { width, height } = PHONE.viewport;
  const sheet = await browser.newPage({
    viewport: { width: screens.length * (width + GAP) + GAP, height: height + 2 * GAP },
  });
  const images = screens.map(
    (screen) => `<img style="border-radius:28px" src="data:image/png;base64,${pictures[screen]}">`,
  );
  await sheet.setContent(
    `<body style="display:flex;gap:${GAP}px;margin:${GAP}px;background:#39423d">${images.join('')}`,
  );
  await sheet.screenshot({ path: `docs/images/${name}.png` });
}

try {
  await openApp(page, { records: sampleJournal('2027-01-05') });
  await captureToday();
  await captureTabs();
  for (const [name, screens] of Object.entries(STRIPS)) await saveStrip(name, screens);
} finally {
  await browser.close();
  await server.stop();
}
