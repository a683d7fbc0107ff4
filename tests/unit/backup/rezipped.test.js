import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Zip, ZipDeflate, strFromU8, strToU8, zipSync } from 'fflate';
import { createArchive, createBackupFiles } from './support/archives';
import { createDevice } from './support/device';
import { createHistory } from './support/records';

const EMPTY = new Uint8Array(0);
const FILES = createBackupFiles();

const mapPaths = (mapPath) =>
  Object.fromEntries(Object.entries(FILES).map(([path, bytes]) => [mapPath(path), bytes]));

/** Deflates each entry and follows it with a data descriptor, as macOS does. */
function zipWithDataDescriptors(files) {
  const chunks = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  for (const [path, bytes] of Object.entries(files)) {
    const entry = new ZipDeflate(path);
    zip.add(entry);
    entry.push(bytes, true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

function addComment(archive, comment) {
  archive.writeUInt16LE(comment.length, archive.length - 2);
  return Buffer.concat([archive, Buffer.from(comment)]);
}

async function importArchive(archive) {
  const device = await createDevice();
  await device.importBytes(archive);
  return device;
}

const macosFiles = {
  'Sicherung März/': EMPTY,
  'Sicherung März/.DS_Store': strToU8('Bud1'),
  'Sicherung März/photos/': EMPTY,
  ...mapPaths((path) => `Sicherung März/${path}`),
  '__MACOSX/Sicherung März/._manifest.json': strToU8('attributes'),
  '__MACOSX/Sicherung März/photos/._scan-1.jpg': strToU8('attributes'),
};
const windowsText = `\ufeff${strFromU8(FILES['scans.jsonl']).replaceAll('\n', '\r\n')}\r\n`;

test.each([
  ['deflated entries', createArchive()],
  ['the layout of macOS', zipWithDataDescriptors(macosFiles)],
  ['backslashes', zipSync(mapPaths((path) => `backup/${path}`.replaceAll('/', '\\')))],
  ['a ./ prefix', zipSync(mapPaths((path) => `./${path}`))],
  ['two wrapping directories', zipSync(mapPaths((path) => `backup/backup/${path}`))],
  ['unrelated files', createArchive({ 'photos/Thumbs.db': strToU8('thumbnails') })],
  ['an archive comment', addComment(createArchive(), 'Copied in April')],
  ['a byte order mark and CRLF', createArchive({ 'scans.jsonl': strToU8(windowsText) })],
])('a backup with %s imports', async (_, archive) => {
  const expectedDevice = await createDevice(createHistory());

  const device = await importArchive(archive);

  expect(await device.readState()).toEqual(await expectedDevice.readState());
});

test('a deflated photo of several chunks imports', async () => {
  const noise = createHash('shake256', { outputLength: 300_000 }).digest();
  const photo = Buffer.concat([noise, Buffer.from(noise.toString('hex')), Buffer.alloc(300_000)]);

  const device = await importArchive(createArchive({ 'photos/scan-1.jpg': photo }));

  expect(device.getPhoto('scan-1.jpg').equals(photo)).toBe(true);
});

// The fixture is version1.zip, unzipped and then zipped again with Info-ZIP's `zip -r -fz`.
test('a Zip64 archive imports', async () => {
  const readFixture = (name) => readFileSync(`${__dirname}/fixtures/${name}`);
  const expectedDevice = await importArchive(readFixture('version1.zip'));

  const device = await importArchive(readFixture('version1Zip64.zip'));

  expect(await device.readState()).toEqual(await expectedDevice.readState());
});
