import { logError } from '../utils/logError';
import { deleteAllBumps } from './database/bumpRepository';
import { deleteAllMessages } from './database/chatRepository';
import { deleteDraft } from './database/draftRepository';

/** "Delete all data". The allowance, the disclaimer acceptance and the subscription stay. */
export function createDataEraser(dependencies) {
  const { database, photoStore, temporaryFiles, imageProcessor } = dependencies;
  const { chat, reminders, notifications, appLock } = dependencies;

  async function deleteAllData() {
    await photoStore.deleteAllPhotos(async (connection) => {
      await deleteAllMessages(connection);
      await deleteDraft(connection);
      await deleteAllBumps(connection);
    });
    chat.attachScan(null);
    await temporaryFiles.deleteAll();
    await imageProcessor.clearCache();
    await reminders.synchronize();
    await notifications.dismissDelivered();
    await appLock.disable();
    // This only reclaims space, and can fail on a full disk. The rows are already overwritten.
    await database.vacuum().catch(logError);
  }

  return { deleteAllData };
}
