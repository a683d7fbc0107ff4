import { AppError } from '../../domain/AppError';

const CHUNK_BYTES = 256 * 1024;

/** Left free for SQLite's journal and the rest of the phone. */
const FREE_SPACE_MARGIN_BYTES = 20_000_000;

/** Runs `operation(handle)` on the reader or writer that `handlePromise` opens, then closes it. */
export async function withHandle(handlePromise, operation) {
  const handle = await handlePromise;
  try {
    return await operation(handle);
  } finally {
    await handle.close();
  }
}

/** Awaits `onChunk(bytes)` for each consecutive part of `length` bytes from `offset`. */
export async function readChunks(reader, { offset, length, chunkBytes = CHUNK_BYTES }, onChunk) {
  for (let position = 0; position < length; position += chunkBytes) {
    await onChunk(await reader.read(offset + position, Math.min(chunkBytes, length - position)));
  }
}

export async function checkFreeSpace(fileSystem, byteCount) {
  const requiredBytes = byteCount + FREE_SPACE_MARGIN_BYTES;
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new AppError(
      'storage_full',
      `${requiredBytes} bytes are required, ${freeBytes} are free`,
    );
  }
}
