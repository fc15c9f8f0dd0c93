import { BufferSource, Input, MP4 } from 'mediabunny';

import { enterAirplaneMode } from './support/airplaneMode';
import { openChalkboard, selectPeriodPreset } from './support/chalkboard';
import { readCachedEvents } from './support/deviceCache';
import { expect, FULL_ACCESS, NETWORK_ERROR, test } from './support/fixtures';
import {
  breakVideoEncoder,
  denyPhotoPermission,
  openComposer,
  selectOption,
  shareFile,
  tapShare,
  VIDEO_TIMEOUT_MS,
} from './support/share';

async function readVideo(content: Buffer) {
  const input = new Input({ formats: [MP4], source: new BufferSource(content) });
  const track = await input.getPrimaryVideoTrack();
  return {
    seconds: await input.computeDuration(),
    codec: track?.codec,
    width: track?.displayWidth,
    height: track?.displayHeight,
  };
}

/** A PNG's header holds its width and height at bytes 16 and 20. */
function readImageSize(content: Buffer) {
  return { width: content.readUInt32BE(16), height: content.readUInt32BE(20) };
}

test('Share opens Subscribe on the free tier', async ({ page }) => {
  await openChalkboard(page, 'showcase');
  await tapShare(page);
  await expect(page.getByRole('button', { name: /^Buy/ })).toBeVisible();
});

test.describe('from the shots chalkboard', () => {
  test.use({ storeAccount: FULL_ACCESS });

  test.beforeEach(({ page }) =>
    openChalkboard(page, 'showcase', { teamId: 'northbridge', categories: ['shots'] }),
  );

  test('acceptance 9: a video of 10 seconds or less reaches the share sheet', async ({ page }) => {
    test.setTimeout(VIDEO_TIMEOUT_MS);
    await openComposer(page);
    await selectOption(page, 'Animation');
    await selectOption(page, '16:9');

    const { name, content } = await shareFile(page);

    expect(name).toBe('chalkline-northbridge-shots.mp4');
    expect(await readVideo(content)).toEqual({
      seconds: expect.closeTo(8),
      codec: 'avc',
      width: 1920,
      height: 1080,
    });
  });

  test.describe('at a fractional screen density', () => {
    test.use({ deviceScaleFactor: 2.625 });

    test('an image is exactly 1080 pixels square', async ({ page }) => {
      await openComposer(page);
      expect(readImageSize((await shareFile(page)).content)).toEqual({ width: 1080, height: 1080 });
    });
  });

  test('an image is exported after a cold start offline', async ({ page, allowConsoleMessage }) => {
    allowConsoleMessage(NETWORK_ERROR);
    await expect.poll(() => readCachedEvents(page, 'showcase')).toBeDefined();
    await enterAirplaneMode(page);
    await page.reload();
    await expect(
      page
        .getByText(/^Offline – last updated/)
        .filter({ visible: true })
        .last(),
    ).toBeVisible();
    await openComposer(page);
    await selectOption(page, '16:9');
    expect(readImageSize((await shareFile(page)).content)).toEqual({ width: 1920, height: 1080 });
  });

  test('an image can be shared after a video is cancelled', async ({ page }) => {
    await openComposer(page);
    await selectOption(page, 'Animation');
    await tapShare(page);
    await page.getByRole('button', { name: 'Cancel' }).tap();
    await expect(page.getByRole('progressbar')).toBeHidden();
    await selectOption(page, 'Image');
    expect((await shareFile(page)).name).toMatch(/\.png$/);
  });

  test('a failed video suggests an image', async ({ page }) => {
    await openComposer(page);
    await breakVideoEncoder(page);
    await selectOption(page, 'Animation');
    await tapShare(page);
    await expect(page.getByText("Couldn't create video – try an image")).toBeVisible();
  });

  test('denied photo permission blocks only saving', async ({ page }) => {
    await openComposer(page);
    await denyPhotoPermission(page);
    await page.getByRole('button', { name: 'Save to device' }).tap();
    await expect(page.getByText(/^Allow photo access to save/)).toBeVisible();
    expect((await shareFile(page)).name).toMatch(/\.png$/);
  });

  test('the card keeps the period', async ({ page }) => {
    await selectPeriodPreset(page, '2nd half');
    await expect(await openComposer(page)).toHaveAccessibleName(/^Northbridge .+ \(2nd half\)\.$/);
  });

  test('the halves view shares both halves', async ({ page }) => {
    await selectPeriodPreset(page, '1st v 2nd half');
    await expect(await openComposer(page)).toContainText(/1ST HALF.+2ND HALF/);
  });
});

test.describe('the composer opens from', () => {
  test.use({ storeAccount: FULL_ACCESS });

  test('a comparison', async ({ page }) => {
    await page.goto('/matches/showcase/compare');
    await page.getByRole('radio', { name: 'Teams' }).tap();
    await expect(await openComposer(page)).toContainText('NORTHBRIDGE V CALDER');
  });

  test('a player', async ({ page }) => {
    await page.goto('/matches/showcase/players/northbridge-9');
    await expect(await openComposer(page)).toContainText('ACTIONS BY ZONE');
  });

  test('a build-up', async ({ page }) => {
    await page.goto('/matches/showcase/build-ups');
    await expect(await openComposer(page, /^Share the .+ goal$/)).toContainText("' GOAL");
  });

  test('the influence view', async ({ page }) => {
    await page.goto('/matches/showcase/players');
    await expect(await openComposer(page)).toContainText('NORTHBRIDGE · INFLUENCE');
  });

  test('the pass network', async ({ page }) => {
    await page.goto('/matches/showcase/players');
    await page.getByRole('radio', { name: 'Pass network' }).tap();
    await expect(await openComposer(page)).toContainText('NORTHBRIDGE · PASS NETWORK');
  });
});
