import { MESSAGES } from './i18n.ts';

function listKeys(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
  );
}

const removePluralSuffix = (key) => key.replace(/_(one|few|many|other)$/, '');

test.each(Object.keys(MESSAGES))('%s has the same messages in English and Russian', (namespace) => {
  const { en, ru } = MESSAGES[namespace];

  expect(new Set(listKeys(ru).map(removePluralSuffix))).toEqual(
    new Set(listKeys(en).map(removePluralSuffix)),
  );
});

test('every Russian plural has its three forms', () => {
  const keys = Object.values(MESSAGES).flatMap(({ ru }) => listKeys(ru));
  const expectedKeys = keys
    .filter((key) => key.endsWith('_one'))
    .map(removePluralSuffix)
    .flatMap((key) => [`${key}_few`, `${key}_many`]);

  expect(keys).toEqual(expect.arrayContaining(expectedKeys));
});

test('no error code is translated by two features', () => {
  const codes = Object.values(MESSAGES).flatMap(({ en }) => Object.keys(en.errors ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
