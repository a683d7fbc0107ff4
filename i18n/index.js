import { I18n } from 'i18n-js';
import en from './messages/en.json';

const i18n = new I18n({ en });

/** Returns the text at `key` in the catalog. A `count` value selects the plural form. */
export function translate(key, values) {
  return i18n.t(key, values);
}
