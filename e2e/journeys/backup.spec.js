const { createHash } = require('node:crypto');
const { strToU8, unzipSync, zipSync } = require('fflate');
const { listPhotoFiles, readPhotoFiles, readRows } = require('../support/deviceState');
const { test, expect } = require('../support/fixtures');
const {
  HISTORY_WITH_LOCKED_SCAN,
  createChinHistory,
  deleteAllData,
  shareFile,
} = require('../support/steps');

const HISTORY = {
  bumps: [
    ...HISTORY_WITH_LOCKED_SCAN.bumps,
    {
      label: 'Épaule 🙂',
      bodyArea: 'arm',
      scans: [
        {
          status: 'failed',
          failureReason: 'skipped',
          warningSigns: ['fever'],
          photo: 'medium_week_1',
        },
      ],
    },
  ],
  messages: [
    { role: 'user', text: 'Is this a cyst?' },
    { role: 'assistant', text: 'A photo cannot tell.' },
  ],
};

/** Starts on any tab, and returns the archive's bytes. */
async function exportData(app) {
  await app.tap('Settings', 'tab');
  await app.tap(/^Export data/);
  await expect(app.getText('This file holds your private photos')).toBeVisible();
  return (await shareFile(app, 'Export')).buffer;
}

/** Starts on Settings. */
async function importData(app, archive) {
  await app.tap('Import data');
  const file = { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(archive) };
  await app.chooseFile('Choose file', file);
}

async function readAllData(app) {
  const photos = await readPhotoFiles(app);
  return {
    bumps: await readRows(app, 'bumps'),
    scans: await readRows(app, 'scans'),
    analyses: (await readRows(app, 'analyses')).map(({ fields_json: json, ...row }) => ({
      ...row,
      fields: JSON.parse(json),
    })),
    messages: await readRows(app, 'chat_messages'),
    photoFileNames: await listPhotoFiles(app),
    photoHashes: photos.map((photo) => createHash('sha256').update(photo).digest('hex')),
  };
}

const addEntries = (archive, entries) => zipSync({ ...unzipSync(archive), ...entries });

test('follow-up 5: export, delete all and import restore identical records and photos', async ({
  app,
}) => {
  await app.launch({ history: HISTORY });
  const expectedData = await readAllData(app);
  const archive = await exportData(app);
  await deleteAllData(app);
  expect(await listPhotoFiles(app)).toEqual([]);

  await importData(app, archive);

  await expect(app.getText('Imported 5 scans and 2 messages')).toBeVisible();
  expect(await readAllData(app)).toEqual(expectedData);
});

test('follow-up 5: an import carries no subscription, so old scans are locked', async ({ app }) => {
  await app.launch({ isSubscriber: true, history: HISTORY });
  const archive = await exportData(app);
  await deleteAllData(app);
  await app.setBillingState({ subscription: 'none' });

  await importData(app, archive);

  await expect(app.getText(/^Imported 5 scans/)).toBeVisible();
  await expect(app.getText('Free plan')).toBeVisible();
  await app.tap('History', 'tab');
  await expect(app.getControl(/^Earlier scan/)).toHaveCount(1);
});

test('follow-up 5: importing records that exist changes nothing', async ({ app }) => {
  await app.launch({ history: HISTORY });
  const expectedData = await readAllData(app);

  await importData(app, await exportData(app));

  await expect(app.getText('Everything in that file is already here.')).toBeVisible();
  expect(await readAllData(app)).toEqual(expectedData);
});

const INVALID_ARCHIVES = {
  'a truncated file': {
    corruptArchive: (archive) => archive.subarray(0, Math.floor(archive.length / 2)),
    expectedMessage: /^This file is incomplete/,
  },
  'a foreign zip': {
    corruptArchive: () => zipSync({ 'notes.txt': strToU8('Shopping list') }),
    expectedMessage: /^This file isn't a Dapple export/,
  },
  'a newer version': {
    corruptArchive: (archive) =>
      addEntries(archive, {
        'manifest.json': strToU8(JSON.stringify({ format: 'dapple-backup', version: 999 })),
      }),
    expectedMessage: /^This file is from a newer version of Dapple/,
  },
  'an unsafe entry path': {
    corruptArchive: (archive) => addEntries(archive, { '../outside.jpg': strToU8('photo') }),
    expectedMessage: /^This file contains an unsafe file path/,
  },
  'an oversized photo': {
    corruptArchive: (archive) => addEntries(archive, { 'photos/scan.jpg': new Uint8Array(26e6) }),
    expectedMessage: /^This is over the size limit/,
  },
  'a changed photo byte': {
    corruptArchive: (archive) =>
      archive.map((byte, index) => (index === Math.floor(archive.length / 2) ? ~byte : byte)),
    expectedMessage: /^This file is damaged/,
  },
};

for (const [name, { corruptArchive, expectedMessage }] of Object.entries(INVALID_ARCHIVES)) {
  test(`follow-up 5: importing ${name} names the cause and adds nothing`, async ({ app }) => {
    await app.launch({ history: createChinHistory({ id: 'scan', severity: 'mild' }) });
    const archive = await exportData(app);
    await deleteAllData(app);

    await importData(app, corruptArchive(archive));

    await expect(app.getText(expectedMessage)).toBeVisible();
    expect(await readRows(app, 'bumps')).toEqual([]);
    expect(await listPhotoFiles(app)).toEqual([]);
  });
}
