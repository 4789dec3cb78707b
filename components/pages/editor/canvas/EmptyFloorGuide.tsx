import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { COLORS, MAX_FONT_SCALES, RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { toolChosen } from '@/services/redux/editorSlice';
import type { EditorTool } from '@/services/redux/editorSlice';
import { useAppDispatch } from '@/services/redux/hooks';

const MAX_CARD_WIDTH = 300;
const DOT_SIZE = 12;
const FINGER_SIZE = 40;

/** Where the fingertip is in the `cursor-pointer` glyph, as a fraction of its size. */
const FINGERTIP = { x: 0.42, y: 0.12 };

const SKETCH_SIZES = { small: { width: 112, height: 68 }, large: { width: 168, height: 126 } };

/** Prompts for the first room. With the room tool it shows the drag itself, and lets touches through. */
export function EmptyFloorGuide({ tool }: { tool: EditorTool }) {
  return (
    <View style={styles.container}>
      {tool === 'select' && <WelcomeCard />}
      {tool === 'rectangleRoom' && <DragSketch size="large" />}
    </View>
  );
}

function WelcomeCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALES.compact, style: styles.text };
  return (
    <View style={styles.card}>
      <DragSketch size="small" />
      <Text role="heading" variant="title" {...textProps}>
        {t('canvas.empty.title')}
      </Text>
      <Text color="textSecondary" {...textProps}>
        {t('canvas.empty.message')}
      </Text>
      <Button
        icon="vector-square"
        label={t('canvas.empty.action')}
        onPress={() => dispatch(toolChosen('rectangleRoom'))}
        style={styles.action}
      />
    </View>
  );
}

function DragSketch({ size }: { size: keyof typeof SKETCH_SIZES }) {
  return (
    <View style={[styles.sketch, SKETCH_SIZES[size]]}>
      <View style={styles.startDot} />
      <View style={styles.finger}>
        <Icon name="cursor-pointer" size={FINGER_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  card: {
    ...SHADOWS.floating,
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: MAX_CARD_WIDTH,
    padding: SPACING.xl,
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.card,
  },
  text: { textAlign: 'center' },
  action: { alignSelf: 'stretch', marginTop: SPACING.sm },
  sketch: {
    marginBottom: SPACING.xl,
    borderWidth: SIZES.focusBorder,
    borderStyle: 'dashed',
    borderColor: COLORS.accent,
    backgroundColor: COLORS.chip,
    pointerEvents: 'none',
  },
  startDot: {
    position: 'absolute',
    top: -(DOT_SIZE + SIZES.focusBorder) / 2,
    left: -(DOT_SIZE + SIZES.focusBorder) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.accent,
  },
  finger: {
    position: 'absolute',
    right: -FINGER_SIZE * (1 - FINGERTIP.x),
    bottom: -FINGER_SIZE * (1 - FINGERTIP.y),
  },
});
