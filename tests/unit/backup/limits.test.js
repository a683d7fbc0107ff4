import {
  BACKUP_MAX_BYTES,
  PHOTO_MAX_COUNT,
  RECORDS_MAX_BYTES,
  checkBackupSize,
} from '../../../domain/backup';
import { parseRecord } from '../../../domain/backupRecords';
import { createAnalysis, createBump, createScan } from './support/records';

const createFiles = (count, size) => Array.from({ length: count }, () => ({ size }));

describe('checkBackupSize', () => {
  test('5,000 scans with photos of 1.9 MB fit', () => {
    const recordFiles = createFiles(1, 5000 * 4000);

    const archiveBytes = checkBackupSize({ recordFiles, photoFiles: createFiles(5000, 1_900_000) });

    expect(archiveBytes).toBeLessThanOrEqual(BACKUP_MAX_BYTES);
  });

  test.each([
    ['photos that leave no room for the headers', [], createFiles(1000, BACKUP_MAX_BYTES / 1000)],
    ['too many photos', [], createFiles(PHOTO_MAX_COUNT + 1, 1)],
    ['too many record bytes', createFiles(2, RECORDS_MAX_BYTES / 2 + 1), []],
  ])('refuses %s', (_, recordFiles, photoFiles) => {
    expect(() => checkBackupSize({ recordFiles, photoFiles })).toThrow(
      expect.objectContaining({ code: 'backup_too_large' }),
    );
  });
});

describe('parseRecord', () => {
  const [suggestion] = createAnalysis().productSuggestions;
  const createText = (length) => 'a'.repeat(length);
  const setSuggestionField = (name) => (length) => ({
    productSuggestions: [{ ...suggestion, [name]: createText(length) }],
  });

  test.each([
    ['bumpType', 60, (length) => ({ bumpType: createText(length) })],
    ['summary', 400, (length) => ({ summary: createText(length) })],
    ['healingTimeline', 300, (length) => ({ healingTimeline: createText(length) })],
    ['professionalReason', 300, (length) => ({ professionalReason: createText(length) })],
    ['causes.0', 160, (length) => ({ causes: [createText(length)] })],
    ['triggers.0', 30, (length) => ({ triggers: [createText(length)] })],
    ['causes', 4, (count) => ({ causes: Array(count).fill('a') })],
    ['triggers', 6, (count) => ({ triggers: Array(count).fill('a') })],
    ['productSuggestions', 4, (count) => ({ productSuggestions: Array(count).fill(suggestion) })],
    ['productSuggestions.0.category', 60, setSuggestionField('category')],
    ['productSuggestions.0.keyIngredient', 60, setSuggestionField('keyIngredient')],
    ['productSuggestions.0.reason', 200, setSuggestionField('reason')],
    ['productSuggestions.0.usageTip', 200, setSuggestionField('usageTip')],
  ])("limits an analysis's %s to %d", (fieldPath, limit, createFields) => {
    const parseScan = (length) =>
      parseRecord('scans', createScan({ analysis: createAnalysis(createFields(length)) }));

    expect(parseScan(limit).analysis).toMatchObject(createFields(limit));
    expect(() => parseScan(limit + 1)).toThrow(`invalid analysis.${fieldPath}`);
  });

  test('counts an emoji as one character, as the database does', () => {
    const bump = createBump({ label: '🙂'.repeat(40) });

    expect(parseRecord('bumps', bump)).toEqual(bump);
  });

  test('drops unknown fields', () => {
    expect(parseRecord('bumps', createBump({ isSubscriber: true }))).toEqual(createBump());
  });
});
