import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
/** Ignored by Git: each stack's database, and the exported previews. */
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', '.data');

export function getDataDirectory(basePort: number): string {
  return path.join(DATA_DIRECTORY, String(basePort));
}

/** The JSON Lines file to which the SMTP sink appends each mail. */
export function getMailboxPath(dataDirectory: string): string {
  return path.join(dataDirectory, 'mail.jsonl');
}
