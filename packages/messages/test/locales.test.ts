import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CUISINES, LANGUAGES } from '@placard/domain';
import { describe, expect, test } from 'vitest';
import { formatDate, formatPests, formatRestaurantCount, LOCALES } from '../src';
import { MESSAGES, t, TRANSLATORS } from './support/translators';

const SOURCE_DIRECTORIES = [
  'packages/messages/src',
  'servers/api/src',
  'apps/shared',
  'apps/mobile/src',
  'apps/web/src',
];
const PLURAL_SUFFIX = /_(zero|one|other)$/;

function listEntries(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
  );
}

/** Maps each key, without its plural suffix, to the names of the values that it quotes. */
function getVariablesByKey(language) {
  const entries = listEntries(MESSAGES[language]).filter(([key]) => !/_(zero|one)$/.test(key));
  // Digits are ignored, since a language may use `hour24` for `hour`.
  return Object.fromEntries(
    entries.map(([key, text]) => [key, new Set(text.match(/(?<={{)[a-zA-Z.]+/g))]),
  );
}

function readSources(directories) {
  return directories
    .flatMap(directory =>
      readdirSync(join(import.meta.dirname, '../../..', directory), {
        recursive: true,
        withFileTypes: true,
      }),
    )
    .filter(
      ({ name, parentPath }) =>
        /\.tsx?$/.test(name) && !/node_modules|shared\/test/.test(parentPath),
    )
    .map(({ name, parentPath }) => readFileSync(join(parentPath, name), 'utf8'))
    .join('\n');
}

describe.each(LANGUAGES)('the %s messages', language => {
  const entries = listEntries(MESSAGES[language]);

  test('have the keys and variables of the English ones', () => {
    expect(getVariablesByKey(language)).toEqual(getVariablesByKey('en'));
  });

  test('have every plural form that a count below a million needs', () => {
    const rules = new Intl.PluralRules(LOCALES[language]);
    const keys = entries.map(([key]) => key);
    const expectedKeys = keys
      .filter(key => PLURAL_SUFFIX.test(key))
      .flatMap(key =>
        [0, 1, 2, 5, 21].map(count => key.replace(PLURAL_SUFFIX, `_${rules.select(count)}`)),
      );
    expect(expectedKeys.filter(key => !keys.includes(key))).toEqual([]);
  });

  test('word a count of zero wherever the English ones do', () => {
    const listZeroKeys = messages =>
      listEntries(messages).flatMap(([key]) => (key.endsWith('_zero') ? key : []));
    expect(listZeroKeys(MESSAGES[language])).toEqual(listZeroKeys(MESSAGES.en));
  });

  test('have no empty text', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

test('every message is used', () => {
  const source = readSources([...SOURCE_DIRECTORIES, 'packages/domain/src']);
  /** A computed key needs its template, and its computed part as a word of the source. */
  function isUsed(key) {
    const parts = key.split('.');
    const isComputed = parts.some(
      (part, index) =>
        source.includes(`\`${parts.slice(0, index).join('.')}.\${`) &&
        new RegExp(`\\b${part}\\b`).test(source),
    );
    const isInGroup = source.includes(`'${parts.slice(0, -1).join('.')}', { returnObjects`);
    return isComputed || isInGroup || source.includes(`'${key}'`) || source.includes(`"${key}"`);
  }
  const keys = listEntries(MESSAGES.en).map(([key]) => key.replace(/_\w+$/, ''));
  expect(keys.filter(key => !isUsed(key))).toEqual([]);
});

test('every known cuisine has a label', () => {
  expect(Object.keys(MESSAGES.en.cuisines.labels)).toEqual(CUISINES);
});

test.each([
  ['en', ['Jul 4, 2026', 'rats, mice and roaches', '1 bakery', '1,204 Thai restaurants']],
  [
    'es',
    [
      '4 jul 2026',
      'ratas, ratones y cucarachas',
      '1 panadería',
      '1,204 restaurantes de cocina tailandesa',
    ],
  ],
  ['zh', ['2026年7月4日', '大鼠、小鼠和蟑螂', '1家烘焙店', '1,204家泰国菜餐厅']],
])('dates, lists and counts in %s', (language, expected) => {
  const translate = TRANSLATORS[language];
  expect([
    formatDate(translate, '2026-07-04'),
    formatPests(translate, ['rats', 'mice', 'roaches']),
    formatRestaurantCount(translate, 1, 'Bakery Products/Desserts'),
    formatRestaurantCount(translate, 1204, 'Thai'),
  ]).toEqual(expected);
});

test.each(['$t(errors.busy)', '{{news}}', '$& <b>'])(
  'the name %s stays text in a message',
  name => {
    expect(t('mail.alert.heading', { name, news: 'Closed' })).toBe(`${name}: Closed`);
  },
);
