import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import type { IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { TutorialPointer } from '@/components/pages/tutorial/TutorialPointer';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { toolChosen } from '@/services/redux/editorSlice';
import type { EditorTool } from '@/services/redux/editorSlice';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { selectActiveFloor } from '@/services/redux/selectors';
import { sheetOpened } from '@/services/redux/sheetSlice';
import type { TutorialTaskId } from '@/services/redux/tutorialTasks';

export const TOOLBAR_HEIGHT = 64;
const MAX_RAIL_BUTTON_HEIGHT = 64;

type ToolbarItem = { key: EditorTool | 'furniture'; icon: IconName; taskIds: TutorialTaskId[] };

const ITEMS: ToolbarItem[] = [
  { key: 'select', icon: 'cursor-default-outline', taskIds: ['typeLength', 'transformFurniture'] },
  { key: 'rectangleRoom', icon: 'vector-square', taskIds: ['drawRectangle'] },
  { key: 'freeRoom', icon: 'vector-polygon', taskIds: ['drawFreeShape'] },
  { key: 'wall', icon: 'wall', taskIds: [] },
  { key: 'opening', icon: 'door', taskIds: ['addOpening'] },
  { key: 'furniture', icon: 'sofa-outline', taskIds: ['addFurniture'] },
];

function getToolAction(key: ToolbarItem['key']) {
  if (key === 'furniture') return sheetOpened({ key: 'catalog' });
  return key === 'opening' ? sheetOpened({ key: 'joinery' }) : toolChosen(key);
}

export function Toolbar({ isVertical = false }: { isVertical?: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const activeTool = useAppSelector((state) => state.editor.tool);
  const hasWalls = useAppSelector((state) => selectActiveFloor(state).walls.length > 0);

  return (
    <View role="toolbar" style={isVertical ? styles.rail : styles.bar}>
      {ITEMS.map(({ key, icon, taskIds }) => {
        const isActive = key === activeTool;
        const color = isActive ? 'accentText' : 'textSecondary';
        const label = t(`editor.tools.${key}`);
        return (
          <Touchable
            key={key}
            label={label}
            aria-selected={isActive}
            disabledReason={key === 'opening' && !hasWalls ? t('editor.needsWall') : undefined}
            onPress={() => dispatch(getToolAction(key))}
            style={[styles.button, isVertical && styles.railButton, isActive && styles.highlighted]}
            pressedStyle={styles.highlighted}
          >
            <Icon name={icon} color={color} />
            <Text variant="micro" color={color} isCompact adjustsFontSizeToFit>
              {label}
            </Text>
            {!isActive && <TutorialPointer taskIds={taskIds} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    height: TOOLBAR_HEIGHT,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs + SPACING.xxs,
    borderTopWidth: SIZES.border,
    borderTopColor: COLORS.track,
  },
  rail: { flex: 1, justifyContent: 'center', padding: SPACING.xs + SPACING.xxs },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    minWidth: SIZES.touchTarget,
    borderRadius: RADII.medium,
  },
  railButton: { maxHeight: MAX_RAIL_BUTTON_HEIGHT, paddingHorizontal: SPACING.sm },
  highlighted: { backgroundColor: COLORS.chip },
});
