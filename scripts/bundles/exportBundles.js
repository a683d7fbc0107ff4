const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { createTemporaryDirectory, readJson, runExpoBinary } = require('../support/project');

// app.config.js requires an address. The exported bundles are measured and never run.
const PLACEHOLDER_API_URL = 'https://api.example.com';

// Metro's default is a single worker on two cores.
const WORKER_OPTIONS = ['--max-workers', String(os.availableParallelism())];

function runExport(options, cacheDirectory) {
  const outputDirectory = createTemporaryDirectory();
  const args = ['--platform', 'ios', '--platform', 'android', '--output-dir', outputDirectory];
  runExpoBinary('expo', ['export', ...args, ...WORKER_OPTIONS, ...options], {
    env: { EXPO_PUBLIC_API_URL: PLACEHOLDER_API_URL, TMPDIR: cacheDirectory },
  });
  return outputDirectory;
}

function readFileMetadata(outputDirectory, platform) {
  return readJson(outputDirectory, 'metadata.json').fileMetadata[platform];
}

function readSizes(outputDirectory, platform) {
  const { bundle, assets } = readFileMetadata(outputDirectory, platform);
  const getFileSize = (filePath) => fs.statSync(path.join(outputDirectory, filePath)).size;
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  return {
    isBytecode: path.extname(bundle) === '.hbc',
    codeBytes: getFileSize(bundle),
    assetBytes: assetPaths.reduce((total, assetPath) => total + getFileSize(assetPath), 0),
  };
}

function readSourcePaths(outputDirectory, platform) {
  const { bundle } = readFileMetadata(outputDirectory, platform);
  return readJson(outputDirectory, `${bundle}.map`).sources;
}

/** Exports the production entry point and returns the sizes and source files of each bundle. */
function exportBundles() {
  // Metro caches transformed files, with the address inlined, under TMPDIR. A private cache keeps
  // the placeholder out of later builds.
  const cacheDirectory = createTemporaryDirectory();

  // Source maps move the debug information out of the bytecode, which would understate the size of
  // a build without them. The sizes therefore come from a separate, default export.
  const defaultExportDirectory = runExport([], cacheDirectory);
  const sourceMapExportDirectory = runExport(['--source-maps'], cacheDirectory);

  const readBundle = (platform) => ({
    ...readSizes(defaultExportDirectory, platform),
    sourcePaths: readSourcePaths(sourceMapExportDirectory, platform),
  });
  return { ios: readBundle('ios'), android: readBundle('android') };
}

module.exports = { exportBundles };
