const fs = require('node:fs');
const path = require('node:path');

const { PROJECT_ROOT, createTemporaryDirectory, runExpoBinary } = require('../support/project');

const PREBUILD_INPUTS = [
  'package.json',
  'app.json',
  'app.config.js',
  'assets',
  'modules',
  'plugins',
];

/** Generates the native projects in a temporary copy, so that the checkout stays unchanged. */
function generateNativeProjects() {
  const directory = createTemporaryDirectory();
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));

  runExpoBinary('expo', ['prebuild', '--no-install'], { cwd: directory, env: { CI: '1' } });
  return {
    androidDirectory: path.join(directory, 'android'),
    iosDirectory: path.join(directory, 'ios'),
  };
}

module.exports = { generateNativeProjects };
