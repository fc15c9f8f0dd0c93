export interface StoredFile {
  name: string;
  byteCount: number;
}

/** A flat directory of text files that the app can download again. */
export interface FileStore {
  /** Resolves to null when the file does not exist. */
  read(name: string): Promise<string | null>;
  /** Atomic: a reader never sees part of `text`, and a write that fails keeps the old file. */
  write(name: string, text: string): Promise<void>;
  /** Succeeds when the file does not exist. */
  delete(name: string): Promise<void>;
  list(): Promise<StoredFile[]>;
  clear(): Promise<void>;
}
