import type { ExportedFile, MediaServices } from '@/services/media';

import { BrowserFiles } from './browserFiles';
import { createBrowserVideoEncoder } from './browserVideoEncoder';
import { captureElement } from './captureElement';

const CAPTURE_URI = 'memory:///capture';
const EXPORT_DIRECTORY_URI = 'memory:///exports/';
const MIME_TYPES = { png: 'image/png', jpg: 'image/jpeg' };

/**
 * The share sheet and the photo library both download the file. Setting `dev.photoPermission` to "denied" in
 * localStorage refuses the library's permission.
 */
export function createBrowserMedia(): MediaServices {
  const files = new BrowserFiles();

  async function downloadFile({ uri }: ExportedFile): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(files.read(uri));
    link.download = uri.slice(EXPORT_DIRECTORY_URI.length);
    link.click();
    URL.revokeObjectURL(link.href);
  }

  return {
    viewCapture: {
      async captureView(view, format) {
        const canvas = await captureElement(view as unknown as HTMLElement);
        // toBlob() would wait for idle time, of which there is none while a video renders.
        const response = await fetch(canvas.toDataURL(MIME_TYPES[format]));
        files.write(CAPTURE_URI, await response.blob());
        return CAPTURE_URI;
      },
      releaseCapture: (imageUri) => files.deleteByPrefix(imageUri),
    },
    videoEncoder: createBrowserVideoEncoder(files),
    exportDirectory: {
      prepareFile: (fileName) => EXPORT_DIRECTORY_URI + fileName,
      copyFile: async (sourceUri, destinationUri) => files.write(destinationUri, files.read(sourceUri)),
      deleteFiles: () => files.deleteByPrefix(EXPORT_DIRECTORY_URI),
    },
    shareSheet: { shareFile: downloadFile },
    photoLibrary: {
      requestPermission: async () => localStorage.getItem('dev.photoPermission') !== 'denied',
      saveFile: downloadFile,
      openSettings: async () => localStorage.removeItem('dev.photoPermission'),
    },
  };
}
