import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  isError?: boolean;
  /** Buttons for the next action. */
  children?: ReactNode;
};

const ICON_FRAME_SIZE = 72;
const MAX_WIDTH = 340;

/** Fills its parent with an empty or error state. */
export function EmptyState({ icon, title, message, isError = false, children }: Props) {
  return (
    <View style={styles.container}>
      <View style={[styles.iconFrame, isError && styles.errorIconFrame]}>
        <Icon name={icon} color={isError ? 'error' : 'primary'} size={SIZES.iconLarge} />
      </View>
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      {message && (
        <Text color="textSecondary" style={styles.text}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function LoadingState({ message }: { message: string }) {
  return (
    <View role="progressbar" aria-label={message} style={styles.container}>
      <ActivityIndicator size="large" color={COLORS.primary} />
      <Text color="textSecondary" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  iconFrame: {
    width: ICON_FRAME_SIZE,
    height: ICON_FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.chipPressed,
  },
  errorIconFrame: { backgroundColor: COLORS.errorSurfacePressed },
  text: { maxWidth: MAX_WIDTH, textAlign: 'center' },
  actions: { gap: SPACING.sm, marginTop: SPACING.md, maxWidth: MAX_WIDTH },
});
