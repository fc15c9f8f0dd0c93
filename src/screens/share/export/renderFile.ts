import type { View } from 'react-native';

import type { ExportedFile, MediaServices } from '@/services/media';

import {
  BIT_RATE,
  FINAL_FRAME_INDEX,
  FRAME_COUNT,
  FRAME_RATE,
  OUTPUT_SIZES,
  type Aspect,
  type MediaKind,
} from './format';

export interface RenderRequest {
  kind: MediaKind;
  aspect: Aspect;
  /** The file's name without its extension. */
  fileStem: string;
  /** Resolves to the card once it shows `frameIndex`. */
  drawFrame: (frameIndex: number) => Promise<View>;
  signal: AbortSignal;
}

/**
 * Renders the card to a file, which replaces any earlier one in the export directory. If it fails, or
 * `signal` aborts, it rejects and leaves no file behind.
 */
export async function renderFile(media: MediaServices, request: RenderRequest): Promise<ExportedFile> {
  media.exportDirectory.deleteFiles();
  try {
    const file = await (request.kind === 'image' ? renderImage : renderVideo)(media, request);
    throwIfAborted(request.signal);
    return file;
  } catch (error) {
    media.exportDirectory.deleteFiles();
    throw error;
  }
}

async function renderImage(
  media: MediaServices,
  { fileStem, drawFrame }: RenderRequest,
): Promise<ExportedFile> {
  const { viewCapture, exportDirectory } = media;
  const uri = exportDirectory.prepareFile(`${fileStem}.png`);
  const imageUri = await viewCapture.captureView(await drawFrame(FINAL_FRAME_INDEX), 'png');
  try {
    await exportDirectory.copyFile(imageUri, uri);
  } finally {
    viewCapture.releaseCapture(imageUri);
  }
  return { uri, mimeType: 'image/png' };
}

async function renderVideo(media: MediaServices, request: RenderRequest): Promise<ExportedFile> {
  const { videoEncoder, exportDirectory } = media;
  const uri = exportDirectory.prepareFile(`${request.fileStem}.mp4`);
  try {
    await videoEncoder.start(uri, {
      ...OUTPUT_SIZES[request.aspect],
      frameRate: FRAME_RATE,
      bitRate: BIT_RATE,
    });
    for (let frameIndex = 0; frameIndex <= FINAL_FRAME_INDEX; frameIndex += 1) {
      throwIfAborted(request.signal);
      const frameCount = frameIndex === FINAL_FRAME_INDEX ? FRAME_COUNT - FINAL_FRAME_INDEX : 1;
      await encodeView(media, await request.drawFrame(frameIndex), frameCount);
    }
    await videoEncoder.finish();
  } catch (error) {
    await videoEncoder.cancel();
    throw error;
  }
  return { uri, mimeType: 'video/mp4' };
}

async function encodeView(
  { viewCapture, videoEncoder }: MediaServices,
  view: View,
  frameCount: number,
): Promise<void> {
  const imageUri = await viewCapture.captureView(view, 'jpg');
  try {
    await videoEncoder.appendFrames(imageUri, frameCount);
  } finally {
    viewCapture.releaseCapture(imageUri);
  }
}

/** React Native's AbortSignal has no `throwIfAborted` method. */
function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('Rendering was aborted');
}
