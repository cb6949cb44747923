import fs from 'node:fs';
import path from 'node:path';

import openApi from '../../server/openapi.json';
import { en } from './en';
import { esMX } from './es-MX';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const REASON_CODES = openApi.components.schemas.ErrorCode.enum;

const listMessages = (node, prefix = '') =>
  typeof node === 'string'
    ? [[prefix.slice(0, -1), node]]
    : Object.entries(node).flatMap(([key, child]) =>
        listMessages(child, `${prefix}${key}.`),
      );

const listPlaceholders = messages =>
  listMessages(messages).map(([key, text]) => [
    key,
    (text.match(/{{\w+/g) ?? []).sort(),
  ]);

const sourceText = fs
  .readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter(fileName => /(?<!\.test)\.jsx?$/.test(fileName))
  .map(fileName =>
    fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
  )
  .join('\n');

const keys = listMessages(esMX).map(([key]) => key);
const removeSuffix = key => key.replace(/_[A-Za-z]+$/, '');

it('has the same keys and placeholders in both languages', () => {
  expect(Object.fromEntries(listPlaceholders(en))).toEqual(
    Object.fromEntries(listPlaceholders(esMX)),
  );
});

it('has a message for each literal key in the source', () => {
  const literalKeys = [...sourceText.matchAll(/\bt\(\s*'([\w.]+)'/g)].map(
    ([, key]) => key,
  );

  const missingKeys = literalKeys.filter(
    literalKey =>
      !keys.some(
        key =>
          `${key}.`.startsWith(`${literalKey}.`) ||
          removeSuffix(key) === literalKey,
      ),
  );

  expect(missingKeys).toEqual([]);
});

it.each([
  ['es-MX', esMX],
  ['en', en],
])('has a sentence in %s for each reason code', (_language, { errors }) => {
  const codesWithoutSentence = REASON_CODES.filter(
    code => !errors[code] && !errors[`${code}_other`],
  );

  expect(codesWithoutSentence).toEqual([]);
});

describe('unused messages', () => {
  const listMatches = (text, pattern) =>
    [...text.matchAll(pattern)].map(([, match]) => match);

  // What can complete a key at run time: a string or a property name in the
  // source, a string in the API's schema, or a plural category.
  const runtimeValues = new Set([
    ...listMatches(sourceText, /['"](\w+)['"]/g),
    ...listMatches(sourceText, /(\w+):/g),
    ...listMatches(JSON.stringify(openApi), /"(\w+)"/g),
    // The schema does not enumerate the values in a refusal's details.
    'codi',
    'one',
    'other',
  ]);
  // 'pin.enter' or `methods.${name}.title`; each substitution is one segment.
  const keyPatterns = listMatches(
    sourceText,
    /['`](\w+(?:\.(?:\w+|\$\{[^}]+\}))+)['`]/g,
  ).map(
    template =>
      new RegExp(
        `^${template.replace(/\$\{[^}]+\}/g, '(\\w+)').replaceAll('.', '\\.')}$`,
      ),
  );
  const isReferenced = key =>
    keyPatterns.some(pattern =>
      key
        .match(pattern)
        ?.slice(1)
        .every(value => runtimeValues.has(value)),
    );
  // The source reads these as whole objects, or passes them on as a prefix.
  const SUBTREE_PATTERN =
    /^(dates\.\w+|faq\.questions\.\w+|legal\.\w+|lostPhone\.steps|movements\.day)\./;

  const isUsed = key => {
    const [, baseKey, suffix] = key.match(/^(.+)_([A-Za-z]+)$/) ?? [];
    return (
      isReferenced(key.match(SUBTREE_PATTERN)?.[1] ?? key) ||
      (runtimeValues.has(suffix) && isReferenced(baseKey))
    );
  };

  it('has none', () => {
    expect(keys.filter(key => !isUsed(key))).toEqual([]);
  });

  it.each([
    'pin.removed',
    'errors.removed_code',
    'methods.store.removed',
    'token.header_removed',
  ])('would include %s', key => {
    expect(isUsed(key)).toBe(false);
  });
});
