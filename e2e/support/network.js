const { API_URL } = require('./addresses');

/** Returns an array that receives the JSON body of each later POST to the server's `path`. */
function recordRequestBodies({ page }, path) {
  const bodies = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url() === `${API_URL}${path}`) {
      bodies.push(request.postDataJSON());
    }
  });
  return bodies;
}

/** Keeps requests to the server's `path` in flight until the returned function is called. */
async function holdRequests({ page }, path) {
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(`${API_URL}${path}`, async (route) => {
    await released;
    await route.continue();
  });
  return releaseRequests;
}

/** Answers requests to the server's `path` with a status that no model fixture produces. */
function failRequests({ page }, path, status) {
  return page.route(`${API_URL}${path}`, (route) => route.fulfill({ status, json: {} }));
}

function setOffline({ page }, isOffline) {
  return page.context().setOffline(isOffline);
}

module.exports = { failRequests, holdRequests, recordRequestBodies, setOffline };
