import { VIEWPORTS } from '../support/config';
import { FULL_ACCESS, NETWORK_ERROR } from '../support/fixtures';
import { expect, scene } from '../support/scene';

scene.use({ storeAccount: FULL_ACCESS });

for (const matchId of ['showcase-live', 'shootout', 'basic-live', 'long-names']) {
  scene(`score of ${matchId}`, async ({ page }) => {
    await page.goto(`/matches/${matchId}/second-screen`);
    await expect(page.getByTestId('panel-score')).toBeVisible();
  });
}

scene('score at half-time', async ({ page, feed }) => {
  const match = await feed.createMatch({ status: 'halftime' });
  await page.goto(`/matches/${match.id}/second-screen`);
  await expect(page.getByTestId('panel-score')).toBeVisible();
});

for (const panel of ['Timeline', 'Shots', 'Possession', 'Top player']) {
  scene(panel.toLowerCase(), async ({ page }) => {
    await page.goto('/matches/showcase-live/second-screen');
    await page.getByRole('tab', { name: panel }).click();
    await page.getByRole('button', { name: 'Play', exact: true }).click();
  });
}

for (const panel of ['Score', 'Timeline', 'Shots', 'Possession', 'Top player']) {
  scene(`${panel.toLowerCase()} rotated`, async ({ page }) => {
    const { width, height } = page.viewportSize() ?? VIEWPORTS.phone;
    await page.setViewportSize({ width: height, height: width });
    await page.goto('/matches/showcase/second-screen');
    await page.getByRole('tab', { name: panel }).click();
  });
}

scene.describe(() => {
  scene.use({ storeAccount: {} });

  scene('locked', async ({ page }) => {
    await page.goto('/matches/showcase/second-screen');
    await expect(page.getByRole('button', { name: /Unlock/ }).last()).toBeVisible();
  });
});

scene('goal', async ({ page, feed }) => {
  const match = await feed.createMatch({ status: 'live' });
  await page.goto(`/matches/${match.id}/second-screen`);
  await expect(page.getByTestId('panel-score')).toBeVisible();
  await match.deliverGoal({ side: 'home', minute: 30 });
  await expect(page.getByRole('alert')).toBeVisible();
});

scene('offline', async ({ page, context, allowConsoleMessage }) => {
  allowConsoleMessage(NETWORK_ERROR);
  await page.goto('/matches/showcase-live/second-screen');
  await page.getByRole('tab', { name: 'Shots' }).click();
  await context.setOffline(true);
  await expect(page.getByText(/Offline – last updated/).last()).toBeVisible();
});
