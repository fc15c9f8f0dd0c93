import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { FULL_MATCH_RANGE } from '@/stats';
import { usePreferencesStore } from '@/storage/preferences';
import { buildEvents, MATCH_ID } from '@/testing/builders';
import { buildMatchData } from '@/testing/buildMatchData';
import { createFakeMedia } from '@/testing/fakeMedia';
import { renderWithProviders } from '@/testing/render';

import { Composer } from './Composer';
import { buildChalkboardScene } from './scenes/chalkboardScenes';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const IMAGE = { uri: 'file:///exports/chalkline-harbour-passes.png', mimeType: 'image/png' };
const scene = buildChalkboardScene(
  {
    kind: 'chalkboard',
    matchId: MATCH_ID,
    range: FULL_MATCH_RANGE,
    filter: { teamId: 'home', categories: ['passes'] },
  },
  buildMatchData({ events: buildEvents(2) }),
)!;

function renderComposer() {
  const media = createFakeMedia();
  renderWithProviders(<Composer scene={scene} />, { tier: 'full', services: { media } });
  fireEvent(screen.getByLabelText(scene.text), 'layout', {
    nativeEvent: { layout: { width: 358, height: 358 } },
  });
  return media;
}

const press = (name: string, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));
const waitUntilIdle = () => screen.findByRole('button', { name: 'Share', busy: false });

async function startVideo(media: ReturnType<typeof createFakeMedia>) {
  press('Animation', 'radio');
  press('Share');
  await waitFor(() => expect(media.videoEncoder.appendFrames).toHaveBeenCalled());
}

beforeEach(() => {
  jest.useFakeTimers();
  usePreferencesStore.setState({ isCreditEnabled: true });
});
afterEach(() => jest.useRealTimers());

it('passes an image to the share sheet', async () => {
  const media = renderComposer();
  press('Share');
  await waitUntilIdle();
  expect(media.shareSheet.shareFile).toHaveBeenCalledWith(IMAGE);
});

it('saves an image to the photo library', async () => {
  const media = renderComposer();
  press('Save to device');
  await screen.findByText('Saved to your photos');
  expect(media.photoLibrary.saveFile).toHaveBeenCalledWith(IMAGE);
});

it('renders once when the same card is saved and then shared', async () => {
  const media = renderComposer();
  press('Save to device');
  await screen.findByText('Saved to your photos');
  press('Share');
  await waitUntilIdle();
  expect(media.viewCapture.captureView).toHaveBeenCalledTimes(1);
});

it('renders again after the credit changes', async () => {
  const media = renderComposer();
  press('Share');
  await waitUntilIdle();
  press('Credit the app', 'switch');
  press('Share');
  await waitUntilIdle();
  expect(media.viewCapture.captureView).toHaveBeenCalledTimes(2);
});

it('deletes the shared file when it closes', async () => {
  const media = renderComposer();
  press('Share');
  await waitUntilIdle();
  screen.unmount();
  expect(media.fileUris.size).toBe(0);
});

it('says when saving fails', async () => {
  renderComposer().photoLibrary.saveFile.mockRejectedValue(new Error('Disk full'));
  press('Save to device');
  expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
});

describe('with photo permission denied', () => {
  async function denySaving() {
    const media = renderComposer();
    media.photoLibrary.requestPermission.mockResolvedValue(false);
    press('Save to device');
    await screen.findByText(/^Allow photo access/);
    return media;
  }

  it('renders nothing', async () => {
    const media = await denySaving();
    expect(media.viewCapture.captureView).not.toHaveBeenCalled();
  });

  it('still shares', async () => {
    const media = await denySaving();
    press('Share');
    await waitUntilIdle();
    expect(media.shareSheet.shareFile).toHaveBeenCalledWith(IMAGE);
  });

  it('offers the system settings', async () => {
    const media = await denySaving();
    press('Settings');
    expect(media.photoLibrary.openSettings).toHaveBeenCalled();
  });
});

describe('a video', () => {
  it('suggests an image when it fails', async () => {
    const media = renderComposer();
    media.videoEncoder.appendFrames.mockRejectedValue(new Error('Encoder failed'));
    await startVideo(media);
    expect(await screen.findByText("Couldn't create video – try an image")).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', 'button'],
    ['16:9', 'radio'],
  ])('stops without sharing or an error after %s is pressed', async (name, role) => {
    const media = renderComposer();
    await startVideo(media);
    press(name, role);
    await waitUntilIdle();
    expect(media.shareSheet.shareFile).not.toHaveBeenCalled();
    expect(screen.queryByText(/^Couldn't/)).toBeNull();
  });

  it('releases the encoder and its files when the composer closes', async () => {
    const media = renderComposer();
    await startVideo(media);
    screen.unmount();
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(media.videoEncoder.cancel).toHaveBeenCalled();
    expect(media.fileUris.size).toBe(0);
  });
});

it.each([
  [true, 'Harbour completed 2 of 2 passes against Moorland. Made with Chalkline.'],
  [false, 'Harbour completed 2 of 2 passes against Moorland.'],
])('copies the share text with isCreditEnabled=%p', async (isCreditEnabled, expectedText) => {
  usePreferencesStore.setState({ isCreditEnabled });
  renderComposer();
  press('Copy');
  await screen.findByText(/^Copied/);
  expect(setStringAsync).toHaveBeenLastCalledWith(expectedText);
});
