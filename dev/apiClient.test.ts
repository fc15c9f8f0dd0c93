import { execSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const projectDirectory = path.join(__dirname, '..');

function readSourceFiles(directory: string) {
  const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  return Object.fromEntries(
    fileNames
      .filter((fileName) => fileName.endsWith('.ts'))
      .map((fileName) => [fileName, readFileSync(path.join(directory, fileName), 'utf8')]),
  );
}

test('the API client is current; `npm run generate:api` updates it', () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'chalkline-api-'));
  try {
    execSync('npx openapi-ts --silent', {
      cwd: projectDirectory,
      env: { ...process.env, API_CLIENT_DIRECTORY: outputDirectory },
    });

    expect(readSourceFiles(path.join(projectDirectory, 'src/api/generated'))).toEqual(
      readSourceFiles(outputDirectory),
    );
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
});
