// Serves the origin private file system under /files/, so that a stored photo has a stable URI.

async function readFile(pathname) {
  const names = pathname.split('/').filter(Boolean);
  const fileName = names.pop();
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name);
  return (await directory.getFileHandle(fileName)).getFile();
}

self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (!pathname.startsWith('/files/')) return;
  // An empty body fails to decode, as a missing file does, without an error in the console.
  event.respondWith(
    readFile(pathname).then(
      (file) => new Response(file),
      () => new Response(null, { status: 204 }),
    ),
  );
});
