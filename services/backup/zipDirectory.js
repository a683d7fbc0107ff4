/**
 * Reads a zip's central directory by random access. fflate's readers do not fit: `unzipSync` needs
 * the whole file in memory, and `Unzip` scans for signatures, which a stored JPEG can contain.
 * Field offsets are those of PKWARE's APPNOTE.TXT, section 4.3.
 */
import { strFromU8 } from 'fflate';
import { AppError } from '../../domain/AppError';
import { checkLimit } from '../../domain/backup';

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };

const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const COMMENT_MAX_BYTES = 0xffff;
const DIRECTORY_MAX_BYTES = 32_000_000;

/**
 * @typedef {object} ZipEntry
 * @property {string} name One character per byte: the names that a backup uses are ASCII.
 * @property {number} method
 * @property {boolean} isEncrypted
 * @property {number} crc
 * @property {number} size
 * @property {number} compressedSize
 * @property {number} dataOffset
 */

const getUint16 = (view, offset) => view.getUint16(offset, true);
const getUint32 = (view, offset) => view.getUint32(offset, true);
const getUint64 = (view, offset) => getUint32(view, offset) + getUint32(view, offset + 4) * 2 ** 32;
const getName = (view, offset, length) =>
  strFromU8(new Uint8Array(view.buffer, view.byteOffset + offset, length), true);

const hasRecord = (view, offset, { signature, size }) =>
  offset >= 0 && offset + size <= view.byteLength && getUint32(view, offset) === signature;

function checkStructure(isValid, message) {
  if (!isValid) throw new AppError('backup_damaged', message);
}

async function readView(reader, offset, length) {
  checkStructure(offset + length <= reader.size, `Offset ${offset} is outside the archive`);
  const bytes = await reader.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

async function readZip64Location(reader, recordOffset) {
  const record = await readView(reader, recordOffset, ZIP64_END_RECORD.size);
  checkStructure(hasRecord(record, 0, ZIP64_END_RECORD), 'The Zip64 end record is missing');
  return { size: getUint64(record, 40), offset: getUint64(record, 48) };
}

/** Returns the central directory's `{offset, size}`, or null when there is no end record. */
async function findDirectory(reader) {
  const tailSize = Math.min(reader.size, ZIP64_LOCATOR.size + END_RECORD.size + COMMENT_MAX_BYTES);
  const tailOffset = reader.size - tailSize;
  const tail = await readView(reader, tailOffset, tailSize);
  for (let index = tailSize - END_RECORD.size; index >= 0; index -= 1) {
    if (!hasRecord(tail, index, END_RECORD)) continue;
    const locatorIndex = index - ZIP64_LOCATOR.size;
    if (hasRecord(tail, locatorIndex, ZIP64_LOCATOR)) {
      return readZip64Location(reader, getUint64(tail, locatorIndex + 8));
    }
    const size = getUint32(tail, index + 12);
    const offset = getUint32(tail, index + 16);
    // The signature can also occur inside a photo. The real record follows the directory.
    if (offset + size === tailOffset + index) return { offset, size };
  }
  return null;
}

/** A file without an end record is truncated when it starts as a zip does, and foreign otherwise. */
async function createMissingDirectoryError(reader) {
  const start = await readView(reader, 0, Math.min(reader.size, 4));
  return 'PK\x03\x04'.startsWith(getName(start, 0, start.byteLength))
    ? new AppError('backup_truncated', 'The archive has no end of central directory record')
    : new AppError('backup_foreign', 'The file is not a zip archive');
}

/** Returns the 64-bit values of the Zip64 field among the extra fields from `start` to `end`. */
function parseZip64Values(view, start, end) {
  for (let offset = start; offset + 4 <= end; offset += 4 + getUint16(view, offset + 2)) {
    if (getUint16(view, offset) !== ZIP64_EXTRA_FIELD_ID) continue;
    const length = Math.floor(Math.min(getUint16(view, offset + 2), end - offset - 4) / 8);
    return Array.from({ length }, (_, index) => getUint64(view, offset + 4 + index * 8));
  }
  return [];
}

function parseCentralHeader(directory, offset) {
  checkStructure(hasRecord(directory, offset, CENTRAL_HEADER), 'A central header is missing');
  const nameOffset = offset + CENTRAL_HEADER.size;
  const nameLength = getUint16(directory, offset + 28);
  const extraOffset = nameOffset + nameLength;
  const commentOffset = extraOffset + getUint16(directory, offset + 30);
  const nextOffset = commentOffset + getUint16(directory, offset + 32);
  checkStructure(nextOffset <= directory.byteLength, 'A central header overruns the directory');

  // The Zip64 field holds the values that are marked as overflowing, in this order.
  const zip64Values = parseZip64Values(directory, extraOffset, commentOffset);
  const [size, compressedSize, headerOffset] = [24, 20, 42]
    .map((fieldOffset) => getUint32(directory, offset + fieldOffset))
    .map((value) => (value === ZIP64_MARKER ? (zip64Values.shift() ?? value) : value));

  const header = {
    name: getName(directory, nameOffset, nameLength),
    isEncrypted: (getUint16(directory, offset + 8) & ENCRYPTED_FLAG) !== 0,
    method: getUint16(directory, offset + 10),
    crc: getUint32(directory, offset + 16),
    size,
    compressedSize,
    headerOffset,
  };
  return { header, nextOffset };
}

/** No checksum covers a name, so its two copies are compared: a damaged one would lose a photo. */
async function readDataOffset(reader, { name, headerOffset }) {
  const view = await readView(reader, headerOffset, LOCAL_HEADER.size + name.length);
  checkStructure(
    hasRecord(view, 0, LOCAL_HEADER) &&
      getUint16(view, 26) === name.length &&
      getName(view, LOCAL_HEADER.size, name.length) === name,
    `The local header at offset ${headerOffset} differs from its central header`,
  );
  return headerOffset + view.byteLength + getUint16(view, 28);
}

/** Entries that share bytes let a small file expand many times over. */
function checkNoOverlap(entries, directoryOffset) {
  const sortedEntries = [...entries].sort((a, b) => a.headerOffset - b.headerOffset);
  sortedEntries.forEach(({ dataOffset, compressedSize }, index) => {
    const nextOffset = sortedEntries[index + 1]?.headerOffset ?? directoryOffset;
    checkStructure(dataOffset + compressedSize <= nextOffset, 'Two entries overlap');
  });
}

/** @returns {Promise<ZipEntry[]>} */
export async function listZipEntries(reader, checkpoint) {
  const location = await findDirectory(reader);
  if (!location) throw await createMissingDirectoryError(reader);
  checkLimit('Central directory size', location.size, DIRECTORY_MAX_BYTES);
  const directory = await readView(reader, location.offset, location.size);

  const entries = [];
  for (let offset = 0; offset < directory.byteLength;) {
    const { header, nextOffset } = parseCentralHeader(directory, offset);
    entries.push({ ...header, dataOffset: await readDataOffset(reader, header) });
    offset = nextOffset;
    await checkpoint();
  }
  checkNoOverlap(entries, location.offset);
  return entries;
}
