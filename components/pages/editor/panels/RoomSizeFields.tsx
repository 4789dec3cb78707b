import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { MeasurementFieldHandle } from '@/components/common/MeasurementField';
import { MeasurementRow } from '@/components/common/MeasurementRow';
import { getConstraintSpans } from '@/domain/plan';
import type { WallFace } from '@/domain/plan';
import { useAppSelector } from '@/services/redux/hooks';
import { selectActiveFloor } from '@/services/redux/selectors';
import { LengthConflictChoices } from './LengthConflictChoices';
import type { SizeFaces } from './rectangleFaces';
import { useLengthEdit } from './useLengthEdit';

/** Sizes a rectangular room by typing. Return in the width moves on to the depth. */
export function RoomSizeFields({ widthFaces, depthFaces }: SizeFaces) {
  const { t } = useTranslation();
  const spans = useAppSelector((state) => getConstraintSpans(selectActiveFloor(state)));
  const widthRef = useRef<MeasurementFieldHandle>(null);
  const depthRef = useRef<MeasurementFieldHandle>(null);
  const { commitLength, pendingConflict, resolveConflict } = useLengthEdit();

  /** Retyping the locked one of two opposite faces replaces its lock; the other would conflict with it. */
  function commitSize(faces: WallFace[], length: number): string | null {
    const face = faces.find(({ id }) => spans.some((span) => span.faceId === id)) ?? faces[0];
    return commitLength({ faceId: face.id, length });
  }

  return (
    <>
      <MeasurementRow
        fields={[
          {
            ref: widthRef,
            label: t('common.width'),
            value: widthFaces[0].length,
            onCommit: (length) => commitSize(widthFaces, length),
            onSubmit: () => depthRef.current?.focus(),
          },
          {
            ref: depthRef,
            label: t('common.depth'),
            value: depthFaces[0].length,
            onCommit: (length) => commitSize(depthFaces, length),
          },
        ]}
      />
      {pendingConflict && (
        <LengthConflictChoices
          conflict={pendingConflict.conflict}
          onResolve={(resolution) => {
            resolveConflict(resolution);
            widthRef.current?.reset();
            depthRef.current?.reset();
          }}
        />
      )}
    </>
  );
}
