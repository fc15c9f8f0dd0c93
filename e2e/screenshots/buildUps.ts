import { FULL_ACCESS } from '../support/fixtures';
import { expect, scene } from '../support/scene';

scene('locked', async ({ page }) => {
  await page.goto('/matches/showcase/build-ups');
  await expect(page.getByText('Replay every goal')).toBeVisible();
});

scene.describe(() => {
  scene.use({ storeAccount: FULL_ACCESS });

  scene('goals', async ({ page }) => {
    await page.goto('/matches/showcase/build-ups');
    await page.getByRole('button', { name: 'Previous step' }).first().click();
  });

  scene('own goal', async ({ page }) => {
    await page.goto('/matches/own-goal/build-ups');
    await page.getByRole('heading', { name: /Own goal/ }).scrollIntoViewIfNeeded();
  });

  scene('goalless', async ({ page }) => {
    await page.goto('/matches/goalless/build-ups');
    await expect(page.getByText('A goalless match')).toBeVisible();
  });
});
