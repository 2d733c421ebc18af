import { en } from '@/locales/en';
import { loadTranslation } from '@/locales/load-translation';
import { formatDate, parseDateText } from '@berthbook/domain/dates/date-text';
import { buildIsoDate } from '@berthbook/domain/dates/iso-date';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function listEntries(translation, prefix = '') {
  return Object.entries(translation).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text) {
  return [...new Set(text.match(/\{\{\w+/g))].sort();
}

/** The English text by each key that `language` needs, with its own plural categories. */
function buildExpectedTexts(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return new Map(
    listEntries(en).flatMap(([key, text]) =>
      PLURAL_SUFFIX_PATTERN.test(key)
        ? pluralCategories.map((category) => [key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`), text])
        : [[key, text]],
    ),
  );
}

describe.each(['fil', 'id', 'uk'])('%s', (language) => {
  const expectedTexts = buildExpectedTexts(language);

  test('has every key, and no other', async () => {
    const keys = listEntries(await loadTranslation(language)).map(([key]) => key);
    expect(keys.sort()).toEqual([...expectedTexts.keys()].sort());
  });

  test('keeps every placeholder', async () => {
    const mismatches = listEntries(await loadTranslation(language)).filter(
      ([key, text]) =>
        listPlaceholders(text).join() !== listPlaceholders(expectedTexts.get(key) ?? text).join(),
    );
    expect(mismatches).toEqual([]);
  });

  test('reads back each month as it formats it', async () => {
    const monthLabels = (await loadTranslation(language)).dates.monthLabels.split(' ');
    const dates = Array.from({ length: 12 }, (_, index) => buildIsoDate(2027, index + 1, 3));
    expect(dates.map((date) => parseDateText(formatDate(date, monthLabels), monthLabels))).toEqual(dates);
  });
});
