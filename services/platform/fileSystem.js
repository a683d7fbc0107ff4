import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { excludeFromBackup } from '../../modules/backup-exclusion';

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

/** Directory URIs end with a slash. Deleting an entry that does not exist succeeds. */
export const fileSystem = {
  getDocumentDirectoryUri: () => Paths.document.uri,
  getCacheDirectoryUri: () => Paths.cache.uri,
  getFreeBytes: async () => Paths.availableDiskSpace,

  /** The documents directory holds both the photos and the SQLite files. */
  excludeDocumentsFromBackup: () => excludeFromBackup(Paths.document.uri),

  createDirectory: async (uri) =>
    new Directory(uri).create({ idempotent: true, intermediates: true }),
  deleteDirectory: async (uri) => deleteIfPresent(new Directory(uri)),

  hasFile: async (uri) => new File(uri).exists,
  deleteFile: async (uri) => deleteIfPresent(new File(uri)),
  moveFile: async (sourceUri, destinationUri) =>
    new File(sourceUri).move(new File(destinationUri), { overwrite: true }),
  writeBase64: async (uri, base64) => new File(uri).write(base64, { encoding: 'base64' }),

  /** Opens a file for random access. `read` returns fewer bytes at the end of the file. */
  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      size: handle.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },

  /** Creates or replaces a file, for sequential writes. */
  async openWriter(uri) {
    const file = new File(uri);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },
};
