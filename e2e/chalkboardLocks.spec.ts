import { openChalkboard } from './support/chalkboard';
import { expect, test } from './support/fixtures';

test('a link to a locked chalkboard shows the free shots', async ({ page }) => {
  await openChalkboard(page, 'showcase', {
    teamId: 'northbridge',
    playerId: 'northbridge-8',
    categories: ['passes'],
    outcome: 'fail',
  });

  await expect(
    page.getByRole('img', { name: /^Chalkboard of Northbridge City. Shots: 3 goals/ }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /^Remove filter/ })).toBeHidden();
});

test('buying from a locked event type lands on that chalkboard', async ({ page }) => {
  await openChalkboard(page, 'showcase');

  await page.getByRole('checkbox', { name: 'Crosses' }).tap();
  await page.getByRole('button', { name: /^Buy Full Access/ }).tap();

  await expect(page.getByRole('img', { name: /^Chalkboard of Northbridge City. Crosses:/ })).toBeVisible();
});

for (const name of ['Player: Whole team', 'Filters', 'Share']) {
  test(`"${name}" opens Subscribe on the free tier`, async ({ page }) => {
    await openChalkboard(page, 'showcase');

    await page.getByRole('button', { name }).tap();

    await expect(page.getByRole('button', { name: /^Buy Full Access/ })).toBeVisible();
  });
}
