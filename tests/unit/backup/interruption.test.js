import { logError } from '../../../utils/logError';
import { createDevice, exportRecords } from './support/device';
import { createBump, createHistory, createScan } from './support/records';

jest.mock('../../../utils/logError');

const FILE_SYSTEM_METHODS = [
  'getFreeBytes',
  'createDirectory',
  'deleteDirectory',
  'hasFile',
  'deleteFile',
  'moveFile',
];
const CONNECTION_METHODS = ['execAsync', 'getAllAsync', 'getFirstAsync', 'runAsync'];

/** Calls `onStep()` before each file and SQL operation. */
function interceptSteps({ fileSystem, connection }, onStep) {
  function intercept(target, methodNames, mapResult = (result) => result) {
    for (const name of methodNames) {
      const method = target[name];
      target[name] = async (...methodArguments) => {
        onStep();
        return mapResult(await method(...methodArguments));
      };
    }
    return target;
  }

  intercept(connection, CONNECTION_METHODS);
  intercept(fileSystem, FILE_SYSTEM_METHODS);
  intercept(fileSystem, ['openReader'], (reader) => intercept(reader, ['read', 'close']));
  intercept(fileSystem, ['openWriter'], (writer) => intercept(writer, ['write', 'close']));
}

/**
 * Runs `transfer` once per step, with `interrupt(abortController)` called at that step. Each outcome
 * holds the `error`, the `state`, and the `relaunchedState` after the cleanup that a launch does.
 */
async function interruptEachStep(records, transfer, interrupt) {
  const device = await createDevice(records);
  const initialState = await device.readState();
  const outcomes = [];
  let abortController;
  let remainingStepCount = Infinity;
  interceptSteps(device, () => {
    remainingStepCount -= 1;
    if (remainingStepCount === 0) interrupt(abortController);
  });

  for (;;) {
    await device.resetRecords(records);
    device.sharing.shareFile.mockClear();
    abortController = new AbortController();
    remainingStepCount = outcomes.length + 1;
    const [{ reason: error }] = await Promise.allSettled([
      transfer(device, { signal: abortController.signal }),
    ]);
    const wasInterrupted = remainingStepCount <= 0;
    remainingStepCount = Infinity;

    const state = await device.readState();
    if (!wasInterrupted) return { outcomes, initialState, completedState: state };
    await device.photoStore.deleteUnreferencedFiles();
    await device.temporaryFiles.deleteAll();
    const shareCount = device.sharing.shareFile.mock.calls.length;
    outcomes.push({ error, state, shareCount, relaunchedState: await device.readState() });
  }
}

const INTERRUPTIONS = [
  ['an abort', 'cancelled', (abortController) => abortController.abort()],
  [
    'a full disk',
    'storage_full',
    () => {
      throw new Error('ENOSPC: no space left on device');
    },
  ],
];

describe.each(INTERRUPTIONS)('%s at any step', (_, code, interrupt) => {
  test('leaves no file from an export and shares nothing', async () => {
    const exportBackup = (device, options) => device.backup.exportBackup(options);

    const { outcomes, initialState } = await interruptEachStep(
      createHistory(),
      exportBackup,
      interrupt,
    );

    expect(outcomes.length).toBeGreaterThan(40);
    for (const { error, state, shareCount } of outcomes) {
      expect(error).toMatchObject({ name: 'AppError', code });
      expect(shareCount).toBe(0);
      expect(state).toEqual(initialState);
    }
  });

  describe('of an import', () => {
    // The device lacks the photo of its one scan, so the import also restores a file.
    const localRecords = { bumps: [createBump()], scans: [createScan({ photo: null })] };
    let result;

    beforeAll(async () => {
      const archive = await exportRecords(createHistory());
      const importBackup = (device, options) => device.importBytes(archive, options);
      result = await interruptEachStep(localRecords, importBackup, interrupt);
    });

    test('before the commit rejects and changes nothing', () => {
      const failures = result.outcomes.filter(({ error }) => error);

      expect(failures.length).toBeGreaterThan(40);
      for (const { error, state } of failures) {
        expect(error).toMatchObject({ name: 'AppError', code });
        expect(state).toEqual(result.initialState);
      }
    });

    test('after the commit resolves with everything imported', () => {
      const successes = result.outcomes.filter(({ error }) => !error);

      expect(successes.length).toBeGreaterThan(0);
      for (const { relaunchedState } of successes) {
        expect(relaunchedState).toEqual(result.completedState);
      }
    });
  });
});

test('a failure to delete the picked copy is logged', async () => {
  const device = await createDevice();
  const error = new Error('EBUSY');
  jest.spyOn(device.fileSystem, 'deleteFile').mockRejectedValue(error);

  await device.importBytes(await exportRecords({}));

  expect(logError).toHaveBeenCalledWith(error);
});
