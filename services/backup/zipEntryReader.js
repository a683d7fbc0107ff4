import { Inflate, ZipPassThrough } from 'fflate';
import { AppError } from '../../domain/AppError';
import { readChunks } from './fileAccess';

const STORED_METHOD = 0;
const DEFLATED_METHOD = 8;

/** Deflate expands at most 1,032 times, so one chunk inflates to at most 17 MB. */
const DEFLATED_CHUNK_BYTES = 16 * 1024;

/** fflate exposes its CRC-32 only through the `crc` of a zip entry. */
function createChecksum() {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  return {
    update: (chunk) => entry.push(chunk),
    computeDigest() {
      entry.push(new Uint8Array(0), true);
      return entry.crc >>> 0;
    },
  };
}

function readStoredChunks(reader, { dataOffset, compressedSize }, onChunk) {
  return readChunks(reader, { offset: dataOffset, length: compressedSize }, onChunk);
}

function readDeflatedChunks(reader, { dataOffset, compressedSize }, onChunk) {
  const inflatedChunks = [];
  const inflater = new Inflate((chunk) => inflatedChunks.push(chunk));
  let remainingBytes = compressedSize;
  const range = { offset: dataOffset, length: compressedSize, chunkBytes: DEFLATED_CHUNK_BYTES };
  return readChunks(reader, range, async (deflatedChunk) => {
    remainingBytes -= deflatedChunk.length;
    try {
      inflater.push(deflatedChunk, remainingBytes === 0);
    } catch (cause) {
      throw new AppError('backup_damaged', `Invalid deflate data at ${dataOffset}`, { cause });
    }
    for (const chunk of inflatedChunks.splice(0)) await onChunk(chunk);
  });
}

const CHUNK_READERS = { [STORED_METHOD]: readStoredChunks, [DEFLATED_METHOD]: readDeflatedChunks };

/**
 * Awaits `onChunk(bytes)` for each part of an entry's content. It never delivers more than the
 * declared size, and rejects after the last part when the size or the checksum differs.
 *
 * @param {import('./zipDirectory').ZipEntry} entry
 */
export async function readZipEntry(reader, entry, onChunk) {
  const readEntryChunks = CHUNK_READERS[entry.method];
  if (entry.isEncrypted || !readEntryChunks) {
    throw new AppError(
      'backup_foreign',
      `An entry is encrypted or uses the unsupported method ${entry.method}`,
    );
  }
  const checksum = createChecksum();
  let byteCount = 0;
  await readEntryChunks(reader, entry, (chunk) => {
    byteCount += chunk.length;
    if (byteCount > entry.size) {
      throw new AppError('backup_damaged', `An entry exceeds its declared size of ${entry.size}`);
    }
    checksum.update(chunk);
    return onChunk(chunk);
  });
  if (byteCount !== entry.size || checksum.computeDigest() !== entry.crc) {
    throw new AppError('backup_damaged', `The entry at ${entry.dataOffset} fails its checksum`);
  }
}
