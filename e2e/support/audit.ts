import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

export const setTextScale = (page, scale) =>
  page.evaluate(
    (percent) => (document.documentElement.style.fontSize = `${percent}%`),
    scale * 100,
  );

/** Runs in the page. Finds text that leaves its box or the screen, and targets under 44 points. */
function layoutFaults() {
  const faults = [];
  const name = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40);
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[inert]'),
    );

  for (const text of shown('[dir="auto"], textarea')) {
    const box = text.getBoundingClientRect();
    const parent = text.parentElement.getBoundingClientRect();
    if (box.width === 0 || !name(text).trim()) continue;
    const outside =
      box.left < Math.max(0, parent.left) - 1 ||
      box.right > Math.min(innerWidth, parent.right) + 1 ||
      box.bottom > parent.bottom + 1;
    const cut =
      text.scrollWidth > text.clientWidth + 1 ||
      (text.matches('textarea') && text.scrollHeight > text.clientHeight + 1);
    if (outside || (cut && !text.matches('input'))) faults.push(`clipped: ${name(text)}`);
  }
  for (const target of shown(
    '[role=button], [role=tab], [role=radio], [role=switch], [role=link], input, textarea',
  )) {
    const { width, height } = target.getBoundingClientRect();
    if (width > 0 && Math.min(width, height) < 43.5) faults.push(`small target: ${name(target)}`);
  }
  return faults;
}

/** Holds what is on screen to axe-core's rules and to the layout checks. */
export async function audit(page, label = '') {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const faults = violations.map(
    ({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 160)).join(' | ')}`,
  );
  expect.soft([...faults, ...(await page.evaluate(layoutFaults))], label).toEqual([]);
}
