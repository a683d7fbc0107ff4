import { strToU8, zipSync } from 'fflate';
import { BACKUP_MAX_BYTES, PHOTO_MAX_BYTES } from '../../../domain/backup';
import { AppError } from '../../../domain/AppError';
import { createArchive, createBackupFiles, encodeJson, setCentralField } from './support/archives';
import { createDevice, exportRecords } from './support/device';
import {
  createAnalysis,
  createBump,
  createHistory,
  createMessage,
  createScan,
} from './support/records';

const PHOTO_PATH = 'photos/scan-3.jpg';
const STORED = { level: 0 };

let emptyDevice;

beforeAll(async () => {
  emptyDevice = await createDevice();
});

async function expectRefusal(archive, code) {
  await emptyDevice.resetRecords();
  const expectedState = await emptyDevice.readState();

  const error = await emptyDevice.importBytes(archive).catch((reason) => reason);

  expect(error).toBeInstanceOf(AppError);
  expect(error.code).toBe(code);
  expect(await emptyDevice.readState()).toEqual(expectedState);
}

const createArchiveWithManifest = (manifest) =>
  createArchive({ 'manifest.json': encodeJson(manifest) });

describe('backup_foreign', () => {
  test.each([
    ['a PDF', strToU8('%PDF-1.7\n'.repeat(20))],
    ['an empty zip', zipSync({})],
    ['a zip without a manifest', createArchive({ 'manifest.json': null })],
    ['a zip with two manifests', createArchive({ 'copy/manifest.json': encodeJson({}) })],
    ["another app's manifest", createArchiveWithManifest({ name: 'extension', version: 3 })],
    ['a manifest that is null', createArchiveWithManifest(null)],
    ['a manifest that is not JSON', createArchive({ 'manifest.json': strToU8('<xml>') })],
    ['a manifest of 1 MB', createArchive({ 'manifest.json': new Uint8Array(1_000_000) })],
  ])('%s', (_, archive) => expectRefusal(archive, 'backup_foreign'));

  test('a zip with a password', async () => {
    const archive = createArchive({}, STORED);
    setCentralField(archive, 'manifest.json', 'flags', 1);

    await expectRefusal(archive, 'backup_foreign');
  });
});

describe('backup_truncated', () => {
  test('an empty file', () => expectRefusal(new Uint8Array(0), 'backup_truncated'));

  test('a file without its last byte', () =>
    expectRefusal(createArchive().subarray(0, -1), 'backup_truncated'));

  test('a file that ends after a photo that contains an end record', async () => {
    const photo = Buffer.from(zipSync({ 'inner.txt': strToU8('inner') }));
    const archive = createArchive({ [PHOTO_PATH]: photo }, STORED);

    await expectRefusal(
      archive.subarray(0, archive.indexOf(photo) + photo.length),
      'backup_truncated',
    );
  });
});

test('backup_newer: a later version, whatever its other files are', () => {
  const manifest = encodeJson({ format: 'dapple-backup', version: 2 });

  return expectRefusal(zipSync({ 'manifest.json': manifest }), 'backup_newer');
});

describe('backup_unsafe_path', () => {
  test.each([
    '../a.jpg',
    'photos/../../a.jpg',
    '..\\a.jpg',
    '/a.jpg',
    '\\a.jpg',
    'C:a.jpg',
    'a\0b',
  ])('an entry named %j', (path) =>
    expectRefusal(createArchive({ [path]: strToU8('a') }), 'backup_unsafe_path'),
  );
});

describe('backup_too_large', () => {
  test('a file above the limit is refused without being read', async () => {
    const device = await createDevice();
    const reader = { size: BACKUP_MAX_BYTES + 1, read: jest.fn(), close: async () => {} };
    device.fileSystem.openReader = async () => reader;

    await expect(device.backup.importBackup()).rejects.toMatchObject({ code: 'backup_too_large' });
    expect(reader.read).not.toHaveBeenCalled();
  });

  test.each([
    [PHOTO_PATH, PHOTO_MAX_BYTES + 1],
    ['scans.jsonl', 4_000_000_000],
  ])('%s declares %d bytes', async (path, size) => {
    const archive = createArchive();
    setCentralField(archive, path, 'size', size);

    await expectRefusal(archive, 'backup_too_large');
  });

  test('an entry that inflates a thousandfold', () =>
    expectRefusal(createArchive({ [PHOTO_PATH]: new Uint8Array(2_000_000) }), 'backup_too_large'));
});

describe('backup_damaged: structure', () => {
  test.each([
    ['a missing record file', { 'scans.jsonl': null }],
    ['a line that is not JSON', { 'bumps.jsonl': strToU8('{"id":') }],
    ['a line that is not an object', { 'bumps.jsonl': strToU8('7') }],
    ['an overlong line', { 'messages.jsonl': strToU8(' '.repeat(300_000)) }],
    ['two entries with one path', { 'photos\\scan-3.jpg': strToU8('other') }],
    ['a manifest without a version', { 'manifest.json': encodeJson({ format: 'dapple-backup' }) }],
  ])('%s', (_, files) => expectRefusal(createArchive(files), 'backup_damaged'));

  test.each(['photo of scan-2', 'Left cheek', PHOTO_PATH])('a changed byte in %j', async (text) => {
    const archive = await exportRecords(createHistory());
    archive[archive.lastIndexOf(text)] ^= 1;

    await expectRefusal(archive, 'backup_damaged');
  });

  test('invalid deflate data', async () => {
    const archive = createArchive();
    archive[archive.indexOf(PHOTO_PATH) + PHOTO_PATH.length] = 0xff;

    await expectRefusal(archive, 'backup_damaged');
  });

  test('an entry that overlaps the next', async () => {
    const archive = createArchive();
    setCentralField(archive, 'photos/scan-1.jpg', 'compressedSize', 100);

    await expectRefusal(archive, 'backup_damaged');
  });

  test('an entry that inflates past its declared size is not written', async () => {
    const archive = createArchive({ [PHOTO_PATH]: new Uint8Array(2_000_000) });
    setCentralField(archive, PHOTO_PATH, 'size', 100);
    const device = await createDevice();
    const write = jest.fn();
    device.fileSystem.openWriter = async () => ({ write, close: async () => {} });

    await expect(device.importBytes(archive)).rejects.toMatchObject({ code: 'backup_damaged' });
    expect(Math.max(...write.mock.calls.map(([chunk]) => chunk.length))).toBeLessThanOrEqual(100);
  });
});

describe('backup_damaged: records', () => {
  const withBump = (overrides) => ({ bumps: [createBump(overrides)], scans: [createScan()] });
  const withScans = (...overrides) => ({ scans: overrides.map(createScan) });
  const withMessage = (overrides) => ({ messages: [createMessage(overrides)] });
  const analysis = createAnalysis();

  test.each([
    ['a label of 41 characters', withBump({ label: 'a'.repeat(41) })],
    ['an unknown body area', withBump({ bodyArea: 'tail' })],
    ['an unknown reminder interval', withBump({ reminderInterval: 'hourly' })],
    ['a note of 501 characters', withScans({ note: 'a'.repeat(501) })],
    ['an ID with a separator', withScans({ id: 'a/b', photoFileName: 'a.jpg' })],
    ['a file name with a parent directory', withScans({ photoFileName: '../dapple.jpg' })],
    ['a file name with percent-encoding', withScans({ photoFileName: '%2e%2e%2fa.jpg' })],
    ['a date that does not exist', withScans({ takenAt: '2026-02-30T00:00:00.000Z' })],
    ['a timestamp with an offset', withScans({ takenAt: '2026-02-01T00:00:00.000+02:00' })],
    ['an unknown warning sign', withScans({ warningSigns: ['sneezing'] })],
    ['a done scan without an analysis', withScans({ analysis: null })],
    ['a pending scan with an analysis', withScans({ status: 'pending', analysis })],
    ['a scan of an absent bump', withScans({ bumpId: 'absent' })],
    ['two scans with one ID', withScans({}, { photoFileName: 'other.jpg', analysis })],
    ['two scans with one analysis ID', withScans({ analysis }, { id: 'scan-2', analysis })],
    ['file names that differ in case', withScans({}, { id: 'other', photoFileName: 'SCAN-1.jpg' })],
    ['two bumps with one ID', { bumps: [createBump(), createBump()], scans: [] }],
    ['two messages with one ID', { messages: [createMessage(), createMessage()] }],
    ['an empty message', withMessage({ text: '' })],
    ['a user message of 1,001 characters', withMessage({ text: 'a'.repeat(1001) })],
    ['a reply of 2,001 characters', withMessage({ role: 'assistant', text: 'a'.repeat(2001) })],
  ])('%s', (_, records) => expectRefusal(zipSync(createBackupFiles(records)), 'backup_damaged'));
});
