/** Exports the iOS and Android release bundles, and fails if either holds development or test code. */
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE = /^\/?(dev|e2e|bench|src\/testing|node_modules\/(react-native-web|mediabunny))\//;

function readBundleSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name) => JSON.parse(readFileSync(path.join(bundleDirectory, name), 'utf8')).sources as string[],
    );
}

const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'chalkline-export-'));
try {
  // Hermes has no compiler for Linux on Arm.
  const bytecodeFlag = os.platform() === 'linux' && os.arch() === 'arm64' ? '--no-bytecode' : '';
  execSync(`expo export --source-maps ${bytecodeFlag} --output-dir "${outputDirectory}"`, {
    env: { ...process.env, CHALKLINE_SERVER_URL: 'https://chalkline.example.com' },
    stdio: 'inherit',
  });

  for (const platform of PLATFORMS) {
    const sources = readBundleSources(outputDirectory, platform);
    assert(sources.includes('/App.tsx'), `The ${platform} source map does not list /App.tsx.`);
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
    assert.deepEqual(forbiddenSources, [], `The ${platform} bundle holds development or test code.`);
    console.log(`${platform}: ${sources.length} modules, none of them development or test code.`);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
