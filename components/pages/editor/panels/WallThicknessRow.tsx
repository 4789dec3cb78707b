import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { MeasurementField } from '@/components/common/MeasurementField';
import type { MeasurementFieldHandle } from '@/components/common/MeasurementField';
import { useFloorEdit } from '@/components/hooks/useFloorEdit';
import { SIZES, SPACING } from '@/constants/theme';
import { getMidpoint } from '@/domain/geometry/vector';
import { deleteWallFace, setWallThickness, splitWallFace } from '@/domain/plan';
import type { WallFace } from '@/domain/plan';
import { selectionChanged } from '@/services/redux/editorSlice';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { selectActiveFloor } from '@/services/redux/selectors';
import { FieldWithAction } from './FieldWithAction';

const THICKNESS_STEP_CENTIMETRES = 5;

/** Steps to the next multiple of the step, so that 0.07 goes to 0.10 or 0.05. */
function stepThickness(thickness: number, direction: 1 | -1): number {
  const stepCount = Math.round(thickness * 100) / THICKNESS_STEP_CENTIMETRES;
  const nextStepCount = direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return (nextStepCount * THICKNESS_STEP_CENTIMETRES) / 100;
}

/** The wall panel's second row: thickness, Split and Delete. */
export function WallThicknessRow({ face }: { face: WallFace }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { applyEdit, applyFieldEdit } = useFloorEdit();
  const fieldRef = useRef<MeasurementFieldHandle>(null);
  const faceId = face.id;
  const thickness = useAppSelector(
    (state) => selectActiveFloor(state).walls.find(({ id }) => id === face.wallIds[0])?.thickness ?? 0,
  );
  const tappedPosition = useAppSelector(({ editor: { selection } }) =>
    selection?.kind === 'face' ? selection.position : undefined,
  );

  function renderStepButton(direction: 1 | -1) {
    return (
      <IconButton
        isRepeatable
        icon={direction > 0 ? 'plus' : 'minus'}
        label={t(direction > 0 ? 'editor.wall.thicker' : 'editor.wall.thinner')}
        style={direction > 0 ? styles.incrementButton : styles.decrementButton}
        onPress={() => {
          fieldRef.current?.reset();
          applyEdit('editWall', (floor) =>
            setWallThickness(floor, { faceId, thickness: stepThickness(thickness, direction) }),
          );
        }}
      />
    );
  }

  function deleteFace(): void {
    const result = applyEdit('editWall', (floor) => deleteWallFace(floor, { faceId }));
    if (result?.ok) dispatch(selectionChanged(null));
  }

  const position = tappedPosition ?? getMidpoint(face.start, face.end);
  return (
    <FieldWithAction
      renderField={(onErrorChange) => (
        <MeasurementField
          ref={fieldRef}
          label={t('editor.wall.thickness')}
          subjectId={faceId}
          value={thickness}
          onCommit={(value) =>
            applyFieldEdit('editWall', (floor) => setWallThickness(floor, { faceId, thickness: value }))
          }
          onErrorChange={onErrorChange}
          leading={renderStepButton(-1)}
          trailing={renderStepButton(1)}
        />
      )}
    >
      <Button
        isSmall
        variant="secondary"
        label={t('editor.wall.split')}
        onPress={() =>
          applyEdit('editWall', (floor) => splitWallFace(floor, { faceId, position }), {
            message: t('editor.wall.splitHint'),
          })
        }
        style={styles.splitButton}
      />
      <IconButton
        variant="danger"
        icon="trash-can-outline"
        color="error"
        label={t('common.delete')}
        onPress={deleteFace}
        style={styles.deleteButton}
      />
    </FieldWithAction>
  );
}

const styles = StyleSheet.create({
  decrementButton: { marginLeft: -SPACING.md, marginRight: -SPACING.xs },
  incrementButton: { marginRight: -SPACING.md, marginLeft: -SPACING.sm },
  splitButton: { flex: 1 },
  deleteButton: { width: SIZES.button, height: SIZES.button },
});
