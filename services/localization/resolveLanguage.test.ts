import { resolveDeviceLanguage } from './resolveLanguage';

it.each([
  [['pt-BR'], 'pt'],
  [['de-CH', 'fr-CH'], 'de'],
  [['nl-BE', 'fr-BE'], 'fr'],
  [['ja-JP'], 'en'],
  [[], 'en'],
])('resolves the device languages %j to %s', (languageTags, language) => {
  expect(resolveDeviceLanguage(languageTags)).toBe(language);
});
