import { replaceDraft } from '../../../services/database/draftRepository';
import { findScan } from '../../../services/database/scanQueries';
import { deleteScan } from '../../../services/database/scanRepository';
import { PICKED_URI, createDevice, createPhoto, exportRecords } from './support/device';
import { createBump, createHistory, createMessage, createScan } from './support/records';

const NO_RECORDS = { bumpCount: 0, scanCount: 0, messageCount: 0 };
const LOCAL_PHOTO = Buffer.from('local photo');

let archive;

beforeAll(async () => {
  archive = await exportRecords(createHistory());
});

describe('merging', () => {
  test('a second import changes nothing', async () => {
    const device = await createDevice();
    await device.importBytes(archive);
    const expectedState = await device.readState();

    expect(await device.importBytes(archive)).toEqual(NO_RECORDS);
    expect(await device.readState()).toEqual(expectedState);
  });

  test('two imports at once add each record and photo once', async () => {
    const device = await createDevice();
    device.fileSystem.files.set('file:///cache/second.zip', archive);
    device.documentPicker.pickFile.mockResolvedValueOnce('file:///cache/second.zip');

    await Promise.all([device.backup.importBackup(), device.importBytes(archive)]);

    const expectedDevice = await createDevice(createHistory());
    expect(await device.readState()).toEqual(await expectedDevice.readState());
  });

  test('existing records keep their content', async () => {
    const device = await createDevice({
      bumps: [createBump({ label: 'Renamed' })],
      scans: [createScan({ note: 'Edited', status: 'failed' })],
      messages: [createMessage({ text: 'Local' })],
    });

    const counts = await device.importBytes(archive);

    const state = await device.readState();
    expect(counts).toEqual({ bumpCount: 1, scanCount: 2, messageCount: 1 });
    expect(state.bumps[0]).toMatchObject({ label: 'Renamed', scan_count: 2 });
    expect(state.scans[0]).toMatchObject({ note: 'Edited', status: 'failed' });
    expect(state.analyses).toEqual([]);
    expect(state.chat_messages[0].text).toBe('Local');
  });

  test('a bump whose scans were all moved to another bump is not created again', async () => {
    const device = await createDevice({
      bumps: [createBump()],
      scans: [createScan({ id: 'scan-3' })],
    });

    await device.importBytes(archive);

    expect((await device.readState()).bumps).toMatchObject([{ id: 'bump-1' }]);
  });
});

describe('photos', () => {
  test("an existing scan's photo is kept", async () => {
    const scans = [createScan({ photo: LOCAL_PHOTO })];
    const device = await createDevice({ bumps: [createBump()], scans });

    await device.importBytes(archive);

    expect(device.getPhoto('scan-1.jpg')).toEqual(LOCAL_PHOTO);
  });

  test('a new scan whose file name belongs to another scan gets a new name', async () => {
    const scans = [
      createScan({ id: 'unrelated', photoFileName: 'scan-1.jpg', photo: LOCAL_PHOTO }),
    ];
    const device = await createDevice({ bumps: [createBump()], scans });

    await device.importBytes(archive);

    const [importedScan] = (await device.readState()).scans;
    expect(device.getPhoto(importedScan.photo_file_name)).toEqual(createPhoto('scan-1'));
    expect(device.getPhoto('scan-1.jpg')).toEqual(LOCAL_PHOTO);
  });

  test("the draft's photo is kept", async () => {
    const device = await createDevice();
    const draft = { ...createScan({ id: 'draft' }), photoFileName: 'scan-1.jpg' };
    await device.database.write((connection) => replaceDraft(connection, draft));
    device.setPhoto('scan-1.jpg', LOCAL_PHOTO);

    await device.importBytes(archive);

    expect(device.getPhoto('scan-1.jpg')).toEqual(LOCAL_PHOTO);
  });

  test("an existing scan's missing photo is restored", async () => {
    const device = await createDevice(createHistory());
    const expectedState = await device.readState();
    await device.fileSystem.deleteFile(device.photoStore.getUri('scan-2.jpg'));

    expect(await device.importBytes(archive)).toEqual(NO_RECORDS);
    expect(await device.readState()).toEqual(expectedState);
  });

  test('a scan that failed for its missing photo can be analyzed once it is restored', async () => {
    const scan = createScan({ status: 'failed', failureReason: 'photo_missing', analysis: null });
    const records = { bumps: [createBump()], scans: [scan], messages: [] };
    const archiveWithPhoto = await exportRecords(records);
    const device = await createDevice(records);
    await device.fileSystem.deleteFile(device.photoStore.getUri(scan.photoFileName));

    await device.importBytes(archiveWithPhoto);

    const restoredScan = await device.database.read((connection) => findScan(connection, scan.id));
    expect(restoredScan.failureReason).toBe('skipped');
  });

  test('a photo is not restored for a scan that is deleted during the import', async () => {
    const scans = [createScan({ photo: null })];
    const device = await createDevice({ bumps: [createBump()], scans });
    jest.spyOn(device.fileSystem, 'getFreeBytes').mockImplementationOnce(async () => {
      await device.photoStore.deletePhotos((connection) => deleteScan(connection, 'scan-1'));
      return device.fileSystem.freeBytes;
    });

    await device.importBytes(archive);

    expect(Object.keys((await device.readState()).files).sort()).toEqual(
      ['scan-2.jpg', 'scan-3.jpg'].map(device.photoStore.getUri),
    );
  });
});

describe('the import flow', () => {
  test('cancelling the picker resolves with null', async () => {
    const device = await createDevice();
    device.documentPicker.pickFile.mockResolvedValue(null);

    expect(await device.backup.importBackup()).toBeNull();
  });

  test('the picker opens as an external activity of the app lock', async () => {
    const device = await createDevice();
    device.appLock.runExternalActivity.mockResolvedValue(null);

    await device.backup.importBackup();

    expect(device.documentPicker.pickFile).not.toHaveBeenCalled();
  });

  test('the picked copy is deleted', async () => {
    const device = await createDevice();

    await device.importBytes(archive);

    expect(device.fileSystem.files.has(PICKED_URI)).toBe(false);
  });

  test('the analysis queue starts', async () => {
    const device = await createDevice();

    await device.importBytes(archive);

    expect(device.analysisQueue.run).toHaveBeenCalledTimes(1);
  });

  test('too little free space is reported before a photo is written', async () => {
    const device = await createDevice();
    device.fileSystem.freeBytes = 1000;
    const openWriter = jest.spyOn(device.fileSystem, 'openWriter');

    await expect(device.importBytes(archive)).rejects.toMatchObject({ code: 'storage_full' });
    expect(openWriter).not.toHaveBeenCalled();
  });
});
