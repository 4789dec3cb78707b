import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';
import { COLORS, MAX_FONT_SCALES, RADII, SPACING } from '@/constants/theme';
import { selectDraftOutline } from '@/services/redux/draftSlice';
import type { EditorTool } from '@/services/redux/editorSlice';
import { useAppSelector } from '@/services/redux/hooks';
import { selectActiveFloor } from '@/services/redux/selectors';
import { MIN_ROOM_POINT_COUNT } from '../tools/draftEdits';

type DrawingTool = Exclude<EditorTool, 'select'>;

function getHintKey(tool: DrawingTool, pointCount: number, hasWalls: boolean) {
  switch (tool) {
    case 'rectangleRoom':
      return hasWalls ? 'adjacentRectangle' : 'rectangle';
    case 'freeRoom':
      if (pointCount === 0) return 'firstCorner';
      return pointCount < MIN_ROOM_POINT_COUNT ? 'nextCorner' : 'closeRoom';
    case 'wall':
      return pointCount === 0 ? 'wallStart' : 'wallEnd';
    case 'opening':
      return hasWalls ? 'opening' : 'openingWithoutWall';
  }
}

export function ToolHint({ tool }: { tool: DrawingTool }) {
  const { t } = useTranslation();
  const pointCount = useAppSelector((state) => selectDraftOutline(state).points.length);
  const hasWalls = useAppSelector((state) => selectActiveFloor(state).walls.length > 0);
  return (
    <View style={styles.hint}>
      <Text
        aria-live="polite"
        variant="caption"
        color="textOnPrimary"
        maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
        style={styles.text}
      >
        {t(`canvas.hints.${getHintKey(tool, pointCount, hasWalls)}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: SPACING.sm,
    alignSelf: 'center',
    maxWidth: '94%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm - SPACING.xxs,
    borderRadius: RADII.large,
    backgroundColor: COLORS.toast,
    pointerEvents: 'none',
  },
  text: { textAlign: 'center' },
});
