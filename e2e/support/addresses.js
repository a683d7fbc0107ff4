// Set E2E_PORT to run two suites at once. The server takes the port after it.
const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8190);
const API_PORT = PREVIEW_PORT + 1;

module.exports = {
  PREVIEW_PORT,
  API_PORT,
  PREVIEW_URL: `http://127.0.0.1:${PREVIEW_PORT}`,
  API_URL: `http://127.0.0.1:${API_PORT}`,
};
