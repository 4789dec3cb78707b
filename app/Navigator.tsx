import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { hideToast } from '@/components/common/toast';
import { SheetHost } from '@/components/sheets/SheetHost';
import { APP_NAME } from '@/constants/logo';
import { COLORS } from '@/constants/theme';
import type { RootStackParamList } from '@/services/navigation';
import { useAppSelector } from '@/services/redux/hooks';
import { EditorScreen } from './EditorScreen';
import { ExportScreen } from './ExportScreen';
import { HomeScreen } from './HomeScreen';
import { LicensesScreen } from './LicensesScreen';
import { SettingsScreen } from './SettingsScreen';
import { TemplatePreviewScreen } from './TemplatePreviewScreen';
import { TemplatesScreen } from './TemplatesScreen';
import { ViewerScreen } from './ViewerScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Swipe-back covers the whole screen on iOS 26, and would take a canvas's drags. */
const CANVAS_SCREEN_OPTIONS: NativeStackNavigationOptions = { gestureEnabled: false };

/** A toast leaves with its screen, or its Undo would change the plan out of sight. */
const SCREEN_LISTENERS = {
  beforeRemove: hideToast,
  blur() {
    hideToast();
    // A field on a covered screen keeps its focus, and would not commit its text.
    Keyboard.dismiss();
  },
};

export function Navigator() {
  const isSheetOpen = useAppSelector((state) => state.sheet !== null);
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer documentTitle={{ formatter: () => APP_NAME }}>
      {/* In a collapsable view, toggling `aria-hidden` would move the native stack to another parent. */}
      <View collapsable={false} aria-hidden={isSheetOpen} style={styles.screens}>
        <Stack.Navigator
          screenListeners={SCREEN_LISTENERS}
          screenOptions={{
            headerShown: false,
            contentStyle: styles.screens,
            animation: isMotionReduced ? 'fade' : 'default',
          }}
        >
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="Templates" component={TemplatesScreen} />
          <Stack.Screen name="TemplatePreview" component={TemplatePreviewScreen} />
          <Stack.Screen name="Editor" component={EditorScreen} options={CANVAS_SCREEN_OPTIONS} />
          <Stack.Screen name="Viewer" component={ViewerScreen} options={CANVAS_SCREEN_OPTIONS} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
        </Stack.Navigator>
      </View>
      <SheetHost />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1, backgroundColor: COLORS.page },
});
