import type { View } from 'react-native';

export interface ViewCapture {
  /** Writes `view`, at its size in device pixels, to a temporary image. Resolves to the image's URI. */
  captureView(view: View, format: 'png' | 'jpg'): Promise<string>;
  releaseCapture(imageUri: string): void;
}

export interface VideoSettings {
  /** In pixels. Both sides must be even. */
  width: number;
  height: number;
  frameRate: number;
  bitRate: number;
}

/** Writes one H.264 MP4 at a time. Each `start` is followed by a successful `finish`, or by `cancel`. */
export interface VideoEncoder {
  start(outputUri: string, settings: VideoSettings): Promise<void>;
  /** Appends one image as `frameCount` consecutive frames. */
  appendFrames(imageUri: string, frameCount: number): Promise<void>;
  finish(): Promise<void>;
  /** Releases the encoder. The caller deletes the partial file. */
  cancel(): Promise<void>;
}

/** A temporary directory for finished images and videos. */
export interface ExportDirectory {
  /** Returns the URI at which `fileName` can be written. */
  prepareFile(fileName: string): string;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  deleteFiles(): void;
}

export interface ExportedFile {
  uri: string;
  mimeType: 'image/png' | 'video/mp4';
}

export interface ShareSheet {
  /** Resolves when the sheet closes. The receiving app may read the file after that. */
  shareFile(file: ExportedFile): Promise<void>;
}

export interface PhotoLibrary {
  /** Asks for permission to add to the library, and resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  saveFile(file: ExportedFile): Promise<void>;
  /** Opens the system page on which a refused permission can be granted. */
  openSettings(): Promise<void>;
}

/** What turns a view into a file, and hands that file over. */
export interface MediaServices {
  viewCapture: ViewCapture;
  videoEncoder: VideoEncoder;
  exportDirectory: ExportDirectory;
  shareSheet: ShareSheet;
  photoLibrary: PhotoLibrary;
}
