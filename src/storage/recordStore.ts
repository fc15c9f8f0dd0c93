import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

export interface RecordStoreOptions<UserRecord> {
  /** The prefix of the storage keys. It never changes after a release. */
  name: string;
  /** The current format of a record. */
  schema: z.ZodType<UserRecord>;
  getId: (record: UserRecord) => string;
  /** The migration at index 0 turns format 1 into 2, and so on. The format version is their count plus one. */
  migrations?: ((record: unknown) => unknown)[];
}

export interface RecordStore<UserRecord> {
  name: string;
  /** Leaves out any record that is unreadable or of a later format, and keeps it in storage. */
  list(): Promise<UserRecord[]>;
  /** Creates or replaces a record. Rejects when it is invalid or cannot be written. */
  save(record: UserRecord): Promise<void>;
  delete(id: string): Promise<void>;
}

const envelopeSchema = z.object({ version: z.int().min(1), record: z.unknown() });

/** Stores what the user creates, one AsyncStorage row per record, so that no record can damage another. */
export function createRecordStore<UserRecord>({
  name,
  schema,
  getId,
  migrations = [],
}: RecordStoreOptions<UserRecord>): RecordStore<UserRecord> {
  const keyPrefix = `${name}/`;
  const currentVersion = migrations.length + 1;

  function parseRow([key, text]: readonly [string, string | null]): UserRecord[] {
    if (text === null) return [];
    try {
      const { version, record } = envelopeSchema.parse(JSON.parse(text));
      if (version > currentVersion) throw new Error(`version=${version} is above ${currentVersion}`);
      return [schema.parse(migrations.slice(version - 1).reduce((value, migrate) => migrate(value), record))];
    } catch (error) {
      console.warn(`Skipped an unreadable record: key=${key}`, error);
      return [];
    }
  }

  return {
    name,

    async list() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      return keys.length === 0 ? [] : (await AsyncStorage.multiGet(keys)).flatMap(parseRow);
    },
    async save(record) {
      const envelope = { version: currentVersion, record: schema.parse(record) };
      await AsyncStorage.setItem(keyPrefix + getId(record), JSON.stringify(envelope));
    },
    delete: (id) => AsyncStorage.removeItem(keyPrefix + id),
  };
}
