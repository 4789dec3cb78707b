import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LayoutRectangle } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { usePlanNames } from '@/components/hooks/usePlanNames';
import { MAX_FLOOR_COUNT } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { addFloor, reorderFloor } from '@/domain/plan';
import { floorActivated } from '@/services/redux/editorSlice';
import { editPlan } from '@/services/redux/editThunks';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { selectActiveFloor, selectPlan } from '@/services/redux/selectors';
import { sheetOpened } from '@/services/redux/sheetSlice';
import { DraggableTab } from './DraggableTab';

const MAX_TAB_WIDTH = 180;

/** The floors from left to right, or as a stack with the highest on top. */
export function FloorTabs({ isVertical = false }: { isVertical?: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { getFloorName } = usePlanNames();
  const floors = useAppSelector((state) => selectPlan(state).floors);
  const activeFloorId = useAppSelector((state) => selectActiveFloor(state).id);
  const [frames, setFrames] = useState<Record<string, LayoutRectangle | undefined>>({});
  const scrollRef = useRef<ScrollView>(null);

  const activeTabLeft = frames[activeFloorId]?.x ?? 0;
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, activeTabLeft - 2 * SPACING.xxl) });
  }, [activeTabLeft]);

  function getTabCenter(floorId: string): number {
    const { x = 0, y = 0, width = 0, height = 0 } = frames[floorId] ?? {};
    return isVertical ? y + height / 2 : x + width / 2;
  }

  function dropFloor(floorId: string, distance: number): void {
    const dropPosition = getTabCenter(floorId) + distance;
    const gaps = floors.map(({ id }) => Math.abs(getTabCenter(id) - dropPosition));
    const targetIndex = gaps.indexOf(Math.min(...gaps));
    if (floors[targetIndex].id !== floorId)
      dispatch(editPlan((plan) => reorderFloor(plan, floorId, targetIndex)));
  }

  const tabs = (
    <View role="tablist" style={isVertical ? styles.column : styles.row}>
      {floors.map((floor) => {
        const isActive = floor.id === activeFloorId;
        return (
          <DraggableTab
            key={floor.id}
            isVertical={isVertical}
            onLayout={(frame) => setFrames((previous) => ({ ...previous, [floor.id]: frame }))}
            onDrop={(distance) => dropFloor(floor.id, distance)}
          >
            <Chip
              label={getFloorName(floor)}
              isSelected={isActive}
              trailingIcon={isActive ? 'chevron-down' : undefined}
              accessibilityHint={isActive ? t('editor.floors.tabHint') : undefined}
              onPress={() =>
                dispatch(
                  isActive ? sheetOpened({ key: 'floorMenu', floorId: floor.id }) : floorActivated(floor.id),
                )
              }
              style={styles.tab}
            />
          </DraggableTab>
        );
      })}
    </View>
  );

  const addButton = (
    <IconButton
      icon="plus"
      label={t('editor.floors.add')}
      disabledReason={
        floors.length >= MAX_FLOOR_COUNT
          ? t('editor.floors.limitReached', { limit: MAX_FLOOR_COUNT })
          : undefined
      }
      onPress={() => dispatch(editPlan(addFloor))}
      style={styles.addButton}
    />
  );

  if (isVertical) {
    return (
      <View>
        {tabs}
        {addButton}
      </View>
    );
  }
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.scrollContent}
    >
      {tabs}
      {addButton}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { paddingLeft: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { flexDirection: 'column-reverse' },
  tab: { maxWidth: MAX_TAB_WIDTH },
  addButton: { alignSelf: 'center' },
});
