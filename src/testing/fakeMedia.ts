import type { ExportedFile, VideoSettings } from '@/services/media';

/** Media services that record their calls. `fileUris` holds the temporary files that exist. */
export function createFakeMedia() {
  const fileUris = new Set<string>();
  let captureCount = 0;
  return {
    fileUris,
    viewCapture: {
      captureView: jest.fn(async (_view: unknown, format: string) => {
        captureCount += 1;
        const uri = `file:///captures/${captureCount}.${format}`;
        fileUris.add(uri);
        return uri;
      }),
      releaseCapture: (uri: string) => void fileUris.delete(uri),
    },
    videoEncoder: {
      start: jest.fn<Promise<void>, [string, VideoSettings]>(
        async (outputUri) => void fileUris.add(outputUri),
      ),
      appendFrames: jest.fn<Promise<void>, [string, number]>(async () => {}),
      finish: jest.fn(async () => {}),
      cancel: jest.fn(async () => {}),
    },
    exportDirectory: {
      prepareFile: (fileName: string) => `file:///exports/${fileName}`,
      copyFile: jest.fn(async (_sourceUri: string, uri: string) => void fileUris.add(uri)),
      deleteFiles: () => {
        fileUris.forEach((uri) => uri.startsWith('file:///exports/') && fileUris.delete(uri));
      },
    },
    shareSheet: { shareFile: jest.fn<Promise<void>, [ExportedFile]>(async () => {}) },
    photoLibrary: {
      requestPermission: jest.fn(async () => true),
      saveFile: jest.fn<Promise<void>, [ExportedFile]>(async () => {}),
      openSettings: jest.fn(async () => {}),
    },
  };
}
