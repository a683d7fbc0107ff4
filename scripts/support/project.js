const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const PROJECT_ROOT = path.join(__dirname, '..', '..');
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs an executable that the expo package ships, and returns its stdout. Throws when it fails. */
function runExpoBinary(binaryName, args, { cwd = PROJECT_ROOT, env } = {}) {
  const expoManifestPath = require.resolve('expo/package.json');
  const binaryPath = path.join(
    path.dirname(expoManifestPath),
    require(expoManifestPath).bin[binaryName],
  );
  return execFileSync(process.execPath, [binaryPath, ...args], {
    cwd,
    env: { ...process.env, ...env },
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Creates an empty directory that is removed when the process exits. */
function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'dapple-'));
  process.on('exit', () => fs.rmSync(directory, { recursive: true, force: true }));
  return directory;
}

function readText(...pathSegments) {
  return fs.readFileSync(path.join(...pathSegments), 'utf8');
}

function readJson(...pathSegments) {
  return JSON.parse(readText(...pathSegments));
}

module.exports = { PROJECT_ROOT, createTemporaryDirectory, readJson, readText, runExpoBinary };
