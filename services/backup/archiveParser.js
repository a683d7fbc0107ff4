import { AppError } from '../../domain/AppError';
import {
  BACKUP_MAX_BYTES,
  MANIFEST_PATH,
  RECORD_PATHS,
  checkBackupSize,
  checkLimit,
  checkManifest,
  getPhotoPath,
  normalizeEntryPath,
  sumSizes,
} from '../../domain/backup';
import { checkRecordRelations, parseRecord } from '../../domain/backupRecords';
import { listZipEntries } from './zipDirectory';
import { readZipEntry } from './zipEntryReader';

const PARSED_PERCENT = 5;
const MANIFEST_MAX_BYTES = 64 * 1024;

/** Several times the length of the longest valid record, with every character escaped. */
const LINE_MAX_LENGTH = 256 * 1024;

/** Photos and records never deflate this well. Small files, such as a blank photo, are exempt. */
const MAX_COMPRESSION_RATIO = 200;
const RATIO_EXEMPT_BYTES = 1_000_000;

/** Returns the entries by their path from the manifest's directory, which re-zipping can add. */
function indexEntries(zipEntries) {
  const entries = zipEntries.map((entry) => ({ ...entry, path: normalizeEntryPath(entry.name) }));
  const manifests = entries.filter(({ path }) => path.split('/').pop() === MANIFEST_PATH);
  if (manifests.length !== 1) {
    throw new AppError('backup_foreign', `Expected 1 manifest, found ${manifests.length}`);
  }
  const rootPath = manifests[0].path.slice(0, -MANIFEST_PATH.length);
  const entriesByPath = new Map();
  for (const entry of entries.filter(({ path }) => path.startsWith(rootPath))) {
    const path = entry.path.slice(rootPath.length);
    if (entriesByPath.has(path)) throw new AppError('backup_damaged', 'Two entries share a path');
    entriesByPath.set(path, entry);
  }
  return entriesByPath;
}

function parseJson(text, errorCode) {
  try {
    return JSON.parse(text);
  } catch {
    // The SyntaxError is dropped because it quotes the text, which is private.
    throw new AppError(errorCode, 'An entry is not valid JSON');
  }
}

async function readManifest(reader, entry) {
  if (entry.size > MANIFEST_MAX_BYTES) {
    throw new AppError('backup_foreign', `The manifest exceeds ${MANIFEST_MAX_BYTES} bytes`);
  }
  const decoder = new TextDecoder();
  let text = '';
  await readZipEntry(reader, entry, (chunk) => {
    text += decoder.decode(chunk, { stream: true });
  });
  return parseJson(text, 'backup_foreign');
}

function checkDeclaredSizes(entriesByPath, recordFiles) {
  const photoFiles = [...entriesByPath]
    .filter(([path]) => path.startsWith(getPhotoPath('')) && path.endsWith('.jpg'))
    .map(([, entry]) => entry);
  checkBackupSize({ recordFiles, photoFiles });
  for (const { size, compressedSize } of [...recordFiles, ...photoFiles]) {
    const maxSize = Math.max(RATIO_EXEMPT_BYTES, compressedSize * MAX_COMPRESSION_RATIO);
    checkLimit('Inflated entry size', size, maxSize);
  }
}

async function readRecords(reader, entry, collectionName, advance) {
  const decoder = new TextDecoder();
  const records = [];
  let incompleteLine = '';

  function parseLine(line) {
    if (line.trim()) records.push(parseRecord(collectionName, parseJson(line, 'backup_damaged')));
  }

  await readZipEntry(reader, entry, async (chunk) => {
    const lines = (incompleteLine + decoder.decode(chunk, { stream: true })).split('\n');
    if (lines.some((line) => line.length > LINE_MAX_LENGTH)) {
      throw new AppError('backup_damaged', `A line exceeds ${LINE_MAX_LENGTH} characters`);
    }
    incompleteLine = lines.pop();
    lines.forEach(parseLine);
    await advance(chunk.length);
  });
  parseLine(incompleteLine);
  return records;
}

/**
 * Validates everything in an archive but the photos' content, without writing anything. Resolves
 * with `{records, recordBytes, findPhotoEntry}`.
 */
export async function parseArchive(reader, progress) {
  checkLimit('Archive size', reader.size, BACKUP_MAX_BYTES);
  const entriesByPath = indexEntries(await listZipEntries(reader, progress.checkpoint));
  checkManifest(await readManifest(reader, entriesByPath.get(MANIFEST_PATH)));

  const recordFiles = Object.values(RECORD_PATHS).map((path) => {
    if (!entriesByPath.has(path)) throw new AppError('backup_damaged', `${path} is missing`);
    return entriesByPath.get(path);
  });
  checkDeclaredSizes(entriesByPath, recordFiles);

  const recordBytes = sumSizes(recordFiles);
  const advance = progress.startPhase(PARSED_PERCENT, recordBytes);
  const records = {};
  for (const [name, path] of Object.entries(RECORD_PATHS)) {
    records[name] = await readRecords(reader, entriesByPath.get(path), name, advance);
  }
  checkRecordRelations(records);

  const findPhotoEntry = (fileName) => entriesByPath.get(getPhotoPath(fileName));
  return { records, recordBytes, findPhotoEntry };
}
