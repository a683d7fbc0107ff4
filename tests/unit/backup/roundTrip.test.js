import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { deleteAllBumps } from '../../../services/database/bumpRepository';
import { deleteAllMessages } from '../../../services/database/chatRepository';
import { incrementScansUsed } from '../../../services/database/usageRepository';
import { createDevice, exportRecords } from './support/device';
import { createBump, createHistory, createMessage, createScan } from './support/records';

const createScanRecords = (overrides) => ({
  bumps: [createBump()],
  scans: [createScan(overrides)],
});

async function transferRecords(records) {
  const source = await createDevice(records);
  const destination = await createDevice();
  await destination.importBytes(await source.exportBytes());
  return { expectedState: await source.readState(), state: await destination.readState() };
}

test('export, delete all, then import restores identical records and photo bytes', async () => {
  const device = await createDevice(createHistory());
  const expectedState = await device.readState();
  const archive = await device.exportBytes();
  await device.photoStore.deletePhotos(async (connection) => {
    await deleteAllMessages(connection);
    await deleteAllBumps(connection);
  });

  const counts = await device.importBytes(archive);

  expect(counts).toEqual({ bumpCount: 2, scanCount: 3, messageCount: 2 });
  expect(await device.readState()).toEqual(expectedState);
});

test('a backup without records imports nothing', async () => {
  const device = await createDevice();

  const counts = await device.importBytes(await exportRecords({}));

  expect(counts).toEqual({ bumpCount: 0, scanCount: 0, messageCount: 0 });
});

test('several pages of scans with one timestamp are restored', async () => {
  const scans = Array.from({ length: 500 }, (_, index) => createScan({ id: `scan-${index}` }));

  const { state, expectedState } = await transferRecords({ bumps: [createBump()], scans });

  expect(state).toEqual(expectedState);
});

test('a photo of several chunks is restored', async () => {
  const photo = Buffer.alloc(700_001, 'eleven char');

  const { state, expectedState } = await transferRecords(createScanRecords({ photo }));

  expect(state).toEqual(expectedState);
});

test('a photo that contains zip signatures is restored', async () => {
  const photo = await exportRecords(createHistory());

  const { state, expectedState } = await transferRecords(createScanRecords({ photo }));

  expect(state).toEqual(expectedState);
});

test('multi-byte text that spans chunks is restored', async () => {
  const messages = Array.from({ length: 200 }, (_, index) =>
    createMessage({ id: `message-${index}`, text: '🙂'.repeat(1000) }),
  );

  const { state, expectedState } = await transferRecords({ messages });

  expect(state).toEqual(expectedState);
});

test('a scan whose photo file is missing arrives without a photo', async () => {
  const { state } = await transferRecords(createScanRecords({ photo: null }));

  expect(state).toMatchObject({ scans: [{ id: 'scan-1' }], unreferenced_photos: [] });
  expect(state.files).toEqual({});
});

test('an analyzing scan arrives as pending', async () => {
  const { state } = await transferRecords(createScanRecords({ status: 'analyzing' }));

  expect(state.scans[0].status).toBe('pending');
});

test('a sending message arrives as failed', async () => {
  const { state } = await transferRecords({ messages: [createMessage({ status: 'sending' })] });

  expect(state.chat_messages[0].status).toBe('failed');
});

test('the allowance is neither carried nor charged', async () => {
  const source = await createDevice(createHistory());
  await source.database.write((connection) => incrementScansUsed(connection, new Date()));
  const destination = await createDevice();

  await destination.importBytes(await source.exportBytes());

  expect((await destination.readState()).usage_counters).toEqual([]);
});

// The fixture is never regenerated: it stands for the files that users already have.
test('the version 1 fixture imports', async () => {
  const archive = readFileSync(`${__dirname}/fixtures/version1.zip`);
  const files = unzipSync(archive);
  const history = createHistory();
  const scans = history.scans.map((scan) => ({ ...scan, photo: files[`photos/${scan.id}.jpg`] }));
  const expectedDevice = await createDevice({ ...history, scans });
  const device = await createDevice();

  await device.importBytes(archive);

  expect(await device.readState()).toEqual(await expectedDevice.readState());
});
