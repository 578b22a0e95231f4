import { en } from '../../src/i18n/en';
import { es } from '../../src/i18n/es';
import { chooseLocale } from '../../src/i18n/translator';
import { amount, approx, measure } from '../../src/i18n/values';
import { fileNamePart } from '../../src/ui/fileName';
import { matcher, searchable } from '../../src/ui/search';
import { formatter } from '../support/phones';

const placeholders = (strings) =>
  typeof strings === 'string'
    ? (strings.match(/{{\w+}}/g) ?? []).sort()
    : Object.fromEntries(Object.entries(strings).map(([key, value]) => [key, placeholders(value)]));

test('Spanish has every string, with the same placeholders', () => {
  expect(placeholders(es)).toEqual(placeholders(en));
});

test.each([
  ['system', ['es-MX', 'en-US'], { language: 'es', locale: 'es-MX' }],
  ['system', ['de-DE'], { language: 'en', locale: 'en' }],
  ['es', ['en-GB'], { language: 'es', locale: 'es' }],
])('the setting %s on a phone in %j', (setting, tags, expected) => {
  expect(chooseLocale(setting, tags)).toEqual(expected);
});

test.each([
  ['0.00 W', amount(-0.001, 'W', 2)],
  ['Unavailable', amount(NaN, 'W')],
  ['Offline', { missing: 'coreOffline' }],
  ['None', []],
  ['1.0 MB', measure('bytes', 999_999)],
  ['128 GB', measure('bytes', 128e9)],
  ['8.0 GB', measure('ramBytes', 2 ** 33)],
  ['820 MHz', measure('megahertz', 820)],
  ['1 d 0 h 1 min 1 s', measure('duration', 86_461_000)],
  ['25 h 0 min', measure('minutes', 90_000_000)],
  ['0 s', measure('minutes', 0)],
  ['approx. 1 year 2 months', approx(measure('age', 430 * 86_400_000))],
])('formats %s', (expected, value) => {
  expect(formatter().value(value)).toBe(expected);
});

test('temperatures follow the unit, and numbers the language', () => {
  expect(formatter('es', 'F').value(measure('celsius', 41.2))).toBe('106,2 °F');
});

test('outside text is not read as a template or as markup', () => {
  expect(formatter().t('copied', { label: '<b>&$t(yes){{label}}' })).toBe('Copied: <b>&$t(yes){{label}}');
});

test.each(['camara', '  CÁMARA   fácil ', 'facil ca\u0301m', ''])(
  'the search %j finds Cámara Fácil',
  (query) => {
    expect(matcher(query)(searchable('Cámara Fácil'))).toBe(true);
    expect(matcher(`${query} x`)(searchable('Cámara Fácil'))).toBe(false);
  },
);

test.each([
  ['../../etc/passwd', 'etc-passwd'],
  ['Q&A: "Forum"?\n', 'Q-A-Forum'],
  ['微信 8.0', '微信-8.0'],
  ['x'.repeat(300), 'x'.repeat(30)],
])('%j in a file name is %j', (text, expected) => {
  expect(fileNamePart(text)).toBe(expected);
});
