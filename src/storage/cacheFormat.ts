import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

/** Raise this when a cached type changes. Files of another version are downloaded again. */
const FORMAT_VERSION = 1;

export function hashText(text: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}

async function buildHeader(json: string): Promise<string> {
  return `${FORMAT_VERSION} ${await hashText(json)}`;
}

/** Returns the text of a cache file: a line with the format version and a checksum, then JSON. */
export async function encodeCacheFile(value: unknown): Promise<string> {
  const json = JSON.stringify(value);
  return `${await buildHeader(json)}\n${json}`;
}

/** Returns null when `text` is damaged or of another format version. */
export async function decodeCacheFile<Value>(text: string): Promise<Value | null> {
  const headerLength = text.indexOf('\n');
  const json = text.slice(headerLength + 1);
  return text.slice(0, headerLength) === (await buildHeader(json)) ? JSON.parse(json) : null;
}
