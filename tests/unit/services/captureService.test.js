import { getErrorCode } from '../../../domain/AppError';
import { UNDECODABLE_CONTENT } from '../../support/fakeMedia';
import { seedScans } from '../../support/seedScans';
import {
  captureDraft,
  launchApp,
  listFileUris,
  relaunchApp,
  submitScan,
  waitUntilIdle,
} from '../../support/testApp';

jest.useFakeTimers();

let app;

beforeEach(async () => {
  app = await launchApp();
});

const readFile = (uri) => app.platform.fileSystem.files.get(uri).toString();

describe('a photo', () => {
  test('is stored at 2048 px, and the 1024 px upload is derived from the stored file', async () => {
    const { photoUri } = await app.scanReader.getScan(await submitScan(app));

    expect(app.platform.imageProcessor.encodeCalls).toMatchObject([
      { maxEdge: 2048 },
      { sourceUri: photoUri, maxEdge: 1024, quality: 0.8 },
    ]);
  });

  test('leaves no temporary copy after its analysis', async () => {
    const { photoUri } = await app.scanReader.getScan(await submitScan(app));

    expect(listFileUris(app)).toEqual([photoUri]);
  });

  test('keeps its date and leaves one file when it is rotated', async () => {
    await captureDraft(app, { exif: { DateTimeOriginal: '2026:05:01 08:30:00' } });
    const { takenAt } = await app.capture.getDraft();
    await app.capture.rotateDraft();

    const rotatedDraft = await app.capture.getDraft();
    expect(app.platform.imageProcessor.encodeCalls.at(-1).rotationDegrees).toBe(90);
    expect(rotatedDraft.takenAt).toBe(takenAt);
    expect(listFileUris(app)).toEqual([rotatedDraft.photoUri]);
  });

  test('takes its date from EXIF', async () => {
    const exif = { DateTimeOriginal: '2026:05:01 08:30:00', OffsetTimeOriginal: '+02:00' };
    const scan = await app.scanReader.getScan(await submitScan(app, { exif }));

    expect(scan.takenAt).toBe('2026-05-01T06:30:00.000Z');
  });

  test('that cannot be decoded is rejected, and leaves no file', async () => {
    await expect(captureDraft(app, { content: UNDECODABLE_CONTENT })).rejects.toMatchObject({
      code: 'photo_undecodable',
    });
    expect(listFileUris(app)).toEqual([]);
  });

  test('still loads after the documents directory has moved', async () => {
    const scanId = await submitScan(app, { content: 'cheek' });
    const { fileSystem } = app.platform;
    const [uri] = listFileUris(app);
    await fileSystem.moveFile(uri, uri.replace(fileSystem.documentDirectoryUri, 'file:///moved/'));
    fileSystem.documentDirectoryUri = 'file:///moved/';
    app = await relaunchApp(app);

    expect(readFile((await app.scanReader.getScan(scanId)).photoUri)).toBe('cheek');
  });
});

describe('a full disk', () => {
  test('gives storage_full before a photo is encoded', async () => {
    app.platform.fileSystem.freeBytes = 1024;

    expect(await captureDraft(app).catch(getErrorCode)).toBe('storage_full');
  });

  test('gives storage_full when the photo cannot be moved, and leaves no file', async () => {
    jest.spyOn(app.platform.fileSystem, 'moveFile').mockRejectedValue(new Error('ENOSPC'));

    expect(await captureDraft(app).catch(getErrorCode)).toBe('storage_full');
    expect(listFileUris(app)).toEqual([]);
  });
});

describe('the draft', () => {
  test('survives a relaunch', async () => {
    await captureDraft(app, { content: 'cheek' });
    app = await relaunchApp(app);

    expect(readFile((await app.capture.getDraft()).photoUri)).toBe('cheek');
  });

  test('is replaced by a retake, together with its file', async () => {
    await captureDraft(app, { content: 'first' });
    await captureDraft(app, { content: 'second' });

    expect(listFileUris(app).map(readFile)).toEqual(['second']);
  });

  test('leaves no file when it is discarded', async () => {
    await captureDraft(app);
    await app.capture.discardDraft();

    expect(await app.capture.getDraft()).toBeNull();
    expect(listFileUris(app)).toEqual([]);
  });

  test('becomes one scan when it is saved twice at once', async () => {
    await captureDraft(app);
    const details = { bumpId: null, bodyArea: 'face', shouldAnalyze: true };
    await Promise.allSettled([app.capture.saveDraft(details), app.capture.saveDraft(details)]);

    expect(await app.scanReader.countRecords()).toEqual({ bumpCount: 1, scanCount: 1 });
  });

  test('can be saved without a request', async () => {
    const scan = await app.scanReader.getScan(await submitScan(app, { shouldAnalyze: false }));

    expect(scan).toMatchObject({ status: 'failed', failureReason: 'skipped' });
    expect(app.platform.httpClient.requests).toEqual([]);
  });

  test('starts a bump with the label and body area', async () => {
    const scanId = await submitScan(app, { label: ' Left  elbow ', bodyArea: 'arm' });

    const { bump } = await app.scanReader.getScan(scanId);
    expect(bump).toMatchObject({ label: 'Left elbow', bodyArea: 'arm' });
  });

  test('reopens the archived bump that it joins', async () => {
    const [{ bumpId }] = await seedScans(app, [{ bump: { archived: true } }]);
    await submitScan(app, { bumpId });

    expect(await app.scanReader.getBump(bumpId)).toMatchObject({ archived: false, scanCount: 2 });
  });

  test('starts a bump when the selected one no longer exists', async () => {
    const scanId = await submitScan(app, { bumpId: 'deleted', bodyArea: null });

    expect((await app.scanReader.getScan(scanId)).bump.bodyArea).toBe('other');
  });
});

describe('when Android destroys the app while the camera is open', () => {
  let bumpId;

  beforeEach(async () => {
    [{ bumpId }] = await seedScans(app, [{}]);
    app.platform.mediaPicker.pickPhoto = () => new Promise(() => {});
    app.capture.pickPhoto({ source: 'camera', bumpId });
    await waitUntilIdle();
  });

  test('the photo becomes the draft for the same bump', async () => {
    app.platform.mediaPicker.pendingPhoto = { content: 'cheek' };
    app = await relaunchApp(app);

    const draft = await app.capture.getDraft();
    expect(draft.bumpId).toBe(bumpId);
    expect(readFile(draft.photoUri)).toBe('cheek');
  });

  test('a cancelled capture leaves neither a draft nor a pending capture', async () => {
    app = await relaunchApp(app);

    expect(await app.capture.getDraft()).toBeNull();
    expect(app.appState.store.getState().pendingCapture).toBeNull();
  });
});
