import type { View } from 'react-native';

import { createFakeMedia } from '@/testing/fakeMedia';

import { FINAL_FRAME_INDEX, FRAME_RATE } from './format';
import { renderFile, type RenderRequest } from './renderFile';

const view = {} as View;

function buildRequest(overrides: Partial<RenderRequest> = {}): RenderRequest {
  return {
    kind: 'animation',
    aspect: 'square',
    fileStem: 'card',
    drawFrame: async () => view,
    signal: new AbortController().signal,
    ...overrides,
  };
}

function buildRequestAbortedAt(abortFrameIndex: number, kind: RenderRequest['kind'] = 'animation') {
  const controller = new AbortController();
  const drawFrame = async (frameIndex: number) => {
    if (frameIndex === abortFrameIndex) controller.abort();
    return view;
  };
  return buildRequest({ kind, drawFrame, signal: controller.signal });
}

describe('an image', () => {
  it('shows the finished board', async () => {
    const drawFrame = jest.fn(async () => view);
    await renderFile(createFakeMedia(), buildRequest({ kind: 'image', drawFrame }));
    expect(drawFrame.mock.calls).toEqual([[FINAL_FRAME_INDEX]]);
  });

  it('is the only file left, even after an earlier export', async () => {
    const media = createFakeMedia();
    await renderFile(media, buildRequest());
    await renderFile(media, buildRequest({ kind: 'image' }));
    expect([...media.fileUris]).toEqual(['file:///exports/card.png']);
  });

  it('leaves no file when the copy fails', async () => {
    const media = createFakeMedia();
    media.exportDirectory.copyFile.mockRejectedValue(new Error('Disk full'));
    await expect(renderFile(media, buildRequest({ kind: 'image' }))).rejects.toThrow('Disk full');
    expect(media.fileUris.size).toBe(0);
  });

  it('leaves no file when aborted', async () => {
    const media = createFakeMedia();
    await expect(renderFile(media, buildRequestAbortedAt(FINAL_FRAME_INDEX, 'image'))).rejects.toThrow(
      'aborted',
    );
    expect(media.fileUris.size).toBe(0);
  });
});

describe('a video', () => {
  it('lasts eight seconds', async () => {
    const media = createFakeMedia();
    await renderFile(media, buildRequest());
    const frameCount = media.videoEncoder.appendFrames.mock.calls.reduce((sum, [, count]) => sum + count, 0);
    expect(frameCount / FRAME_RATE).toBe(8);
  });

  it.each([
    ['square', 1080],
    ['wide', 1920],
  ] as const)('is 1080p when %s', async (aspect, width) => {
    const media = createFakeMedia();
    await renderFile(media, buildRequest({ aspect }));
    expect(media.videoEncoder.start.mock.calls[0]?.[1]).toMatchObject({ width, height: 1080 });
  });

  it('keeps one captured frame on disk at a time', async () => {
    const media = createFakeMedia();
    const captureCounts = new Set<number>();
    media.videoEncoder.appendFrames.mockImplementation(async () => {
      captureCounts.add([...media.fileUris].filter((uri) => uri.endsWith('.jpg')).length);
    });
    await renderFile(media, buildRequest());
    expect([...captureCounts]).toEqual([1]);
  });

  it('captures no further frame once aborted', async () => {
    const media = createFakeMedia();
    await expect(renderFile(media, buildRequestAbortedAt(2))).rejects.toThrow('aborted');
    expect(media.viewCapture.captureView).toHaveBeenCalledTimes(3);
  });

  it('releases the encoder once aborted', async () => {
    const media = createFakeMedia();
    await expect(renderFile(media, buildRequestAbortedAt(2))).rejects.toThrow('aborted');
    expect(media.videoEncoder.cancel).toHaveBeenCalledTimes(1);
  });

  it.each([2, FINAL_FRAME_INDEX])('leaves no file when aborted at frame %i', async (frameIndex) => {
    const media = createFakeMedia();
    await expect(renderFile(media, buildRequestAbortedAt(frameIndex))).rejects.toThrow('aborted');
    expect(media.fileUris.size).toBe(0);
  });

  it.each(['start', 'appendFrames', 'finish'] as const)('leaves no file when %s fails', async (method) => {
    const media = createFakeMedia();
    media.videoEncoder[method].mockRejectedValue(new Error('Encoder failed'));
    await expect(renderFile(media, buildRequest())).rejects.toThrow('Encoder failed');
    expect(media.fileUris.size).toBe(0);
  });

  it('leaves no file when a capture fails', async () => {
    const media = createFakeMedia();
    media.viewCapture.captureView.mockRejectedValue(new Error('Capture failed'));
    await expect(renderFile(media, buildRequest())).rejects.toThrow('Capture failed');
    expect(media.fileUris.size).toBe(0);
  });
});
