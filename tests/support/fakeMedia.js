// Fakes of the capabilities that read or write files. A fake photo is a short text, and encoding
// copies it. Their data properties are for tests to read and set.

import { AppError } from '../../domain/AppError';

export const UNDECODABLE_CONTENT = 'not an image';

let cacheFileCount = 0;

/** Writes `content` to a new file in the cache directory `directoryName`, and returns its URI. */
export function writeCacheFile(fileSystem, directoryName, content) {
  cacheFileCount += 1;
  const uri = `${fileSystem.getCacheDirectoryUri()}${directoryName}/${cacheFileCount}`;
  fileSystem.files.set(uri, Buffer.from(content));
  return uri;
}

export function createFakeMediaPicker(fileSystem) {
  const copyPhoto = (photo) =>
    photo && { uri: writeCacheFile(fileSystem, 'ImagePicker', photo.content), exif: photo.exif };

  const mediaPicker = {
    permissions: { camera: true, library: true },
    /** The `{content, exif}` that the user picks. Null cancels. */
    photo: { content: 'photo' },
    /** The `{content, exif}` that was taken while Android had destroyed the app. */
    pendingPhoto: null,
    requestPermission: async (source) => mediaPicker.permissions[source],
    pickPhoto: async () => copyPhoto(mediaPicker.photo),
    async getPendingPhoto() {
      const photo = copyPhoto(mediaPicker.pendingPhoto);
      mediaPicker.pendingPhoto = null;
      return photo;
    },
  };
  return mediaPicker;
}

export function createFakeImageProcessor(fileSystem) {
  const imageProcessor = {
    /** `{sourceUri, ...options}` for each call of `encodeJpeg`. */
    encodeCalls: [],
    cacheClearCount: 0,
    clearCache: async () => void (imageProcessor.cacheClearCount += 1),
    async encodeJpeg(sourceUri, options) {
      imageProcessor.encodeCalls.push({ sourceUri, ...options });
      const bytes = fileSystem.files.get(sourceUri);
      if (!bytes || bytes.toString() === UNDECODABLE_CONTENT) {
        throw new AppError('photo_undecodable', `${sourceUri} could not be decoded`);
      }
      return {
        uri: writeCacheFile(fileSystem, 'ImageManipulator', bytes),
        base64: options.includeBase64 ? bytes.toString('base64') : undefined,
      };
    },
  };
  return imageProcessor;
}

export function createFakeDocumentPicker(fileSystem) {
  const documentPicker = {
    /** The contents of the file that the user picks. Null cancels. */
    fileBytes: null,
    pickFile: async () =>
      documentPicker.fileBytes &&
      writeCacheFile(fileSystem, 'DocumentPicker', documentPicker.fileBytes),
  };
  return documentPicker;
}

export function createFakePrinter(fileSystem) {
  const htmlDocuments = [];
  return {
    htmlDocuments,
    async printToFile(html) {
      htmlDocuments.push(html);
      return writeCacheFile(fileSystem, 'Print', html);
    },
  };
}

export function createFakeSharing(fileSystem) {
  const sharedFiles = [];
  return {
    sharedFiles,
    async shareFile(uri, extension) {
      if (!fileSystem.files.has(uri)) throw new Error(`ENOENT: ${uri}`);
      sharedFiles.push({ uri, extension, bytes: fileSystem.files.get(uri) });
    },
  };
}
