import { LANGUAGES } from '@/constants/languages';
import type { Language } from '@/constants/languages';
import { RESOURCES } from './index';

function flattenMessages(section: object, prefix = ''): [key: string, message: string][] {
  return Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string' ? [[`${prefix}${key}`, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** A singular may spell its count out, so `count` is compared for the other forms only. */
function getPlaceholdersByKey(language: Language) {
  const entries = flattenMessages(RESOURCES[language].translation).map(([key, message]) => {
    const placeholders = message.match(/{{\w+}}/g) ?? [];
    return [
      key,
      [...new Set(placeholders)].filter((name) => name !== '{{count}}' || !key.endsWith('_one')).sort(),
    ];
  });
  return Object.fromEntries(entries);
}

describe.each(LANGUAGES)('the %s messages', (language) => {
  const messages = flattenMessages(RESOURCES[language].translation);

  it('have the keys and placeholders of the English ones', () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });

  it('are not empty', () => {
    expect(messages.filter(([, message]) => message.trim() === '')).toEqual([]);
  });

  it('have a plural for every singular', () => {
    const getStems = (suffix: string) =>
      messages.flatMap(([key]) => (key.endsWith(suffix) ? [key.replace(suffix, '')] : []));
    expect(getStems('_other')).toEqual(getStems('_one'));
  });
});
