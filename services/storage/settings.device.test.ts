import AsyncStorage from '@react-native-async-storage/async-storage';
import { DEFAULT_SETTINGS, storedSettings } from './settings';

it('starts on the system language, without diagnostics or premium', async () => {
  expect(await storedSettings.read()).toMatchObject({
    language: 'system',
    diagnosticsOn: false,
    isPremium: false,
  });
});

it.each(['{"language":', 'null', '[]', '42'])(
  'falls back to the defaults for the record %s',
  async (record) => {
    await AsyncStorage.setItem('settings', record);
    expect(await storedSettings.read()).toEqual(DEFAULT_SETTINGS);
  },
);

it('keeps the valid fields of a partly damaged record', async () => {
  await AsyncStorage.setItem('settings', '{"language":"de","tutorial2d":[true]}');
  expect(await storedSettings.read()).toEqual({ ...DEFAULT_SETTINGS, language: 'de' });
});
