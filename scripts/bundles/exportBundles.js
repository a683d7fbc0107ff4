const fs = require('node:fs');
const path = require('node:path');

const { createTemporaryDirectory, readJson, runExpoBinary } = require('../support/project');

// app.config.js requires an address. The exported bundles are measured and never run.
const PLACEHOLDER_API_URL = 'https://api.example.com';

function readBundle(outputDirectory, { bundle, assets }) {
  const getFileSize = (filePath) => fs.statSync(path.join(outputDirectory, filePath)).size;
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  return {
    isBytecode: path.extname(bundle) === '.hbc',
    codeBytes: getFileSize(bundle),
    assetBytes: assetPaths.reduce((total, assetPath) => total + getFileSize(assetPath), 0),
    sourcePaths: readJson(outputDirectory, `${bundle}.map`).sources,
  };
}

/** Exports the production entry point and returns the sizes and source files of each bundle. */
function exportBundles() {
  const temporaryDirectory = createTemporaryDirectory();
  const outputDirectory = path.join(temporaryDirectory, 'export');
  const args = ['--platform', 'ios', '--platform', 'android', '--source-maps'];

  runExpoBinary('expo', ['export', ...args, '--output-dir', outputDirectory], {
    env: {
      EXPO_PUBLIC_API_URL: PLACEHOLDER_API_URL,
      // Metro caches transformed files, with the address inlined, under TMPDIR. A private cache
      // keeps the placeholder out of later builds.
      TMPDIR: temporaryDirectory,
    },
  });

  const { fileMetadata } = readJson(outputDirectory, 'metadata.json');
  return {
    ios: readBundle(outputDirectory, fileMetadata.ios),
    android: readBundle(outputDirectory, fileMetadata.android),
  };
}

module.exports = { exportBundles };
