import * as fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { BODY_AREAS, LABEL_MAX_LENGTH } from '../../../domain/bump';
import { WARNING_SIGNS } from '../../../domain/careWarning';
import { REMINDER_INTERVALS } from '../../../domain/reminders';
import { FAILURE_REASONS, NOTE_MAX_LENGTH } from '../../../domain/scanStatus';
import { createDevice, exportRecords } from './support/device';
import { createBump, createHistory, createMessage, createScan } from './support/records';

const SEED = 20260402;

// sql.js passes text as a C string, which ends at a NUL.
const createTextArbitrary = (maxLength) =>
  fc.string({ unit: 'binary', minLength: 1, maxLength }).filter((text) => !text.includes('\0'));
const timestampArbitrary = fc
  .date({ min: new Date('2001-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const createListArbitrary = (fields, constraints) =>
  fc.uniqueArray(fc.record({ id: fc.uuid(), createdAt: timestampArbitrary, ...fields }), {
    selector: (record) => record.id,
    maxLength: 6,
    ...constraints,
  });

const bumpFields = {
  label: fc.option(createTextArbitrary(LABEL_MAX_LENGTH)),
  bodyArea: fc.constantFrom(...BODY_AREAS),
  archived: fc.boolean(),
  reminderInterval: fc.option(fc.constantFrom(...REMINDER_INTERVALS)),
};
const scanFields = {
  takenAt: timestampArbitrary,
  status: fc.constantFrom('pending', 'done', 'failed'),
  note: createTextArbitrary(NOTE_MAX_LENGTH),
  attempts: fc.nat(3),
  failureReason: fc.option(fc.constantFrom(...FAILURE_REASONS)),
  nextAttemptAt: fc.option(timestampArbitrary),
  warningSigns: fc.subarray(WARNING_SIGNS),
  photo: fc.option(fc.uint8Array({ maxLength: 2000, size: 'max' })),
};
const messageFields = {
  role: fc.constantFrom('user', 'assistant'),
  text: createTextArbitrary(1000),
  status: fc.constantFrom('sent', 'failed'),
};

const recordsArbitrary = fc
  .tuple(
    createListArbitrary(bumpFields, { minLength: 1, maxLength: 3 }),
    createListArbitrary(scanFields),
    createListArbitrary(messageFields),
  )
  .map(([bumps, scans, messages]) => ({
    bumps: bumps.slice(0, scans.length).map(createBump),
    scans: scans.map((scan, index) =>
      createScan({ ...scan, bumpId: bumps[index % bumps.length].id }),
    ),
    messages: messages.map((message, index) =>
      createMessage({ ...message, scanId: scans[index]?.id ?? null }),
    ),
  }));

test('any records and photos survive a round trip', async () => {
  const source = await createDevice();
  const destination = await createDevice();

  await fc.assert(
    fc.asyncProperty(recordsArbitrary, async (records) => {
      await source.resetRecords(records);
      await destination.resetRecords();

      await destination.importBytes(await source.exportBytes());

      expect(await destination.readState()).toEqual(await source.readState());
    }),
    { seed: SEED, numRuns: 40 },
  );
});

describe.each([
  ['an exported', (archive) => archive],
  ['a deflated', (archive) => Buffer.from(zipSync(unzipSync(archive)))],
])('%s archive', (_, convertArchive) => {
  let archive;
  let device;
  let emptyState;
  let importedState;

  beforeAll(async () => {
    archive = convertArchive(await exportRecords(createHistory()));
    device = await createDevice();
    emptyState = await device.readState();
    importedState = await (await createDevice(createHistory())).readState();
  });

  test('that is cut at any length is reported as truncated', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(archive.length - 1), async (length) => {
        await expect(device.importBytes(archive.subarray(0, length))).rejects.toMatchObject({
          code: 'backup_truncated',
        });
      }),
      { seed: SEED, numRuns: 300 },
    ));

  test('with any byte changed imports intact, or is refused and changes nothing', () =>
    fc.assert(
      fc
        .asyncProperty(
          fc.noBias(fc.nat(archive.length - 1)),
          fc.integer({ min: 1, max: 255 }),
          async (index, mask) => {
            const changedArchive = Buffer.from(archive);
            changedArchive[index] ^= mask;

            const { code } = await device.importBytes(changedArchive).then(
              () => ({ code: 'imported' }),
              (error) => error,
            );

            expect(code).toMatch(/^(imported|backup_\w+)$/);
            const expectedState = code === 'imported' ? importedState : emptyState;
            expect(await device.readState()).toEqual(expectedState);
          },
        )
        .afterEach(() => device.resetRecords()),
      { seed: SEED, numRuns: 400 },
    ));
});
