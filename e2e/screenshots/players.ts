import { FULL_ACCESS } from '../support/fixtures';
import { expect, scene } from '../support/scene';

scene('free', async ({ page }) => {
  await page.goto('/matches/showcase/players');
  await expect(page.getByText('See who ran the game')).toBeVisible();
});

scene('free detail', async ({ page }) => {
  await page.goto('/matches/showcase/players/northbridge-9');
  await expect(page.getByText('See where they played')).toBeVisible();
});

scene('basic coverage', async ({ page }) => {
  await page.goto('/matches/basic/players');
  await expect(page.getByText('Substitutes')).toBeVisible();
});

scene.describe(() => {
  scene.use({ storeAccount: FULL_ACCESS });

  scene('top players', async ({ page }) => {
    await page.goto('/matches/showcase/players');
    await page.getByRole('radio', { name: 'Top players' }).click();
  });

  scene('lineup', async ({ page }) => {
    await page.goto('/matches/showcase/players');
    await page.getByText('Bench').scrollIntoViewIfNeeded();
  });

  scene('pass network', async ({ page }) => {
    await page.goto('/matches/showcase/players');
    await page.getByRole('radio', { name: 'Pass network' }).click();
  });

  scene('long names', async ({ page }) => {
    await page.goto('/matches/long-names/players');
    await expect(page.getByRole('img', { name: /Average positions/ })).toBeVisible();
  });

  scene('detail', async ({ page }) => {
    await page.goto('/matches/showcase/players/northbridge-9');
    await expect(page.getByText('Influence breakdown')).toBeVisible();
  });
});
