import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { COLORS, RADII, SIZES } from '@/constants/theme';
import { PLAN_COLORS, PLAN_STROKES } from '@/rendering/drawing/planStyle';
import {
  RESIZE_HANDLE_SIZE,
  ROTATION_HANDLE_OFFSET,
  ROTATION_HANDLE_SIZE,
  getFrameHalfSize,
} from '../selectionLayout';

/** Sizes are in screen points. */
type Props = { halfWidth: number; halfDepth: number; rotationDeg: number; showsHandles: boolean };

const CORNER_SIGNS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];
const SELECTION_FILL = 'rgba(0, 96, 254, 0.08)';
const FRAME_COLOR = 'rgba(0, 96, 254, 0.45)';

function getCenteredRectangle(x: number, y: number, width: number, height: number) {
  return { left: x - width / 2, top: y - height / 2, width, height };
}

/** The outline and handles of the selected item, around its parent's origin. A drag moves only the parent. */
export const SelectionFrame = memo(function SelectionFrame({
  halfWidth,
  halfDepth,
  rotationDeg,
  showsHandles,
}: Props) {
  const frameX = getFrameHalfSize(halfWidth);
  const frameY = getFrameHalfSize(halfDepth);
  const stroke = PLAN_STROKES.selectionOutline;
  return (
    <View style={[styles.origin, { transform: [{ rotate: `${rotationDeg}deg` }] }]}>
      {showsHandles && <View style={[styles.frame, getCenteredRectangle(0, 0, 2 * frameX, 2 * frameY)]} />}
      <View
        testID="furniture-selection"
        style={[styles.outline, getCenteredRectangle(0, 0, 2 * halfWidth + stroke, 2 * halfDepth + stroke)]}
      />
      {showsHandles && (
        <>
          <View
            style={[
              styles.stem,
              getCenteredRectangle(0, frameY + ROTATION_HANDLE_OFFSET / 2, stroke, ROTATION_HANDLE_OFFSET),
            ]}
          />
          <View
            testID="furniture-rotation-handle"
            style={[
              styles.rotationHandle,
              getCenteredRectangle(
                0,
                frameY + ROTATION_HANDLE_OFFSET,
                ROTATION_HANDLE_SIZE,
                ROTATION_HANDLE_SIZE,
              ),
              { transform: [{ rotate: `${-rotationDeg}deg` }] },
            ]}
          >
            <Icon name="rotate-right" color="textOnPrimary" size={SIZES.iconSmall} />
          </View>
          {CORNER_SIGNS.map(([signX, signY], index) => (
            <View
              key={index}
              testID="furniture-resize-handle"
              style={[
                styles.resizeHandle,
                getCenteredRectangle(signX * frameX, signY * frameY, RESIZE_HANDLE_SIZE, RESIZE_HANDLE_SIZE),
              ]}
            />
          ))}
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  origin: { position: 'absolute', width: 0, height: 0 },
  frame: { position: 'absolute', borderWidth: SIZES.border, borderColor: FRAME_COLOR },
  outline: {
    position: 'absolute',
    borderWidth: PLAN_STROKES.selectionOutline,
    borderColor: PLAN_COLORS.selection,
    backgroundColor: SELECTION_FILL,
  },
  stem: { position: 'absolute', backgroundColor: PLAN_COLORS.selection },
  rotationHandle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: PLAN_STROKES.selectionOutline,
    borderColor: COLORS.card,
    backgroundColor: PLAN_COLORS.selection,
  },
  resizeHandle: {
    position: 'absolute',
    borderRadius: RESIZE_HANDLE_SIZE / 4,
    borderWidth: SIZES.focusBorder,
    borderColor: PLAN_COLORS.selection,
    backgroundColor: COLORS.card,
  },
});
