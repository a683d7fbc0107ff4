/** Returns the names of the files in the private photo directory. */
function listPhotoFiles({ page }) {
  return page.evaluate(async () => {
    let directory = await navigator.storage.getDirectory();
    for (const name of ['files', 'documents', 'photos']) {
      directory = await directory.getDirectoryHandle(name, { create: true });
    }
    return (await Array.fromAsync(directory.keys())).sort();
  });
}

/** Returns the bytes of each file in the private photo directory, ordered by file name. */
async function readPhotoFiles(app) {
  const readBase64 = async (fileName) => {
    const blob = await (await fetch(`/files/documents/photos/${fileName}`)).blob();
    const reader = new FileReader();
    await new Promise((resolve) => {
      reader.onload = resolve;
      reader.readAsDataURL(blob);
    });
    return reader.result.split(',')[1];
  };
  const photos = [];
  for (const fileName of await listPhotoFiles(app)) {
    photos.push(Buffer.from(await app.page.evaluate(readBase64, fileName), 'base64'));
  }
  return photos;
}

/** Returns every row of a SQLite table, ordered by ID. */
function readRows({ page }, tableName) {
  return page.evaluate(
    (sql) => globalThis.dappleDev.services.database.read((database) => database.getAllAsync(sql)),
    `SELECT * FROM ${tableName} ORDER BY id`,
  );
}

async function listScanStatuses(app) {
  return (await readRows(app, 'scans')).map(({ status }) => status).sort();
}

/** Returns the scheduled notifications, soonest first. */
function listNotifications({ page }) {
  return page.evaluate(() => globalThis.dappleDev.services.notifications.listScheduled());
}

function tapNextNotification({ page }) {
  return page.evaluate(() => globalThis.dappleDev.services.notifications.tapNext());
}

function listOpenedUrls({ page }) {
  return page.evaluate(() => globalThis.dappleDev.services.linking.openedUrls);
}

/** Resolves once the analysis queue has sent every scan that it can send now. */
function waitUntilQueueIsIdle({ page }) {
  return page.evaluate(() => globalThis.dappleDev.services.analysisQueue.run());
}

module.exports = {
  listNotifications,
  listOpenedUrls,
  listPhotoFiles,
  listScanStatuses,
  readPhotoFiles,
  readRows,
  tapNextNotification,
  waitUntilQueueIsIdle,
};
