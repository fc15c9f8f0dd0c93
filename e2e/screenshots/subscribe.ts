import { expect, scene } from '../support/scene';

scene('offers', async ({ page }) => {
  await page.goto('/subscribe');
  await expect(page.getByText('£9.99')).toBeVisible();
});

scene.describe(() => {
  scene.use({ storeAccount: { failure: 'refused' } });

  scene('refused', async ({ page }) => {
    await page.goto('/subscribe');
    await page.getByRole('button', { name: 'Buy Full Access' }).click();
    await expect(page.getByRole('alert')).toBeVisible();
  });
});

scene.describe(() => {
  scene.use({ storeAccount: { failure: 'unavailable' } });

  scene('unavailable', async ({ page }) => {
    await page.goto('/subscribe');
    await expect(page.getByText('Purchases are unavailable in this build.')).toBeVisible();
  });
});
