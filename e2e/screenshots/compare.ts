import type { Page } from '@playwright/test';

import { FULL_ACCESS } from '../support/fixtures';
import { expect, scene } from '../support/scene';

scene.use({ storeAccount: FULL_ACCESS });

async function openCompare(page: Page, kind: 'Teams' | 'Players', matchId = 'showcase') {
  await page.goto(`/matches/${matchId}/compare`);
  await page.getByRole('radio', { name: kind }).click();
}

async function saveAs(page: Page, name: string) {
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.keyboard.press('Enter');
}

scene('teams', ({ page }) => openCompare(page, 'Teams'));

scene('players', ({ page }) => openCompare(page, 'Players'));

scene('teams of one colour', ({ page }) => openCompare(page, 'Teams', 'same-colour'));

scene('players with long names', ({ page }) => openCompare(page, 'Players', 'long-names'));

scene('basic coverage', async ({ page }) => {
  await page.goto('/matches/basic/compare');
  await expect(page.getByRole('tab', { name: 'Compare' })).toBeVisible();
});

scene.describe(() => {
  scene.use({ storeAccount: {} });

  scene('locked', async ({ page }) => {
    await page.goto('/matches/showcase/compare');
    await expect(page.getByRole('button', { name: /Unlock/ })).toBeVisible();
  });
});

scene('picker', async ({ page }) => {
  await openCompare(page, 'Players');
  await page
    .getByRole('button', { name: /^Change / })
    .last()
    .click();
  await page.getByRole('textbox').fill('an');
});

scene('name too long', async ({ page }) => {
  await openCompare(page, 'Players');
  await saveAs(page, 'The two midfielders who decided the title race, pass by pass, again');
  await expect(page.getByRole('alert')).toBeVisible();
});

scene('saved', async ({ page }) => {
  await openCompare(page, 'Teams');
  await saveAs(page, 'Who kept the ball?');
  await page.getByRole('radio', { name: 'Players' }).click();
  await saveAs(page, 'Midfield duel');
  await expect(page.getByRole('textbox')).toBeHidden();
  await page.goto('/saved');
  await page.getByRole('radio', { name: /Comparisons/ }).click();
  await expect(page.getByText(/3–2/).first()).toBeVisible();
});
