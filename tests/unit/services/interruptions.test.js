import { failOnce, failWithFullDisk, injectFaultAtEachCall } from '../../support/faultInjection';
import { seedScans } from '../../support/seedScans';
import {
  captureDraft,
  getRemainingScanCount,
  launchApp,
  listFileUris,
  selectRows,
  terminateApp,
  waitUntilIdle,
} from '../../support/testApp';

jest.mock('../../../utils/logError');
jest.useFakeTimers();

/** Asserts that every row has its file, every file its row, and every bump a scan. */
async function expectConsistentStorage(app) {
  const rows = await selectRows(
    app,
    'SELECT photo_file_name FROM scans UNION ALL SELECT photo_file_name FROM scan_draft',
  );
  const referencedUris = rows.map((row) => app.photoStore.getUri(row.photo_file_name));
  expect(listFileUris(app).sort()).toEqual(referencedUris.sort());
  expect(await selectRows(app, 'SELECT id FROM bumps EXCEPT SELECT bump_id FROM scans')).toEqual(
    [],
  );
}

async function listScanIds(app) {
  const rows = await selectRows(app, 'SELECT id FROM scans ORDER BY id');
  return rows.map(({ id }) => id);
}

async function launchWithDraft() {
  const app = await launchApp();
  await captureDraft(app, { content: 'earlier' });
  return app;
}

async function launchWithHistory() {
  const app = await launchApp();
  await seedScans(app, [
    { id: 'a', bumpId: 'chin' },
    { id: 'b', bumpId: 'chin' },
    { id: 'c', bumpId: 'arm', bump: { reminderInterval: 'weekly' } },
  ]);
  await waitUntilIdle();
  return app;
}

/** Returns a `verify` for an operation that deletes all scans but `remainingIds`, or none. */
const createDeletionVerifier =
  (remainingIds) =>
  async (app, { isResolved }) => {
    const allowedResults = isResolved ? [remainingIds] : [remainingIds, ['a', 'b', 'c']];
    const scanIds = await listScanIds(app);
    expect(allowedResults).toContainEqual(scanIds);
    expect(app.platform.notifications.scheduled.size > 0).toBe(scanIds.includes('c'));
  };

const SCENARIOS = {
  'capturing keeps the earlier photo or the new one': {
    setUp: launchWithDraft,
    operate: (app) => captureDraft(app, { content: 'new' }),
    async verify(app, { isResolved }) {
      const { photoUri } = await app.capture.getDraft();
      const content = app.platform.fileSystem.files.get(photoUri).toString();
      expect(isResolved ? ['new'] : ['new', 'earlier']).toContain(content);
    },
  },

  'saving and analyzing keeps the draft, or gives one result for one charge': {
    setUp: launchWithDraft,
    operate: (app) => app.capture.saveDraft({ bodyArea: 'face', shouldAnalyze: true }),
    async verify(app, { isResolved }) {
      const state = {
        hasDraft: (await app.capture.getDraft()) !== null,
        scans: await selectRows(app, 'SELECT status, severity FROM scans'),
        remainingScanCount: await getRemainingScanCount(app),
      };
      expect(state).toEqual(
        isResolved
          ? {
              hasDraft: false,
              scans: [{ status: 'done', severity: 'mild' }],
              remainingScanCount: 1,
            }
          : { hasDraft: true, scans: [], remainingScanCount: 2 },
      );
    },
  },

  'deleting a scan is atomic': {
    setUp: launchWithHistory,
    operate: (app) => app.scanEditor.deleteScan('c'),
    verify: createDeletionVerifier(['a', 'b']),
  },

  'deleting a bump is atomic': {
    setUp: launchWithHistory,
    operate: (app) => app.scanEditor.deleteBump('chin'),
    verify: createDeletionVerifier(['c']),
  },

  'deleting all data is atomic': {
    setUp: launchWithHistory,
    operate: (app) => app.dataEraser.deleteAllData(),
    verify: createDeletionVerifier([]),
  },
};

describe.each([
  ['termination', terminateApp, []],
  ['one failed call', failOnce, ['unexpected']],
  ['a disk that stays full', failWithFullDisk, ['storage_full']],
])('with %s at any step', (_, injectFault, expectedErrorCodes) => {
  test.each(Object.entries(SCENARIOS))('%s', async (_, scenario) => {
    const errorCodes = new Set();
    const callCount = await injectFaultAtEachCall({
      ...scenario,
      injectFault,
      async verify(app, outcome) {
        if (outcome.errorCode) errorCodes.add(outcome.errorCode);
        await expectConsistentStorage(app);
        await scenario.verify(app, outcome);
      },
    });

    expect(callCount).toBeGreaterThan(5);
    expect([...errorCodes]).toEqual(expectedErrorCodes);
  });
});
