const ROOT_URI = `${location.origin}/files/`;

const isStoredFile = (uri) => uri.startsWith(ROOT_URI);

function ignoreNotFound(error) {
  if (error.name !== 'NotFoundError') throw error;
}

/** Returns the parent directory's handle and the name of the entry at `uri`. */
async function resolveEntry(uri, options) {
  const names = ['files', ...uri.slice(ROOT_URI.length).split('/').filter(Boolean)];
  const name = names.pop();
  let parent = await navigator.storage.getDirectory();
  for (const directoryName of names)
    parent = await parent.getDirectoryHandle(directoryName, options);
  return { parent, name };
}

async function getFileHandle(uri, options) {
  const { parent, name } = await resolveEntry(uri, options);
  return parent.getFileHandle(name, options);
}

/** Libraries hand over their temporary files as blob: or data: URIs. */
async function readBlob(uri) {
  if (isStoredFile(uri)) return (await getFileHandle(uri)).getFile();
  return (await fetch(uri)).blob();
}

async function openWriter(uri) {
  return (await getFileHandle(uri, { create: true })).createWritable();
}

async function writeBlob(uri, blob) {
  await blob.stream().pipeTo(await openWriter(uri));
}

async function deleteEntry(uri) {
  if (!isStoredFile(uri)) return URL.revokeObjectURL(uri);
  return resolveEntry(uri)
    .then(({ parent, name }) => parent.removeEntry(name, { recursive: true }))
    .catch(ignoreNotFound);
}

/** Waits until the service worker answers this page's requests for stored files. */
async function startFileServer() {
  await navigator.serviceWorker.register('/fileServer.js');
  if (navigator.serviceWorker.controller) return;
  const { active } = await navigator.serviceWorker.ready;
  await new Promise((resolve) => {
    navigator.serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    if (navigator.serviceWorker.controller) resolve();
    else active.postMessage('claim');
  });
}

/** The `fileSystem` capability on the origin private file system, which survives a reload. */
export async function createBrowserFileSystem() {
  await startFileServer();
  return {
    getDocumentDirectoryUri: () => `${ROOT_URI}documents/`,
    getCacheDirectoryUri: () => `${ROOT_URI}cache/`,
    excludeDocumentsFromBackup: async () => {},
    deleteDirectory: deleteEntry,
    deleteFile: deleteEntry,
    hasFile: async (uri) => Boolean(await getFileHandle(uri).catch(ignoreNotFound)),
    writeBase64: async (uri, base64) => writeBlob(uri, await readBlob(`data:;base64,${base64}`)),
    openWriter,
    readBlob,

    async getFreeBytes() {
      const { quota, usage } = await navigator.storage.estimate();
      return quota - usage;
    },

    async createDirectory(uri) {
      const { parent, name } = await resolveEntry(uri, { create: true });
      await parent.getDirectoryHandle(name, { create: true });
    },

    async moveFile(sourceUri, destinationUri) {
      await writeBlob(destinationUri, await readBlob(sourceUri));
      await deleteEntry(sourceUri);
    },

    async openReader(uri) {
      const blob = await readBlob(uri);
      return {
        size: blob.size,
        read: async (offset, length) =>
          new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
        close: async () => {},
      };
    },
  };
}
