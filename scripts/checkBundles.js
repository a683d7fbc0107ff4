// Exports the production bundles, and checks their content and size.
const assert = require('node:assert/strict');

const { exportBundles } = require('./bundles/exportBundles');
const { runCheck } = require('./support/runCheck');

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTES_BY_PLATFORM = { ios: 7_700_000, android: 8_300_000 };

// Source map paths start at the project root.
const ENTRY_POINT_PATH = '/index.js';
const DEV_PATH_PREFIX = '/dev/';

function formatMegabytes(byteCount) {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

function checkNoDevFiles({ sourcePaths }) {
  // Without this, a change in the path format would make the check pass for any bundle.
  assert.ok(sourcePaths.includes(ENTRY_POINT_PATH), `The source map has no ${ENTRY_POINT_PATH}.`);

  const devPaths = sourcePaths.filter((sourcePath) => sourcePath.startsWith(DEV_PATH_PREFIX));
  assert.ok(devPaths.length === 0, `The bundle contains:\n${devPaths.join('\n')}`);
}

function checkSize({ isBytecode, codeBytes, assetBytes }, maxBytes) {
  assert.ok(isBytecode, 'The bundle is not Hermes bytecode.');
  const excessBytes = codeBytes + assetBytes - maxBytes;
  assert.ok(excessBytes <= 0, `The bundle exceeds the limit by ${excessBytes} bytes.`);
}

function describeSize({ codeBytes, assetBytes }, maxBytes) {
  return (
    `${formatMegabytes(codeBytes)} bytecode + ${formatMegabytes(assetBytes)} assets = ` +
    `${formatMegabytes(codeBytes + assetBytes)} (limit ${formatMegabytes(maxBytes)})`
  );
}

async function checkBundles() {
  for (const [platform, bundle] of Object.entries(exportBundles())) {
    const maxBytes = MAX_BYTES_BY_PLATFORM[platform];
    await runCheck(`${platform}: no dev/ file`, () => checkNoDevFiles(bundle));
    await runCheck(`${platform}: ${describeSize(bundle, maxBytes)}`, () =>
      checkSize(bundle, maxBytes),
    );
  }
}

checkBundles();
