import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { hideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/components/hooks/useServices';
import { COLORS, FONTS } from '@/constants/theme';
import { i18n } from '@/services/localization/i18n';
import { resolveDeviceLanguage } from '@/services/localization/resolveLanguage';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { loadStoredState, savePlans } from '@/services/redux/storageThunks';

const FONT_ASSETS = {
  [FONTS.regular]: Roboto_400Regular,
  [FONTS.medium]: Roboto_500Medium,
  [FONTS.bold]: Roboto_700Bold,
  ...MaterialCommunityIcons.font,
};

function useLanguageSetting(): void {
  const languageSetting = useAppSelector((state) => state.settings.language);
  const deviceLanguage = resolveDeviceLanguage(useLocales().map(({ languageTag }) => languageTag));
  const language = languageSetting === 'system' ? deviceLanguage : languageSetting;
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}

function useSaveOnLeavingForeground(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void dispatch(savePlans());
    });
    return () => subscription.remove();
  }, [dispatch]);
}

/** Loads fonts, settings and plans behind the splash screen. Returns true when the app can render. */
export function useAppLifecycle(): boolean {
  const dispatch = useAppDispatch();
  const { fileSharing } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isStateLoaded = useAppSelector((state) => state.storage.databaseStatus !== 'loading');
  const isReady = isStateLoaded && (areFontsLoaded || fontError !== null);
  useLanguageSetting();
  useSaveOnLeavingForeground();

  useEffect(() => {
    void setBackgroundColorAsync(COLORS.page);
    void dispatch(loadStoredState()).then(() => fileSharing.deleteTemporaryFiles());
  }, [dispatch, fileSharing]);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  return isReady;
}
