/** Temporary files held in memory, by URI. */
export class BrowserFiles {
  private readonly blobs = new Map<string, Blob>();

  read(uri: string): Blob {
    const blob = this.blobs.get(uri);
    if (!blob) throw new Error(`No file at uri=${uri}`);
    return blob;
  }

  write(uri: string, blob: Blob): void {
    this.blobs.set(uri, blob);
  }

  deleteByPrefix(uriPrefix: string): void {
    for (const uri of this.blobs.keys()) {
      if (uri.startsWith(uriPrefix)) this.blobs.delete(uri);
    }
  }
}
