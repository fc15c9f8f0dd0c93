import { domToBlob } from 'modern-screenshot';

import type { ExportedFile, MediaServices } from '@/services/media';

import { BrowserFiles } from './browserFiles';
import { createBrowserVideoEncoder } from './browserVideoEncoder';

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
      // view-shot's own web capture uses html2canvas, which loses the fonts of SVG text.
      async captureView(view, format) {
        const element = view as unknown as HTMLElement;
        const { width, height } = getComputedStyle(element);
        const image = await domToBlob(element, {
          type: MIME_TYPES[format],
          quality: 0.95,
          // Half a pixel more, as the library rounds the scaled size down.
          width: parseFloat(width) + 0.5 / devicePixelRatio,
          height: parseFloat(height) + 0.5 / devicePixelRatio,
          scale: devicePixelRatio,
        });
        files.write(CAPTURE_URI, image);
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
