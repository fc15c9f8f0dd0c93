import { expect, test } from './support/fixtures';

test('a competition leads to its fixtures, and a fixture to its match', async ({ page, feed }) => {
  await feed.createMatch({ status: 'finished', score: [2, 1], competition: { name: 'Browsing Cup' } });
  await page.goto('/');

  await page.getByRole('button', { name: /^Browsing Cup/ }).click();
  await page.getByRole('button', { name: /2–1.*Full time/ }).click();

  await expect(page.getByRole('tab', { name: 'Timeline' })).toBeVisible();
});

test('"Live now" opens a live match', async ({ page }) => {
  await page.goto('/');

  await page
    .getByRole('button', { name: /\d–\d.*, Albion League$/ })
    .first()
    .click();

  await expect(page.getByRole('tab', { name: 'Timeline' })).toBeVisible();
});

test.describe('in a time zone ahead of UTC', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('Fixtures opens on the nearest match day, by the local date', async ({ page, feed }) => {
    await feed.createMatch({
      status: 'finished',
      kickoffUtc: '2020-03-14T20:00:00Z',
      competition: { name: 'Archive Cup' },
    });
    await page.goto('/');

    await page.getByRole('button', { name: /^Archive Cup/ }).click();

    await expect(page.getByRole('heading', { name: 'Sunday 15 March 2020' })).toBeVisible();
  });
});

test('a range without matches says "No fixtures in this range"', async ({ page, feed }) => {
  await feed.createMatch({
    status: 'finished',
    kickoffUtc: '2020-03-14T12:00:00Z',
    competition: { name: 'Quiet Cup' },
  });
  await page.goto('/');
  await page.getByRole('button', { name: /^Quiet Cup/ }).click();

  await page.getByRole('button', { name: 'Choose a date' }).click();
  await page.getByRole('button', { name: 'Go to today' }).click();

  await expect(page.getByText('No fixtures in this range')).toBeVisible();
});

test('Pre-Match shows the last five results of each team, head to head and facts', async ({ page }) => {
  await page.goto('/matches/scheduled');

  await expect(page.getByRole('button', { name: /^(Won|Drew|Lost) \d/ })).toHaveCount(10);
  await expect(page.getByText(/Last (\d+ meetings|meeting)$/)).toBeVisible();
  await expect(page.getByText(/last \d+ .*games/).first()).toBeVisible();
});

test('Pre-Match turns into the Match Hub when play starts', async ({ page, feed }) => {
  const match = await feed.createMatch({ status: 'scheduled', kickoffUtc: new Date().toISOString() });
  await page.goto(`/matches/${match.id}`);
  await expect(page.getByText('Recent form')).toBeVisible();

  await match.update({ status: 'live' });

  await expect(page.getByRole('tab', { name: 'Timeline' })).toBeVisible();
});
