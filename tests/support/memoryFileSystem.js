/** The `fileSystem` capability on a Map. `files` (URI to Buffer) and the options are mutable. */
export function createMemoryFileSystem() {
  const files = new Map();

  function readFile(uri) {
    if (!files.has(uri)) throw new Error(`ENOENT: ${uri}`);
    return files.get(uri);
  }

  const fileSystem = {
    files,
    documentDirectoryUri: 'file:///documents/',
    freeBytes: 64 * 1024 ** 3,

    getDocumentDirectoryUri: () => fileSystem.documentDirectoryUri,
    getCacheDirectoryUri: () => 'file:///cache/',
    getFreeBytes: async () => fileSystem.freeBytes,
    excludeDocumentsFromBackup: async () => {},
    createDirectory: async () => {},
    hasFile: async (uri) => files.has(uri),
    deleteFile: async (uri) => void files.delete(uri),
    writeBase64: async (uri, base64) => void files.set(uri, Buffer.from(base64, 'base64')),

    async deleteDirectory(directoryUri) {
      for (const uri of files.keys()) if (uri.startsWith(directoryUri)) files.delete(uri);
    },

    async moveFile(sourceUri, destinationUri) {
      files.set(destinationUri, readFile(sourceUri));
      files.delete(sourceUri);
    },

    async openReader(uri) {
      const bytes = readFile(uri);
      return {
        size: bytes.length,
        read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
        close: async () => {},
      };
    },

    async openWriter(uri) {
      files.set(uri, Buffer.alloc(0));
      return {
        write: async (bytes) => void files.set(uri, Buffer.concat([readFile(uri), bytes])),
        close: async () => {},
      };
    },
  };
  return fileSystem;
}
