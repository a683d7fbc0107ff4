import { randomUUID } from 'node:crypto';
import { createBackupService } from '../../../../services/backup/backupService';
import { createDatabase } from '../../../../services/database/database';
import { createExportService } from '../../../../services/exportService';
import { createPhotoStore } from '../../../../services/photoStore';
import { createTemporaryFiles } from '../../../../services/temporaryFiles';
import { createMemoryFileSystem } from '../../../support/memoryFileSystem';
import { openSqlJsConnection } from '../../../support/sqlJsConnection';
import { insertRecords } from './records';

export const PICKED_URI = 'file:///cache/DocumentPicker/picked.zip';

const TABLE_NAMES = [
  'bumps',
  'scans',
  'analyses',
  'chat_messages',
  'usage_counters',
  'scan_draft',
  'unreferenced_photos',
];

export const createPhoto = (scanId) => Buffer.from(`photo of ${scanId}`);

async function readRows(connection) {
  const rows = {};
  for (const tableName of TABLE_NAMES) {
    rows[tableName] = await connection.getAllAsync(`SELECT * FROM ${tableName} ORDER BY 1`);
  }
  rows.analyses = rows.analyses.map(({ fields_json: fieldsJson, ...row }) => ({
    ...row,
    fields: JSON.parse(fieldsJson),
  }));
  return rows;
}

/** The backup service on real SQL and a memory file system, holding `records` and their photos. */
export async function createDevice(records) {
  const connection = await openSqlJsConnection();
  const fileSystem = createMemoryFileSystem();
  const services = {
    openConnection: async () => connection,
    fileSystem,
    clock: { getNow: () => new Date('2026-04-02T12:00:00.000Z') },
    createId: randomUUID,
    appLock: {
      waitUntilUnlocked: async () => {},
      runExternalActivity: jest.fn((operation) => operation()),
    },
    analysisQueue: { run: jest.fn() },
    sharing: { shareFile: jest.fn() },
    documentPicker: { pickFile: jest.fn(async () => PICKED_URI) },
  };
  services.database = createDatabase(services);
  services.photoStore = createPhotoStore(services);
  services.temporaryFiles = createTemporaryFiles(services);
  services.exporter = createExportService(services);
  const backup = createBackupService(services);
  const { database, photoStore, sharing } = services;

  const getPhoto = (fileName) => fileSystem.files.get(photoStore.getUri(fileName));
  const setPhoto = (fileName, bytes) =>
    fileSystem.files.set(photoStore.getUri(fileName), Buffer.from(bytes));

  /** sql.js has a fixed heap, so a test with many runs resets one device and creates no others. */
  async function resetRecords(newRecords = {}) {
    await database.write(async () => {
      for (const tableName of TABLE_NAMES) await connection.runAsync(`DELETE FROM ${tableName}`);
      await insertRecords(connection, newRecords);
    });
    fileSystem.files.clear();
    for (const { id, photoFileName, photo = createPhoto(id) } of newRecords.scans ?? []) {
      if (photo) setPhoto(photoFileName, photo);
    }
  }

  await database.open();
  await resetRecords(records);

  return {
    ...services,
    connection,
    backup,
    getPhoto,
    setPhoto,
    resetRecords,

    /** Resolves with the bytes that reached the share sheet, and removes them from the device. */
    async exportBytes(options) {
      await backup.exportBackup(options);
      const [uri] = sharing.shareFile.mock.lastCall;
      const bytes = fileSystem.files.get(uri);
      fileSystem.files.delete(uri);
      return bytes;
    },

    importBytes(bytes, options) {
      fileSystem.files.set(PICKED_URI, Buffer.from(bytes));
      return backup.importBackup(options);
    },

    /** Resolves with every row and every file. */
    async readState() {
      const files = [...fileSystem.files].map(([uri, bytes]) => [uri, bytes.toString('base64')]);
      return { ...(await database.read(readRows)), files: Object.fromEntries(files) };
    },
  };
}

export async function exportRecords(records) {
  return (await createDevice(records)).exportBytes();
}
