import { subDays } from 'date-fns/subDays';
import { Asset } from 'expo-asset';
import { STORED_PHOTO_FORMAT } from '../../domain/photo';
import { insertBump } from '../../services/database/bumpRepository';
import { insertMessage } from '../../services/database/chatRepository';
import { insertAnalysis, insertScan } from '../../services/database/scanRepository';
import { SAMPLE_ANALYSES, SAMPLE_HISTORY } from './sampleHistory';
import { SAMPLE_PHOTOS } from './samplePhotos';

/**
 * @typedef {object} SampleScan Any other scan field, such as `id`, `note` or `status`, is kept.
 * @property {number} [daysAgo]
 * @property {string} [severity] Selects a sample analysis and makes the scan `done`.
 * @property {object} [analysis] Overrides fields of that analysis.
 * @property {string | null} [photo] A key of SAMPLE_PHOTOS, or null for a missing file.
 */

function buildRecords({ clock, createId }, { bumps = [], messages = [] }) {
  const now = clock.getNow();
  const scanCount = bumps.reduce((count, bump) => count + bump.scans.length, 0);
  const records = { bumps: [], scans: [] };
  // Records of the same day are one second apart, in the order given.
  const getTimestamp = (daysAgo, secondsAgo) =>
    new Date(subDays(now, daysAgo) - secondsAgo * 1000).toISOString();

  for (const { scans, id: bumpId = createId(), ...bump } of bumps) {
    const bumpScans = scans.map(({ daysAgo = 0, id = createId(), ...scan }, index) => {
      const takenAt = getTimestamp(daysAgo, scanCount - records.scans.length - index);
      const status = scan.severity ? 'done' : 'pending';
      const photoFileName = `${id}.jpg`;
      return {
        id,
        bumpId,
        takenAt,
        createdAt: takenAt,
        status,
        photoFileName,
        photo: 'light_week_1',
        ...scan,
      };
    });
    records.scans.push(...bumpScans);
    records.bumps.push({
      id: bumpId,
      label: null,
      bodyArea: 'face',
      createdAt: bumpScans[0].takenAt,
      ...bump,
    });
  }
  records.messages = messages.map((message, index) => ({
    id: createId(),
    scanId: null,
    status: 'sent',
    createdAt: getTimestamp(0, messages.length - index),
    ...message,
  }));
  return records;
}

async function writePhotos({ photoEncoder, photoStore, fileSystem }, scans) {
  for (const [name, assetModule] of Object.entries(SAMPLE_PHOTOS)) {
    const matchingScans = scans.filter(({ photo }) => photo === name);
    if (matchingScans.length === 0) continue;
    const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
    const base64 = await photoEncoder.encodeBase64(localUri, STORED_PHOTO_FORMAT);
    for (const { photoFileName } of matchingScans) {
      await fileSystem.writeBase64(photoStore.getUri(photoFileName), base64);
    }
  }
}

async function insertRecords(connection, { bumps, scans, messages }, createId) {
  for (const bump of bumps) await insertBump(connection, bump);
  for (const scan of scans) {
    await insertScan(connection, scan);
    if (!scan.severity) continue;
    const fields = { ...SAMPLE_ANALYSES[scan.severity], ...scan.analysis };
    await insertAnalysis(connection, {
      ...fields,
      id: createId(),
      scanId: scan.id,
      createdAt: scan.createdAt,
    });
  }
  for (const message of messages) await insertMessage(connection, message);
}

/**
 * Adds sample records without using the allowance, and resolves with their IDs.
 *
 * @param {{bumps?: {scans: SampleScan[]}[], messages?: {role: string, text: string}[]}} history
 */
export async function seedHistory(services, history = SAMPLE_HISTORY) {
  const records = buildRecords(services, history);
  await services.photoStore.addPhotos({
    fileNames: records.scans.map(({ photoFileName }) => photoFileName),
    writeFiles: () => writePhotos(services, records.scans),
    insertRows: (connection) => insertRecords(connection, records, services.createId),
  });
  return { bumpIds: records.bumps.map(({ id }) => id), scanIds: records.scans.map(({ id }) => id) };
}
