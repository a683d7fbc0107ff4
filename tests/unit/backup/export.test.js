import { strFromU8, unzipSync } from 'fflate';
import { PHOTO_MAX_BYTES } from '../../../domain/backup';
import { deleteScan } from '../../../services/database/scanRepository';
import { createDevice, exportRecords } from './support/device';
import { createHistory, createMessage, createScan, insertRecords } from './support/records';

test('the share sheet receives a dated zip', async () => {
  const device = await createDevice(createHistory());

  await device.backup.exportBackup();

  expect(device.sharing.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/\/dapple-backup-2026-04-0\d\.zip$/),
    'zip',
  );
});

test('the zip holds the manifest, the records and the photos, all uncompressed', async () => {
  const methodsByPath = {};

  unzipSync(await exportRecords(createHistory()), {
    filter: ({ name, compression }) => void (methodsByPath[name] = compression),
  });

  expect(methodsByPath).toEqual({
    'manifest.json': 0,
    'bumps.jsonl': 0,
    'scans.jsonl': 0,
    'messages.jsonl': 0,
    'photos/scan-1.jpg': 0,
    'photos/scan-2.jpg': 0,
    'photos/scan-3.jpg': 0,
  });
});

test('the manifest holds only the format, the version and the time', async () => {
  const files = unzipSync(await exportRecords(createHistory()));

  expect(JSON.parse(strFromU8(files['manifest.json']))).toEqual({
    format: 'dapple-backup',
    version: 1,
    exportedAt: '2026-04-02T12:00:00.000Z',
  });
});

test('a write that starts between the snapshot queries is not exported', async () => {
  const device = await createDevice(createHistory());
  const expectedFiles = unzipSync(await device.exportBytes());
  const { getAllAsync } = device.connection;
  const records = {
    scans: [createScan({ id: 'late' })],
    messages: [createMessage({ id: 'late' })],
  };
  jest.spyOn(device.connection, 'getAllAsync').mockImplementationOnce((...queryArguments) => {
    device.database.write((connection) => insertRecords(connection, records));
    return getAllAsync(...queryArguments);
  });

  const files = unzipSync(await device.exportBytes());

  expect(files).toEqual(expectedFiles);
  expect((await device.readState()).scans).toHaveLength(4);
});

test('a scan that is deleted while the zip is written is exported without its photo', async () => {
  const device = await createDevice(createHistory());
  const { openWriter } = device.fileSystem;
  jest.spyOn(device.fileSystem, 'openWriter').mockImplementationOnce(async (uri) => {
    await device.photoStore.deletePhotos((connection) => deleteScan(connection, 'scan-2'));
    return openWriter(uri);
  });

  const files = unzipSync(await device.exportBytes());

  expect(strFromU8(files['scans.jsonl'])).toContain('"id":"scan-2"');
  expect(Object.keys(files)).not.toContain('photos/scan-2.jpg');
});

test('a photo that import would refuse for its size is refused', async () => {
  const device = await createDevice(createHistory());
  device.setPhoto('scan-1.jpg', Buffer.alloc(PHOTO_MAX_BYTES + 1));

  await expect(device.backup.exportBackup()).rejects.toMatchObject({ code: 'backup_too_large' });
});

test('a record that import would refuse is refused', async () => {
  const device = await createDevice({ messages: [createMessage({ text: 'a'.repeat(1001) })] });

  await expect(device.backup.exportBackup()).rejects.toMatchObject({ code: 'backup_damaged' });
});

test('too little free space is reported before the file is created', async () => {
  const device = await createDevice(createHistory());
  device.fileSystem.freeBytes = 1000;
  const openWriter = jest.spyOn(device.fileSystem, 'openWriter');

  await expect(device.backup.exportBackup()).rejects.toMatchObject({ code: 'storage_full' });
  expect(openWriter).not.toHaveBeenCalled();
});
