import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from '@/locales/en';
import { hi } from '@/locales/hi';

const SOURCE_DIRECTORIES = ['app', 'components', 'constants', 'features', 'hooks', 'operations'];
/** A quoted key, or a template such as `errors.${code}.title`. */
const KEY_LITERAL_PATTERN = /['"`]([a-z]\w*\.(?:[\w.]|\$\{[^}]+\})+)['"`]/g;
/** Names and units that Hindi text writes in Latin script. */
const LATIN_ONLY_PATTERN = /^[^a-z]*$|^(WhatsApp|English)$/;

function flattenMessages(messages: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function readKeyPatterns(): RegExp[] {
  const source = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((name) => /\.tsx?$/.test(name))
      .map((name) => readFileSync(path.join(directory, name), 'utf8')),
  ).join('\n');
  return [...source.matchAll(KEY_LITERAL_PATTERN)].map(
    ([, literal]) => new RegExp(`^${literal.replace(/\$\{[^}]+\}/g, '[^.]+')}(_one|_other)?$`),
  );
}

const listPlaceholders = (text: string) => [...new Set(text.match(/\{\{\w+\}\}/g))].sort();
const englishMessages = flattenMessages(en);
const hindiMessages = flattenMessages(hi);

test('Hindi has every English key, with the same placeholders', () => {
  const toPlaceholders = (messages: [string, string][]) =>
    Object.fromEntries(messages.map(([key, text]) => [key, listPlaceholders(text)]));
  expect(toPlaceholders(hindiMessages)).toEqual(toPlaceholders(englishMessages));
});

test('no Hindi text is left in English', () => {
  const untranslated = hindiMessages.filter(([, text]) => {
    const words = text.replace(/\{\{\w+\}\}|\b(px|cm|mm)\b/g, '');
    return !/[\u0900-\u097F]/.test(words) && !LATIN_ONLY_PATTERN.test(words);
  });
  expect(untranslated).toEqual([]);
});

test('the source uses every key', () => {
  const patterns = readKeyPatterns();
  const unusedKeys = englishMessages
    .map(([key]) => key)
    .filter((key) => !patterns.some((pattern) => pattern.test(key)));
  expect(unusedKeys).toEqual([]);
});
