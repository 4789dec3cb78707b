import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { useAppSelector } from '@/services/redux/hooks';
import { selectIsNextTutorialTask } from '@/services/redux/selectors';
import type { TutorialTaskId } from '@/services/redux/tutorialTasks';

type Props = { taskIds: TutorialTaskId[]; borderRadius?: number };

/** Outlines its parent control while one of `taskIds` is the tutorial's next task. */
export function TutorialPointer({ taskIds, borderRadius = RADII.medium }: Props) {
  const isNext = useAppSelector((state) => taskIds.some((taskId) => selectIsNextTutorialTask(state, taskId)));
  return (
    isNext && (
      <View testID="tutorial-pointer" style={[styles.outline, { borderRadius }]}>
        <View style={styles.dot} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: SIZES.focusBorder,
    borderColor: COLORS.warning,
    pointerEvents: 'none',
  },
  dot: {
    position: 'absolute',
    top: -SPACING.xs - SIZES.border,
    right: -SPACING.xs - SIZES.border,
    width: SPACING.md,
    height: SPACING.md,
    borderWidth: SIZES.focusBorder,
    borderColor: COLORS.card,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.warning,
  },
});
