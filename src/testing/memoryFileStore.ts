import type { FileStore } from '@/services/fileStore';

export function createMemoryFileStore(): FileStore & { files: Map<string, string> } {
  const files = new Map<string, string>();
  return {
    files,
    read: async (name) => files.get(name) ?? null,
    write: async (name, text) => void files.set(name, text),
    delete: async (name) => void files.delete(name),
    list: async () => [...files].map(([name, text]) => ({ name, byteCount: Buffer.byteLength(text) })),
    clear: async () => files.clear(),
  };
}
