import { expect, scene } from '../support/scene';

scene('competitions', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Albion League').first()).toBeVisible();
});
