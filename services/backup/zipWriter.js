import { Zip, ZipPassThrough } from 'fflate';

/** Streams a zip to `writer`, one entry after another. JPEGs do not shrink, so none is compressed. */
export function createZipWriter(writer) {
  const pendingChunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) pendingChunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) await writer.write(chunk);
  }

  /** `writeContent(writeChunk)` supplies the entry's bytes by awaiting `writeChunk(bytes)`. */
  async function addEntry(path, writeContent) {
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    await writeContent((chunk) => {
      entry.push(chunk);
      return flushChunks();
    });
    entry.push(new Uint8Array(0), true);
    await flushChunks();
  }

  async function writeDirectory() {
    zip.end();
    await flushChunks();
  }

  return { addEntry, writeDirectory };
}
