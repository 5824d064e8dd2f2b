import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { layoutFaults } from './layoutFaults';

/** axe-core is the slow part, so it runs at one size in each theme. */
const SIZES = [
  { width: 390, height: 844, scale: 1, axeIn: 'light' },
  { width: 820, height: 1180, scale: 1 },
  { width: 320, height: 568, scale: 1 },
  { width: 320, height: 568, scale: 2, axeIn: 'dark' },
];

export const setTextScale = (page, scale) =>
  page.evaluate(
    (percent) => (document.documentElement.style.fontSize = `${percent}%`),
    scale * 100,
  );

async function setLook(page, { colorScheme, width, height, scale }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await setTextScale(page, scale);
  await expect(page.locator('html')).toHaveClass(new RegExp(colorScheme));
}

const currentLook = (page) =>
  page.evaluate(() => ({
    colorScheme: matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
    width: innerWidth,
    height: innerHeight,
    scale: parseFloat(document.documentElement.style.fontSize || '100') / 100,
  }));

async function axeFaults(page) {
  // The app has no frames, and this mode saves opening a second page.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations.map(
    ({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 160)).join(' | ')}`,
  );
}

/**
 * Audits what is on screen in both themes, on two phones, a tablet and at 200% text, then puts the
 * look back. With `SCREENSHOTS` set to a folder, it saves a picture of each.
 */
export async function audit(page, state) {
  const before = await currentLook(page);
  for (const colorScheme of ['light', 'dark']) {
    for (const { axeIn, ...size } of SIZES) {
      const label = `${state}-${size.width}-${size.scale}-${colorScheme}`;
      await setLook(page, { colorScheme, ...size });
      // Lists and charts measure themselves, and settle a frame or two after a resize.
      await expect.soft
        .poll(() => page.evaluate(layoutFaults), {
          message: label,
          intervals: [50],
          timeout: 3_000,
        })
        .toEqual([]);
      if (axeIn === colorScheme) expect.soft(await axeFaults(page), label).toEqual([]);
      if (process.env.SCREENSHOTS)
        await page.screenshot({ path: `${process.env.SCREENSHOTS}/${label}.png` });
    }
  }
  await setLook(page, before);
}
