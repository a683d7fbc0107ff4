import { AppError } from './AppError';

const BACKUP_FORMAT = 'dapple-backup';
const BACKUP_VERSION = 1;

export const MANIFEST_PATH = 'manifest.json';
export const RECORD_PATHS = {
  bumps: 'bumps.jsonl',
  scans: 'scans.jsonl',
  messages: 'messages.jsonl',
};
export const getPhotoPath = (fileName) => `photos/${fileName}`;

export const BACKUP_MAX_BYTES = 10_000_000_000;
export const PHOTO_MAX_BYTES = 25_000_000;
export const PHOTO_MAX_COUNT = 50_000;
/** Records are held in memory during a transfer, unlike photos. */
export const RECORDS_MAX_BYTES = 100_000_000;

/** An upper bound of the zip headers for one entry whose path has the maximum length. */
const ENTRY_OVERHEAD_BYTES = 300;

export const sumSizes = (files) => files.reduce((total, file) => total + file.size, 0);

export function checkLimit(name, value, limit) {
  if (value > limit) {
    throw new AppError('backup_too_large', `${name} is ${value}, above the limit of ${limit}`);
  }
}

/**
 * Applies the size limits that export and import share, and returns an upper bound of the size of
 * the uncompressed archive.
 *
 * @param {{recordFiles: {size: number}[], photoFiles: {size: number}[]}} contents
 */
export function checkBackupSize({ recordFiles, photoFiles }) {
  checkLimit('Record size', sumSizes(recordFiles), RECORDS_MAX_BYTES);
  checkLimit('Photo count', photoFiles.length, PHOTO_MAX_COUNT);
  for (const { size } of photoFiles) checkLimit('Photo size', size, PHOTO_MAX_BYTES);
  const files = [...recordFiles, ...photoFiles];
  // The manifest and the end of the central directory count as one entry each.
  const archiveBytes = sumSizes(files) + (files.length + 2) * ENTRY_OVERHEAD_BYTES;
  checkLimit('Archive size', archiveBytes, BACKUP_MAX_BYTES);
  return archiveBytes;
}

/** Returns a zip entry's name with `/` separators. Throws when it leaves the archive's root. */
export function normalizeEntryPath(entryName) {
  const segments = entryName.split(/[/\\]/);
  if (/^([/\\]|[a-z]:)/i.test(entryName) || entryName.includes('\0') || segments.includes('..')) {
    throw new AppError('backup_unsafe_path', 'An entry path is absolute or leaves the archive');
  }
  return segments.join('/');
}

export function createManifest(now) {
  return { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt: now.toISOString() };
}

export function checkManifest(manifest) {
  if (manifest?.format !== BACKUP_FORMAT) {
    throw new AppError('backup_foreign', `The manifest's format is not ${BACKUP_FORMAT}`);
  }
  const { version } = manifest;
  if (!Number.isInteger(version) || version < 1) {
    throw new AppError('backup_damaged', "The manifest's version is not a positive integer");
  }
  if (version > BACKUP_VERSION) {
    throw new AppError(
      'backup_newer',
      `Backup version ${version} is newer than the supported version ${BACKUP_VERSION}`,
    );
  }
}
