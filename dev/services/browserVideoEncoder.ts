import { BufferTarget, CanvasSource, Mp4OutputFormat, Output } from 'mediabunny';

import type { VideoEncoder, VideoSettings } from '@/services/media';

import type { BrowserFiles } from './browserFiles';

function createRecording(outputUri: string, { width, height, frameRate, bitRate }: VideoSettings) {
  const canvas = new OffscreenCanvas(width, height);
  const source = new CanvasSource(canvas, { codec: 'avc', bitrate: bitRate, keyFrameInterval: 1 });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
    target: new BufferTarget(),
  });
  output.addVideoTrack(source, { frameRate });
  return { outputUri, frameRate, canvas, source, output, frameIndex: 0 };
}

type Recording = ReturnType<typeof createRecording>;

/** Encodes a real H.264 MP4 with WebCodecs. */
export function createBrowserVideoEncoder(files: BrowserFiles): VideoEncoder {
  let recording: Recording | null = null;

  function getRecording(): Recording {
    if (!recording) throw new Error('No video is in progress: call start first');
    return recording;
  }

  return {
    async start(outputUri, settings) {
      recording = createRecording(outputUri, settings);
      await recording.output.start();
    },
    async appendFrames(imageUri, frameCount) {
      const current = getRecording();
      const { canvas, source, frameRate } = current;
      const image = await createImageBitmap(files.read(imageUri));
      canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
      image.close();
      for (let index = 0; index < frameCount; index += 1) {
        await source.add(current.frameIndex / frameRate, 1 / frameRate);
        current.frameIndex += 1;
      }
    },
    async finish() {
      const { output, outputUri } = getRecording();
      await output.finalize();
      files.write(outputUri, new Blob([output.target.buffer!], { type: 'video/mp4' }));
      recording = null;
    },
    async cancel() {
      await recording?.output.cancel();
      recording = null;
    },
  };
}
