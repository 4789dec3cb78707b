import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { TutorialPointer } from '@/components/pages/tutorial/TutorialPointer';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import type { TutorialTaskId } from '@/services/redux/tutorialTasks';
import { TOOLBAR } from '../viewerStyle';
import type { ControlsProps } from './types';
import { useViewerCommands } from './useViewerCommands';
import type { ViewerCommand } from './useViewerCommands';

type Props = ControlsProps & { isVertical?: boolean; style?: StyleProp<ViewStyle> };

export function DollhouseToolbar({ isVertical = false, style, ...props }: Props) {
  const commands = useViewerCommands(props);
  return (
    <View role="toolbar" style={[styles.toolbar, isVertical ? styles.rail : styles.bar, style]}>
      <ToolbarItem {...commands.chooseFloor} style={styles.floorItem} />
      <ToolbarItem
        {...commands.hideWalls}
        isChecked={props.content.areWallsHidden}
        tutorialTaskId="hideWalls"
      />
      <ToolbarItem {...commands.chooseMaterials} tutorialTaskId="changeMaterial" />
      <ToolbarItem {...commands.fitView} />
    </View>
  );
}

type ItemProps = ViewerCommand & {
  /** When defined, the item is a switch. */
  isChecked?: boolean;
  tutorialTaskId?: TutorialTaskId;
  style?: StyleProp<ViewStyle>;
};

function ToolbarItem({ icon, isChecked, tutorialTaskId, style, ...props }: ItemProps) {
  const color = isChecked ? 'accentText' : 'primary';
  return (
    <Touchable
      {...props}
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      style={[styles.item, isChecked && styles.checkedItem, style]}
      pressedStyle={styles.pressedItem}
    >
      <Icon name={icon} color={color} />
      <Text variant="captionStrong" color={color} isCompact>
        {props.label}
      </Text>
      {tutorialTaskId && <TutorialPointer taskIds={[tutorialTaskId]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toolbar: { padding: SPACING.xs, borderRadius: RADII.large, backgroundColor: COLORS.card },
  bar: { flexDirection: 'row' },
  rail: { width: TOOLBAR.railWidth },
  item: {
    flexGrow: 1,
    minWidth: TOOLBAR.itemSize,
    minHeight: TOOLBAR.itemSize - 2 * SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.medium,
  },
  // Only the floor's name can be too long, so only it is truncated.
  floorItem: { flexShrink: 1 },
  checkedItem: { backgroundColor: COLORS.chip },
  pressedItem: { backgroundColor: COLORS.chipPressed },
});
