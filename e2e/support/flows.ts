import { expect } from '@playwright/test';
import { RITUAL_STEPS } from '../../testing/morningText';
import { button, eveningCard, field, morningCard } from './app';

/** Fills the four steps of an open ritual and presses Finish. `texts` overrides fields by name. */
export async function fillRitual(page, texts = {}) {
  for (const [step, fields] of RITUAL_STEPS.entries()) {
    await expect(page.getByText(`Step ${step + 1} of 4`)).toBeVisible();
    for (const [name, text] of Object.entries(fields))
      await field(page, name).fill(texts[name] ?? text);
    await button(page, step === 3 ? 'Finish' : 'Next').click();
  }
}

export async function completeMorning(page, texts = {}) {
  await morningCard(page).last().click();
  await fillRitual(page, texts);
  await expect(morningCard(page).last()).toBeVisible();
}

export async function closeOut(page, { energy = 4, weather = undefined, line = undefined } = {}) {
  await eveningCard(page).last().click();
  await button(page, `Energy ${energy}`).click();
  if (weather) await page.getByRole('radio', { name: weather }).click();
  if (line) await field(page, 'One honest line').fill(line);
  await button(page, 'Save').click();
  await expect(eveningCard(page).last()).toHaveAccessibleName(/Done/);
}

export async function expectStreak(page, days, embers = 0) {
  await expect(page.getByRole('img', { name: /^Streak/ })).toHaveAccessibleName(
    `Streak: ${days} ${days === 1 ? 'day' : 'days'}`,
  );
  await expect(page.getByRole('img', { name: /^Embers/ })).toHaveAccessibleName(
    `Embers: ${embers}`,
  );
}
