const EXPORT_DIRECTORY_NAME = 'Exports';

/** The cache directories in which this app and its Expo libraries leave copies of user data. */
const DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

export function createTemporaryFiles({ fileSystem }) {
  const getDirectoryUri = (name) => `${fileSystem.getCacheDirectoryUri()}${name}/`;

  return {
    /**
     * Returns the URI for a file to share, and removes earlier exports. An export outlives its share
     * sheet because the receiving app on Android reads it after the sheet has closed.
     */
    async prepareExportUri(fileName) {
      const directoryUri = getDirectoryUri(EXPORT_DIRECTORY_NAME);
      await fileSystem.deleteDirectory(directoryUri);
      await fileSystem.createDirectory(directoryUri);
      return `${directoryUri}${fileName}`;
    },

    async deleteAll() {
      for (const name of DIRECTORY_NAMES) await fileSystem.deleteDirectory(getDirectoryUri(name));
    },
  };
}
