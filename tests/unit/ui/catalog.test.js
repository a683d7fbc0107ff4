import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { translate } from '../../../i18n';
import catalog from '../../../i18n/messages/en.json';
import { BUILT_CATALOG_KEYS } from './builtCatalogKeys';

const SOURCE_DIRECTORIES = ['app', 'components', 'domain', 'hooks', 'services', 'utils'];

/** This code arises only at launch, and has its message under `recovery`. */
const LAUNCH_ERROR_CODE = 'database_newer';

const sourceText = SOURCE_DIRECTORIES.map((name) => path.resolve(name))
  .flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)),
  )
  .filter((filePath) => filePath.endsWith('.js'))
  .map((filePath) => readFileSync(filePath, 'utf8'))
  .join('\n');

const findInSource = (pattern) => [...sourceText.matchAll(pattern)].map(([, match]) => match);

/** Lists the keys of all messages. A list of texts and a set of plural forms are one message each. */
function listMessageKeys(group, prefix = '') {
  return Object.entries(group).flatMap(([name, value]) => {
    const isMessage = typeof value === 'string' || Array.isArray(value) || 'one' in value;
    return isMessage ? [prefix + name] : listMessageKeys(value, `${prefix}${name}.`);
  });
}

const messageKeys = listMessageKeys(catalog);
const namespacePattern = Object.keys(catalog).join('|');
const errorCodes = findInSource(/new AppError\(\s*'(\w+)'/g);

const usedKeys = [
  ...findInSource(/translate\(\s*'([^']+)'/g),
  ...findInSource(new RegExp(`'((?:${namespacePattern})\\.[\\w.]+)'`, 'g')),
  ...errorCodes.filter((code) => code !== LAUNCH_ERROR_CODE).map((code) => `errors.${code}`),
  ...BUILT_CATALOG_KEYS,
];

test('every key that the code uses is in the catalog', () => {
  expect(usedKeys.filter((key) => !messageKeys.includes(key))).toEqual([]);
});

test('every catalogKey prop names a group whose keys are checked', () => {
  const isChecked = (groupKey) => BUILT_CATALOG_KEYS.some((key) => key.startsWith(`${groupKey}.`));

  expect(findInSource(/catalogKey="([^"]+)"/g).filter((key) => !isChecked(key))).toEqual([]);
});

test('every key in the catalog is used', () => {
  expect(messageKeys.filter((key) => !usedKeys.includes(key))).toEqual([]);
});

describe('an interpolated value stays text', () => {
  test.each(['%{summary}', '%{other}', '{{summary}}', '$&', "$'", '$1', '$$', '_#$#_'])(
    'when it is %s',
    (summary) => {
      expect(translate('chat.attachedScan', { summary })).toBe(`About: ${summary}`);
    },
  );
});
