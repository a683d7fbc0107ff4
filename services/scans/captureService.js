import { AppError } from '../../domain/AppError';
import { normalizeLabel } from '../../domain/bump';
import { STORED_PHOTO_FORMAT, getTakenAt } from '../../domain/photo';
import { logError } from '../../utils/logError';
import { findBump, insertBump, updateArchived } from '../database/bumpRepository';
import { deleteDraft, findDraft, replaceDraft } from '../database/draftRepository';
import { insertScan } from '../database/scanRepository';

/** Turns a photo from the camera or the library into a draft, and the draft into a scan. */
export function createCaptureService(dependencies) {
  const { database, photoStore, photoEncoder, fileSystem, mediaPicker } = dependencies;
  const { analysisQueue, appState, appLock, clock, createId } = dependencies;

  /** Replaces the draft with `sourceUri`, re-encoded under a new ID. */
  function storeDraft(sourceUri, { bumpId, takenAt }, transform) {
    const id = createId();
    const photoFileName = `${id}.jpg`;
    const format = { ...STORED_PHOTO_FORMAT, ...transform };
    return photoStore.addPhotos({
      fileNames: [photoFileName],
      writeFiles: () =>
        photoEncoder.encodeFile(sourceUri, photoStore.getUri(photoFileName), format),
      insertRows: (connection) => replaceDraft(connection, { id, bumpId, photoFileName, takenAt }),
    });
  }

  /** @param {{uri: string, exif?: object}} photo A temporary file, which this call deletes. */
  async function createDraft(photo, { bumpId = null, cropToSquare = false }) {
    const takenAt = getTakenAt(photo.exif, clock.getNow()).toISOString();
    try {
      await storeDraft(photo.uri, { bumpId, takenAt }, { cropToSquare });
    } finally {
      await fileSystem.deleteFile(photo.uri).catch(logError);
    }
  }

  /** Turns the draft's photo a quarter turn clockwise. */
  async function rotateDraft() {
    const draft = await getDraft();
    if (draft) await storeDraft(draft.photoUri, draft, { rotationDegrees: 90 });
  }

  /** @param {'camera' | 'library'} source */
  const requestPermission = (source) =>
    appLock.runExternalActivity(() => mediaPicker.requestPermission(source));

  /** Opens the system camera or photo picker. Resolves with null when the user cancels. */
  async function pickPhoto({ source, bumpId }) {
    await appState.update({ pendingCapture: { bumpId } });
    try {
      return await appLock.runExternalActivity(() => mediaPicker.pickPhoto(source));
    } finally {
      await appState.update({ pendingCapture: null }).catch(logError);
    }
  }

  /** Creates the draft for a photo that was taken while Android had destroyed the app. */
  async function recoverPendingCapture() {
    const { pendingCapture } = appState.store.getState();
    if (!pendingCapture) return;
    const photo = await mediaPicker.getPendingPhoto();
    if (photo) await createDraft(photo, pendingCapture);
    await appState.update({ pendingCapture: null });
  }

  async function getDraft() {
    const draft = await database.read(findDraft);
    return draft && { ...draft, photoUri: photoStore.getUri(draft.photoFileName) };
  }

  async function resolveBumpId(connection, { bumpId, label, bodyArea }, createdAt) {
    if (bumpId && (await findBump(connection, bumpId))) {
      await updateArchived(connection, bumpId, false);
      return bumpId;
    }
    const id = createId();
    await insertBump(connection, {
      id,
      label: normalizeLabel(label),
      bodyArea: bodyArea ?? 'other',
      createdAt,
    });
    return id;
  }

  /**
   * Saves the draft as a scan in one transaction, and resolves with the scan's ID.
   *
   * @param {object} details
   * @param {string | null} details.bumpId Null starts a bump with `label` and `bodyArea`.
   * @param {boolean} details.shouldAnalyze False saves the photo without analysis.
   */
  async function saveDraft({ shouldAnalyze, warningSigns, ...bumpDetails }) {
    const scanId = await database.write(async (connection) => {
      const draft = await findDraft(connection);
      if (!draft) throw new AppError('photo_missing', 'There is no draft to save');
      const createdAt = clock.getNow().toISOString();
      await deleteDraft(connection);
      await insertScan(connection, {
        ...draft,
        bumpId: await resolveBumpId(connection, bumpDetails, createdAt),
        createdAt,
        warningSigns,
        status: shouldAnalyze ? 'pending' : 'failed',
        failureReason: shouldAnalyze ? null : 'skipped',
      });
      return draft.id;
    });
    if (shouldAnalyze) analysisQueue.run();
    return scanId;
  }

  return {
    requestPermission,
    pickPhoto,
    createDraft,
    rotateDraft,
    recoverPendingCapture,
    getDraft,
    saveDraft,
    discardDraft: () => photoStore.deletePhotos(deleteDraft),
  };
}
