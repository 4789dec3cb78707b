import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ToastConfig } from 'react-native-toast-message';
import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { useAppSelector } from '@/services/redux/hooks';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { TOAST_TYPE, hideToast } from './toast';
import type { ToastOptions } from './toast';

const TONE_ICONS = { info: 'information-outline', success: 'check', error: 'alert' } as const;
/** Clears the header and the floor bar, whose Undo button must stay reachable. */
const TOP_OFFSET = 2 * SIZES.header + SPACING.xs;

function ToastCard({ message, tone = 'info', action, selectIsObsolete }: ToastOptions) {
  const isObsolete = useAppSelector((state) => selectIsObsolete?.(state));
  if (isObsolete) return null;
  return (
    <View style={styles.frame}>
      <View style={styles.card}>
        <Icon name={TONE_ICONS[tone]} color="textOnPrimary" size={SIZES.iconSmall} />
        <Text variant="label" color="textOnPrimary" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            label={action.label}
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="label" color="toastAction">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const toastConfig: ToastConfig = {
  [TOAST_TYPE]: ({ isVisible, props }) => isVisible && <ToastCard {...(props as ToastOptions)} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} type={TOAST_TYPE} topOffset={insets.top + TOP_OFFSET} />;
}

const styles = StyleSheet.create({
  frame: { maxWidth: SIZES.maxSheetWidth, paddingHorizontal: SPACING.lg },
  card: {
    ...SHADOWS.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.medium,
    backgroundColor: COLORS.toast,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
  action: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
});
