import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { InlineNotice } from '@/components/common/InlineNotice';
import { MeasurementField } from '@/components/common/MeasurementField';
import type { MeasurementFieldHandle } from '@/components/common/MeasurementField';
import { Text } from '@/components/common/Text';
import { useFloorEdit } from '@/components/hooks/useFloorEdit';
import { useFormatters } from '@/components/hooks/useFormatters';
import { WALL_LENGTH_RANGE } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { getDistance } from '@/domain/geometry/vector';
import {
  draftCancelled,
  draftChanged,
  draftPointUndone,
  selectDraftError,
  selectDraftOutline,
} from '@/services/redux/draftSlice';
import { useAppSelector, useAppStore } from '@/services/redux/hooks';
import { selectActiveFloor } from '@/services/redux/selectors';
import { FieldWithAction } from '../panels/FieldWithAction';
import { finishDraft } from '../tools/draftCompletion';
import {
  findDraftCrossing,
  getDraftEdges,
  getMeasuredEdge,
  MIN_ROOM_POINT_COUNT,
  setDraftEdgeLength,
} from '../tools/draftEdits';
import { useEditCommands } from './useEditCommands';

const MIN_POINT_COUNTS = { freeRoom: MIN_ROOM_POINT_COUNT, wall: 2 };

/** The rows of the panel while a free-shape room or a wall chain is being drawn. */
export function DraftPanel() {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const { describeError } = useFloorEdit();
  const commands = useEditCommands();
  const { dispatch } = commands;
  const store = useAppStore();
  const floor = useAppSelector(selectActiveFloor);
  const kind = useAppSelector((state) => (state.editor.tool === 'wall' ? 'wall' : 'freeRoom'));
  const outline = useAppSelector(selectDraftOutline);
  const error = useAppSelector(selectDraftError);
  const pointCount = outline.points.length;
  const { fieldRef, markTyped } = useContinuousTyping(pointCount);

  const lastEdge = getDraftEdges(outline.points).pop();
  const measuredEdge = lastEdge && getMeasuredEdge(floor, kind, lastEdge);
  const isCrossing = kind === 'freeRoom' && findDraftCrossing(outline.points) !== null;
  const errorMessage = isCrossing ? t('canvas.draft.crossing') : error && describeError(error);

  function commitLength(length: number): string | null {
    const { min, max } = WALL_LENGTH_RANGE;
    if (length < min || length > max) {
      return t('canvas.draft.lengthOutOfRange', { min: formatLength(min), max: formatLength(max) });
    }
    // The field also commits as it leaves an edge, when the draft may have grown or ended.
    const currentOutline = selectDraftOutline(store.getState());
    if (currentOutline.points.length < pointCount) return null;
    dispatch(
      draftChanged(setDraftEdgeLength(floor, kind, currentOutline, { edgeIndex: pointCount - 2, length })),
    );
    markTyped();
    return null;
  }

  function undoPoint(): void {
    fieldRef.current?.reset();
    dispatch(draftPointUndone());
  }

  function finish(): void {
    if (fieldRef.current?.commit() === false) return;
    finishDraft({ ...commands, floor }, kind, selectDraftOutline(store.getState()));
  }

  return (
    <>
      <View style={styles.row}>
        <Button variant="link" label={t('common.cancel')} onPress={() => dispatch(draftCancelled())} />
        <Text role="heading" variant="title" isCompact style={styles.title}>
          {t(`canvas.draft.titles.${kind}`)}
        </Text>
        <Button
          isSmall
          icon="check"
          label={t('canvas.draft.finish')}
          disabledReason={
            pointCount < MIN_POINT_COUNTS[kind] ? t(`canvas.draft.tooFewPoints.${kind}`) : undefined
          }
          onPress={finish}
          style={styles.finish}
        />
      </View>
      {errorMessage && <InlineNotice tone="error" message={errorMessage} />}
      {measuredEdge ? (
        <FieldWithAction
          renderField={(onErrorChange) => (
            <MeasurementField
              ref={fieldRef}
              isLarge
              label={t('canvas.draft.length')}
              value={getDistance(measuredEdge.start, measuredEdge.end)}
              subjectId={String(pointCount)}
              onCommit={commitLength}
              onErrorChange={onErrorChange}
            />
          )}
        >
          <Button
            isSmall
            variant="secondary"
            icon="undo-variant"
            label={t('canvas.draft.undoPoint')}
            isRepeatable
            onPress={undoPoint}
            style={styles.action}
          />
        </FieldWithAction>
      ) : (
        <InlineNotice icon="tape-measure" message={t('canvas.draft.typingTip')} />
      )}
    </>
  );
}

/** A touch on the canvas commits the typed length. If it adds a point, the field is ready for the next length. */
function useContinuousTyping(pointCount: number) {
  const fieldRef = useRef<MeasurementFieldHandle>(null);
  const hasTyped = useRef(false);
  const commitRequestCount = useAppSelector((state) => state.draft.commitRequestCount);
  useEffect(() => void fieldRef.current?.commit(), [commitRequestCount]);
  useEffect(() => {
    if (hasTyped.current) fieldRef.current?.focus();
    hasTyped.current = false;
  }, [pointCount]);
  return { fieldRef, markTyped: () => void (hasTyped.current = true) };
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1, textAlign: 'center' },
  action: { flex: 1 },
  finish: { paddingHorizontal: SPACING.lg },
});
