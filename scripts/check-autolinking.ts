/** Fails unless Expo's autolinking finds the video encoder's native class on both platforms. */
import { execSync } from 'node:child_process';

const EXPECTED_CLASSES = {
  apple: 'VideoEncoderModule',
  android: 'app.chalkline.videoencoder.VideoEncoderModule',
};

for (const [platform, className] of Object.entries(EXPECTED_CLASSES)) {
  const resolution = execSync(`expo-modules-autolinking resolve --platform ${platform} --json`, {
    encoding: 'utf8',
  });
  if (!resolution.includes(JSON.stringify(className))) {
    throw new Error(`Autolinking did not resolve className=${className} for platform=${platform}`);
  }
  console.log(`${platform}: ${className} is linked`);
}
