import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { ToastHost } from '@/components/common/ToastHost';
import { ServicesContext } from '@/components/hooks/useServices';
import { CrashPage } from '@/components/pages/home/CrashPage';
import { DatabaseFailurePage } from '@/components/pages/home/DatabaseFailurePage';
import { COLORS } from '@/constants/theme';
import { i18n } from '@/services/localization/i18n';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { screenCrashed } from '@/services/redux/listeners/diagnostics';
import { sheetClosed } from '@/services/redux/sheetSlice';
import { createAppStore } from '@/services/redux/store';
import type { Services } from '@/services/types';
import { Navigator } from './Navigator';
import { useAppLifecycle } from './useAppLifecycle';

function AppContent() {
  const dispatch = useAppDispatch();
  const isReady = useAppLifecycle();
  const databaseStatus = useAppSelector((state) => state.storage.databaseStatus);

  // The splash screen is still showing.
  if (!isReady || databaseStatus === 'loading') return null;
  if (databaseStatus !== 'ready') return <DatabaseFailurePage status={databaseStatus} />;
  return (
    <ErrorBoundary
      renderFallback={(retry) => <CrashPage onRetry={retry} />}
      onError={() => {
        dispatch(sheetClosed());
        dispatch(screenCrashed());
      }}
    >
      <Navigator />
    </ErrorBoundary>
  );
}

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <Provider store={store}>
          <I18nextProvider i18n={i18n}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <StatusBar style="dark" />
              <AppContent />
              <ToastHost />
            </SafeAreaProvider>
          </I18nextProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.page },
});
