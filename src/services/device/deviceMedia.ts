import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { getVideoEncoderModule } from '../../../modules/video-encoder';
import type { MediaServices } from '../media';

const JPEG_QUALITY = 0.95;
const IS_WRITE_ONLY = true;

export function createDeviceMedia(): MediaServices {
  const encoder = getVideoEncoderModule();
  const directory = new Directory(Paths.cache, 'exports');
  return {
    viewCapture: {
      // No width or height: view-shot reads them as points on iOS and as pixels on Android.
      captureView: (view, format) => captureRef(view, { format, quality: JPEG_QUALITY, result: 'tmpfile' }),
      releaseCapture,
    },
    videoEncoder: {
      start: (outputUri, { width, height, frameRate, bitRate }) =>
        encoder.start(outputUri, width, height, frameRate, bitRate),
      appendFrames: (imageUri, frameCount) => encoder.appendFrames(imageUri, frameCount),
      finish: () => encoder.finish(),
      cancel: () => encoder.cancel(),
    },
    exportDirectory: {
      prepareFile(fileName) {
        directory.create({ idempotent: true });
        return new File(directory, fileName).uri;
      },
      copyFile: (sourceUri, destinationUri) => new File(sourceUri).copy(new File(destinationUri)),
      deleteFiles() {
        if (directory.exists) directory.delete();
      },
    },
    shareSheet: {
      shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
    },
    photoLibrary: {
      requestPermission: async () => (await requestPermissionsAsync(IS_WRITE_ONLY, [])).granted,
      async saveFile({ uri }) {
        await Asset.create(uri);
      },
      openSettings: () => Linking.openSettings(),
    },
  };
}
