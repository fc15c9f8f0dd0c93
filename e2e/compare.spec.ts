import type { Page } from '@playwright/test';

import { expect, FULL_ACCESS, test } from './support/fixtures';

const PLAYER_NAMES = { home: { 8: 'Zoran Kovačić' }, away: { 6: 'Søren Møller' } };

async function choosePlayer(page: Page, sideIndex: number, searchText: string, name: string) {
  await page
    .getByRole('button', { name: /^Change / })
    .nth(sideIndex)
    .click();
  await page.getByRole('textbox', { name: /Search players/ }).fill(searchText);
  await page.getByRole('radio', { name }).first().click();
  await expect(page.getByRole('textbox', { name: /Search players/ })).toBeHidden();
}

async function submitName(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('dialog').getByRole('button', { name: 'Save', exact: true }).click();
}

async function saveComparison(page: Page, name: string) {
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await submitName(page, name);
  await expect(page.getByText('Comparison added to Saved')).toBeVisible();
}

async function openSavedComparisons(page: Page) {
  await page.goto('/saved');
  await page.getByRole('radio', { name: /Comparisons/ }).click();
}

async function chooseMenuAction(page: Page, name: string, action: 'Rename' | 'Delete') {
  await page.getByRole('button', { name: `Options for ${name}` }).click();
  await page.getByRole('button', { name: action }).click();
}

test('acceptance 4: Compare opens Subscribe on the free tier, and opens itself after a purchase', async ({
  page,
}) => {
  await page.goto('/matches/showcase');

  await page.getByRole('tab', { name: /Compare/ }).click();
  await expect(page.getByRole('heading', { name: 'See the whole game' })).toBeVisible();
  await page.getByRole('button', { name: 'Buy Full Access' }).click();

  await expect(page.getByRole('tab', { name: 'Compare' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('radio', { name: 'Teams' })).toBeVisible();
});

test('a link to Compare is locked on the free tier', async ({ page }) => {
  await page.goto('/matches/showcase/compare');

  await expect(page.getByRole('button', { name: 'Unlock' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Teams' })).toBeHidden();
});

test.describe('with Full Access', () => {
  test.use({ storeAccount: FULL_ACCESS });

  test('acceptance 5: a comparison of two players is saved, renamed and deleted', async ({ page, feed }) => {
    const match = await feed.createMatch({ playerNames: PLAYER_NAMES });
    await page.goto(`/matches/${match.id}/compare`);
    await page.getByRole('radio', { name: 'Players' }).click();
    await choosePlayer(page, 0, 'kovacic', 'Zoran Kovačić');
    await choosePlayer(page, 1, 'MOLLER', 'Søren Møller');

    await saveComparison(page, 'Midfield duel');
    await openSavedComparisons(page);
    await expect(page.getByRole('button', { name: /^Midfield duel/ })).toContainText(/Kovačić.*Møller/);

    await chooseMenuAction(page, 'Midfield duel', 'Rename');
    await submitName(page, 'Engine room');
    await expect(page.getByRole('button', { name: /^Engine room/ })).toBeVisible();

    await chooseMenuAction(page, 'Engine room', 'Delete');
    await page
      .getByRole('dialog')
      .filter({ hasText: "can't be undone" })
      .getByRole('button', { name: 'Delete' })
      .click();
    await expect(page.getByText('No saved comparisons')).toBeVisible();
  });

  test('the same player is compared across two matches', async ({ page, feed }) => {
    const homeTeam = { id: `team-${Date.now()}`, name: 'Fenwick Rovers' };
    const name = `Ilya Twice${Date.now()}`;
    const createMatchWithPasses = (passCount: number) =>
      feed.createMatch({
        homeTeam,
        playerNames: { home: { 9: name } },
        events: Array.from({ length: passCount }, () => ({ minute: 10 })),
      });
    await createMatchWithPasses(5);
    const match = await createMatchWithPasses(2);
    await page.goto(`/matches/${match.id}/compare`);
    await page.getByRole('radio', { name: 'Players' }).click();

    await page
      .getByRole('button', { name: /^Change / })
      .last()
      .click();
    await page.getByRole('textbox', { name: /Search players/ }).fill(name);
    await expect(page.getByRole('radio', { name })).toHaveCount(2);
    await page.getByRole('radio', { name }).last().click();

    await expect(page.getByRole('group', { name: 'Passes: 2 to 5', exact: true })).toBeVisible();
  });

  test('a saved comparison reopens with its event types and period after a restart', async ({ page }) => {
    await page.goto('/matches/showcase/compare');
    await page.getByRole('button', { name: /^Event types/ }).click();
    await page.getByRole('checkbox', { name: 'Shots' }).click();
    await page.getByRole('button', { name: 'Close', exact: true }).click();
    await page.getByRole('button', { name: /Full match/ }).click();
    await page.getByRole('radio', { name: '2nd half', exact: true }).click();
    const passesLabel = await page.getByRole('group', { name: /^Passes: / }).getAttribute('aria-label');
    await saveComparison(page, 'After the break');

    await openSavedComparisons(page);
    await page.getByRole('button', { name: /^After the break/ }).click();

    await expect(page.getByRole('button', { name: 'Event types: Passes, Shots' })).toBeVisible();
    await expect(page.getByText("46' – 90'")).toBeVisible();
    await expect(page.getByRole('group', { name: passesLabel ?? '' })).toBeVisible();
  });

  test('a lapsed subscriber can rename a saved comparison but not open it', async ({ page }) => {
    await page.goto('/matches/showcase/compare');
    await saveComparison(page, 'Derby');
    await page.evaluate(() =>
      localStorage.setItem('dev.storeAccount', '{"tier":"full","expiresAt":"2020-01-01T00:00:00Z"}'),
    );
    await openSavedComparisons(page);

    await chooseMenuAction(page, 'Derby', 'Rename');
    await submitName(page, 'Old derby');
    await page.getByRole('button', { name: /^Old derby.*locked$/ }).click();

    await expect(page.getByRole('heading', { name: 'See the whole game' })).toBeVisible();
  });

  test('"Compare with…" puts the player on the left and asks for the other side', async ({ page, feed }) => {
    const match = await feed.createMatch({ playerNames: PLAYER_NAMES });
    await page.goto(`/matches/${match.id}/players/${(await match.getPlayer('home', 8)).id}`);

    await page.getByRole('button', { name: 'Compare with…' }).click();
    await page.getByRole('textbox', { name: /Search players/ }).fill('søren m');
    await page.getByRole('radio', { name: 'Søren Møller' }).first().click();

    await expect(page.getByRole('button', { name: /^Change / })).toHaveText([/Kovačić/, /Møller/]);
  });
});
