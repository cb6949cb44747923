import fs from 'node:fs';
import path from 'node:path';

import { en } from './en';
import { esMX } from './es-MX';

const SOURCE_DIRECTORY = path.join(__dirname, '..');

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

// A key is used if the source names it, or names a prefix that it completes at run time.
it('has no unused message', () => {
  const isUsed = key =>
    key
      .split('.')
      .map((_, index, parts) => parts.slice(0, index + 1).join('.'))
      .some(
        prefix =>
          sourceText.includes(`\`${prefix}.\${`) ||
          (prefix.includes('.') && sourceText.includes(`'${prefix}'`)),
      );

  expect(keys.map(removeSuffix).filter(key => !isUsed(key))).toEqual([]);
});
