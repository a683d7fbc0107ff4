const { expo } = require('../app.json');

// The paths in app.json are relative to the repository root, one level up.
const rebasePath = (key, value) =>
  typeof value === 'string' && value.startsWith('./') ? `.${value}` : value;

module.exports = {
  ...JSON.parse(JSON.stringify(expo), rebasePath),
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single', favicon: '../assets/icon.png' },
};
