import { strToU8, zipSync } from 'fflate';
import { createPhoto } from './device';
import { createHistory } from './records';

const CENTRAL_HEADER_SIZE = 46;
const CENTRAL_FIELD_OFFSETS = { flags: 8, compressedSize: 20, size: 24, headerOffset: 42 };

export const encodeJson = (value) => strToU8(JSON.stringify(value));
const encodeLines = (records) => strToU8(records.map((item) => JSON.stringify(item)).join('\n'));

/** Returns a backup's files by path. It does not validate `overrides`, unlike the export. */
export function createBackupFiles(overrides) {
  const { bumps, scans, messages } = { ...createHistory(), ...overrides };
  const photos = scans.map(({ id }) => [`photos/${id}.jpg`, createPhoto(id)]);
  return {
    'manifest.json': encodeJson({ format: 'dapple-backup', version: 1 }),
    'bumps.jsonl': encodeLines(bumps),
    'scans.jsonl': encodeLines(scans),
    'messages.jsonl': encodeLines(messages),
    ...Object.fromEntries(photos),
  };
}

/** Zips a valid backup in which `fileOverrides` add, replace or, when null, remove files. */
export function createArchive(fileOverrides, zipOptions) {
  const files = Object.entries({ ...createBackupFiles(), ...fileOverrides });
  return Buffer.from(zipSync(Object.fromEntries(files.filter(([, bytes]) => bytes)), zipOptions));
}

/** Overwrites one field, and for `flags` also the method after it, in an entry's central header. */
export function setCentralField(archive, path, fieldName, value) {
  const headerOffset = archive.lastIndexOf(path) - CENTRAL_HEADER_SIZE;
  archive.writeUInt32LE(value, headerOffset + CENTRAL_FIELD_OFFSETS[fieldName]);
}
