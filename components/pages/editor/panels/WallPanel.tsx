import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { IconChip } from '@/components/common/IconChip';
import { MeasurementField } from '@/components/common/MeasurementField';
import { PanelHeader } from '@/components/common/PanelHeader';
import { useFloorEdit } from '@/components/hooks/useFloorEdit';
import { usePlanNames } from '@/components/hooks/usePlanNames';
import { SPACING } from '@/constants/theme';
import { findRoom, getConstraintSpans, getWallFaces, releaseLengthConstraint } from '@/domain/plan';
import type { WallFace } from '@/domain/plan';
import { lengthEditRequested, movingEndChosen, selectionChanged } from '@/services/redux/editorSlice';
import { useAppSelector, useAppStore } from '@/services/redux/hooks';
import { selectActiveFloor, selectMovingEnd } from '@/services/redux/selectors';
import { FieldWithAction } from './FieldWithAction';
import { LengthConflictChoices } from './LengthConflictChoices';
import { useLengthEdit } from './useLengthEdit';
import { useRequestedFieldRef } from './useRequestedFieldRef';
import { WallThicknessRow } from './WallThicknessRow';

function LockButton({ faceId, onLock }: { faceId: string; onLock: () => void }) {
  const { t } = useTranslation();
  const { applyEdit } = useFloorEdit();
  const constraintId = useAppSelector(
    (state) =>
      getConstraintSpans(selectActiveFloor(state)).find((span) => span.faceId === faceId)?.constraintId,
  );
  return (
    <View style={styles.lock}>
      {constraintId ? (
        <IconButton
          icon="lock-outline"
          color="accent"
          label={t('editor.wall.unlock')}
          onPress={() => applyEdit('editWall', (floor) => releaseLengthConstraint(floor, { constraintId }))}
        />
      ) : (
        <IconButton
          icon="lock-open-variant-outline"
          color="textSecondary"
          label={t('editor.wall.lock')}
          onPress={onLock}
        />
      )}
    </View>
  );
}

/** Stays mounted from one face to the next, so that "Next" keeps the keyboard open. */
export function WallPanel({ face }: { face: WallFace }) {
  const { t } = useTranslation();
  const { dispatch, getState } = useAppStore();
  const { getRoomName } = usePlanNames();
  const room = useAppSelector((state) => findRoom(selectActiveFloor(state), face.roomId));
  const movingEnd = useAppSelector(selectMovingEnd) ?? undefined;

  const { commitLength, pendingConflict, resolveConflict } = useLengthEdit();
  const lengthRef = useRequestedFieldRef('length');
  const faceId = face.id;

  function selectNextFace(): void {
    if (!lengthRef.current?.commit()) return;
    const roomFaces = getWallFaces(selectActiveFloor(getState())).filter(
      ({ roomId }) => roomId === face.roomId,
    );
    const nextIndex = (roomFaces.findIndex(({ id }) => id === faceId) + 1) % roomFaces.length;
    dispatch(lengthEditRequested({ faceId: roomFaces[nextIndex].id }));
  }

  /** Typed text locks itself when it is committed. Otherwise the current length is locked. */
  function lockLength(): void {
    if (lengthRef.current?.isDirty()) lengthRef.current.commit();
    else commitLength({ faceId, length: face.length, movingEnd });
  }

  return (
    <>
      <PanelHeader
        leading={<IconChip icon="wall" />}
        title={t('editor.wall.title')}
        subtitle={
          room ? t('editor.wall.insideFace', { room: getRoomName(room) }) : t('editor.wall.freeStanding')
        }
        onDone={() => {
          if (lengthRef.current?.isDirty() && !lengthRef.current.commit()) return;
          dispatch(selectionChanged(null));
        }}
        action={
          room && (
            <Button
              isSmall
              variant="secondary"
              label={t('common.next')}
              isRepeatable
              onPress={selectNextFace}
              style={styles.next}
            />
          )
        }
      />
      <FieldWithAction
        renderField={(onErrorChange) => (
          <MeasurementField
            ref={lengthRef}
            isLarge
            label={t('editor.wall.length')}
            subjectId={faceId}
            value={face.length}
            onCommit={(length) => commitLength({ faceId, length, movingEnd })}
            onErrorChange={onErrorChange}
            trailing={<LockButton faceId={faceId} onLock={lockLength} />}
          />
        )}
      >
        <Button
          variant="secondary"
          isSmall
          icon="swap-horizontal"
          label={t('editor.wall.switchEnd')}
          onPress={() => dispatch(movingEndChosen(movingEnd === 'start' ? 'end' : 'start'))}
          style={styles.action}
        />
      </FieldWithAction>
      {pendingConflict ? (
        <LengthConflictChoices
          conflict={pendingConflict.conflict}
          onResolve={(resolution) => {
            resolveConflict(resolution);
            lengthRef.current?.reset();
          }}
        />
      ) : (
        <WallThicknessRow face={face} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lock: { marginRight: -SPACING.md + SPACING.xxs },
  next: { paddingHorizontal: SPACING.md },
  action: { flex: 1 },
});
