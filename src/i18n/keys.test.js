import { readdirSync, readFileSync } from 'node:fs';
import i18next from 'i18next';
import '.';

const DOTTED_LITERAL = /(?<=['"])[a-z]\w+(\.\w+)+(?=['"])/g;
const TEXTS = i18next.getResourceBundle('en', 'translation');

const listKeys = (texts) =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? key.split('_')[0] // Without its plural or context suffix.
      : [key, ...listKeys(value).map((childKey) => `${key}.${childKey}`)],
  );

test('every translation key that the source spells out has a text', () => {
  const definedKeys = new Set(listKeys(TEXTS));
  const usedKeys = readdirSync('src', { recursive: true })
    .filter((path) => /\.jsx?$/.test(path) && !path.includes('.test.'))
    .flatMap((path) => readFileSync(`src/${path}`, 'utf8').match(DOTTED_LITERAL) ?? [])
    .filter((literal) => literal.split('.')[0] in TEXTS);

  expect(usedKeys).toContain('today.title');
  expect(usedKeys.filter((key) => !definedKeys.has(key))).toEqual([]);
});
