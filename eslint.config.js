const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const PRODUCT_DIRECTORIES = [
  'app',
  'components',
  'config',
  'contexts',
  'domain',
  'hooks',
  'i18n',
  'modules',
  'services',
  'utils',
];

/** For each directory, the product directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ['components', 'config', 'contexts', 'domain', 'hooks', 'i18n', 'utils'],
  components: ['config', 'contexts', 'domain', 'hooks', 'i18n', 'utils'],
  hooks: ['contexts', 'domain', 'i18n', 'utils'],
  contexts: ['domain', 'utils'],
  services: ['domain', 'i18n', 'modules', 'utils'],
  utils: ['domain', 'i18n'],
  domain: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowed]) => ({
  target,
  from: PRODUCT_DIRECTORIES.filter((name) => name !== target && !allowed.includes(name)),
}));
const devZone = {
  target: [...PRODUCT_DIRECTORIES, 'index.js', 'DappleApp.js'],
  from: ['dev', 'server', 'tests'],
};

module.exports = defineConfig([
  globalIgnores(['server/', 'types/', '**/dist/', '**/.expo/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, devZone] }],
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['services/**'],
    rules: { 'no-restricted-imports': ['error', 'react'] },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@*/*', 'axios'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take the current time as a parameter.',
        },
      ],
    },
  },
  {
    files: ['**/*.config.js', '{benchmarks,e2e,plugins,scripts,tests}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
  { files: ['dev/public/**'], languageOptions: { globals: globals.serviceworker } },
]);
