// Values at the edges of parsers, validators and PostgreSQL's types. Generated values add to these.

export const BAD_STRINGS = [
  ['', ' ', '\n', '\u0085', '\u200b', 'a\0b', '\0', '\ud800', 'a\udc00b', '\uffff', '\u202e'],
  ['%', '_', '\\', "'", '"', "'; DROP TABLE staff; --", '{a,b}', '$1', '<script>', 'a\r\nBcc: b@example.com'],
  ['../../package.json', '__proto__', 'constructor', 'null', 'undefined', 'NaN', 'Infinity', 'true'],
  [
    '0',
    '-1',
    '2147483648',
    '99999999999999999999',
    '1e400',
    '№99999999999',
    '٣',
    '+0',
    '+7',
    '+999123456789',
  ],
  ['a@b', 'a@b.c,d@e.f', 'İ@example.com', '+8001234567890123456', '+49 89 123456789012345'],
  ['0000-01-01', '9999-12-31', '2027-02-30', '2000-01-01', '2100-12-31', 'infinity', '+275760-09-13'],
  [
    '0001-01-01T00:00:00Z',
    '2100-12-31T23:59:60Z',
    '2099-01-01T24:00:00+99:99',
    '2099-01-01T00:00:00.1234567891Z',
  ],
  ['UTC+14', '+03:00', '-23:59', 'local', 'Etc/GMT-14', 'Mars/Olympus'],
  ['00000000-0000-0000-0000-000000000000', 'ffffffff-ffff-ffff-ffff-ffffffffffff'],
  [200, 201, 2_000, 2_001, 10_001].map((length) => 'x'.repeat(length)),
  // Each grows when it is normalized, lower-cased or encoded.
  ['\u0344', '\ufb2c', 'İ', '😀', 'a '].map((text) => text.repeat(100)),
].flat();

/** JSON text, because JavaScript cannot hold some of these numbers. */
export const BAD_NUMBERS = [
  ['0', '-0', '-1', '1', '0.5', '0.004', '1e-320', '101', '32768', '1000000', '99999998.999', '31536000000'],
  ['2147483647', '2147483648', '-2147483649', '999999999999', '1000000000000', '9007199254740993'],
  ['1e21', '1e308', '1e999', '-1e999'],
].flat();

export const BAD_STRUCTURES = [
  [
    'null',
    'true',
    '[]',
    '{}',
    '[null]',
    '[[]]',
    '{"length":1e9}',
    '{"toString":1,"valueOf":1}',
    '{"toJSON":1}',
  ],
  ['{"__proto__":{"role":"admin"}}', '{"constructor":{"prototype":{}}}', '{"constructor":null}'],
  '['.repeat(30_000) + ']'.repeat(30_000),
  '{"a":'.repeat(10_000) + '1' + '}'.repeat(10_000),
  JSON.stringify(Array(30_000).fill(-1)),
  JSON.stringify(Object.fromEntries(Array.from({ length: 10_000 }, (_item, index) => [`k${index}`, 0]))),
].flat();

export const BAD_KEYS = [
  'unknown',
  '',
  '__proto__',
  'constructor',
  'toString',
  'ownerId',
  'a.b',
  '\0',
  '\ud800',
];

/** Spliced into a path or query without escaping. */
export const BAD_URL_PARTS = [
  [
    '%',
    '%00',
    '%ED%A0%80',
    '%C0%AF',
    '%zz',
    '..',
    '%2e%2e%2f',
    '/',
    '//',
    '\\',
    ';',
    '*',
    ':id',
    '#',
    '?',
    '&',
  ],
  [
    '&limit=1&limit=2',
    '&__proto__=1',
    '&constructor=1',
    '&toString',
    '&id=1',
    '&rooms[]=1',
    '&=&=',
    '&name=a&name=b',
  ],
].flat();

export const BAD_HEADERS = Object.entries({
  'content-type': ['', 'text/plain', 'application/xml', 'application/json; charset=utf-16', ';;'],
  'content-encoding': ['gzip', 'unknown'],
  'idempotency-key': ['', 'a b', 'x'.repeat(101), 'ÿ'],
  authorization: ['Bearer', 'Bearer a.b.c', 'Bearer ÿ', 'Basic YTpi'],
  'x-forwarded-for': ['', 'unknown', ',,,', 'x'.repeat(5_000)],
  'accept-encoding': [';q=,*;q=x'],
  'if-none-match': ['*'],
  range: ['bytes=-1--1'],
}).flatMap(([name, values]) => values.map((value) => ({ [name]: value })));
