import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { IconButton } from '@/components/common/IconButton';
import { MeasurementRow } from '@/components/common/MeasurementRow';
import { PanelHeader } from '@/components/common/PanelHeader';
import { useFloorEdit } from '@/components/hooks/useFloorEdit';
import { useLanguage } from '@/components/hooks/useFormatters';
import { getJoineryStyle } from '@/content/joinery';
import {
  deleteOpening,
  flipOpeningHinge,
  flipOpeningSwing,
  measureOpening,
  setOpeningDistance,
  setOpeningSize,
} from '@/domain/plan';
import type { Floor, Opening, SegmentEnd } from '@/domain/plan';
import { selectionChanged } from '@/services/redux/editorSlice';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { selectActiveFloor } from '@/services/redux/selectors';
import { sheetOpened } from '@/services/redux/sheetSlice';
import { JoineryThumbnail } from './JoineryThumbnail';
import { useRequestedFieldRef } from './useRequestedFieldRef';

const SIZE_LABEL_KEYS = {
  width: 'common.width',
  height: 'common.height',
  sillHeight: 'editor.opening.sill',
} as const;

function SizeFields({ opening }: { opening: Opening }) {
  const { t } = useTranslation();
  const { applyFieldEdit } = useFloorEdit();
  return (
    <MeasurementRow
      fields={(['width', 'height', 'sillHeight'] as const).map((dimension) => ({
        label: t(SIZE_LABEL_KEYS[dimension]),
        value: opening[dimension],
        onCommit: (value) =>
          applyFieldEdit('editOpening', (floor) =>
            setOpeningSize(floor, { openingId: opening.id, [dimension]: value }),
          ),
      }))}
    />
  );
}

/** Names the two corners as they lie on the plan: left and right, or upper and lower. */
function DistanceFields({ floor, openingId }: { floor: Floor; openingId: string }) {
  const { t } = useTranslation();
  const { applyFieldEdit } = useFloorEdit();
  const fieldRefs = { start: useRequestedFieldRef('start'), end: useRequestedFieldRef('end') };
  const measurement = measureOpening(floor, openingId);
  if (!measurement) return null;

  const deltaX = measurement.endCorner.x - measurement.startCorner.x;
  const deltaY = measurement.endCorner.y - measurement.startCorner.y;
  const isHorizontal = Math.abs(deltaX) >= Math.abs(deltaY);
  const ends: SegmentEnd[] = (isHorizontal ? deltaX : deltaY) > 0 ? ['start', 'end'] : ['end', 'start'];
  const labelKeys = isHorizontal
    ? (['fromLeft', 'fromRight'] as const)
    : (['fromTop', 'fromBottom'] as const);
  return (
    <MeasurementRow
      fields={ends.map((fromEnd, index) => ({
        ref: fieldRefs[fromEnd],
        label: t(`editor.opening.${labelKeys[index]}`),
        value: measurement[`${fromEnd}Distance`],
        onCommit: (distance) =>
          applyFieldEdit('editOpening', (current) =>
            setOpeningDistance(current, { openingId, fromEnd, distance }),
          ),
      }))}
    />
  );
}

export function OpeningPanel({ openingId }: { openingId: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { applyEdit } = useFloorEdit();
  const floor = useAppSelector(selectActiveFloor);
  const opening = floor.openings.find(({ id }) => id === openingId);
  if (!opening) return null;

  const style = getJoineryStyle(opening.styleId);
  const name = style.names[language];
  const canFlip = style.operation !== 'none' && style.operation !== 'fixed';
  const message = t('editor.opening.deleted', { name });
  return (
    <>
      <PanelHeader
        leading={<JoineryThumbnail styleId={style.id} />}
        title={name}
        onDone={() => dispatch(selectionChanged(null))}
      />
      <SizeFields opening={opening} />
      <DistanceFields floor={floor} openingId={openingId} />
      <ButtonRow>
        {canFlip && (
          <Button
            isSmall
            variant="secondary"
            icon="flip-horizontal"
            label={t('editor.opening.hinge')}
            onPress={() => applyEdit('editOpening', (current) => flipOpeningHinge(current, { openingId }))}
          />
        )}
        {canFlip && (
          <Button
            isSmall
            variant="secondary"
            icon="flip-vertical"
            label={t('editor.opening.swing')}
            onPress={() => applyEdit('editOpening', (current) => flipOpeningSwing(current, { openingId }))}
          />
        )}
        <Button
          isSmall
          variant="secondary"
          icon="door"
          label={t('editor.opening.style')}
          onPress={() => dispatch(sheetOpened({ key: 'joinery', openingId }))}
        />
        <IconButton
          variant="danger"
          icon="trash-can-outline"
          color="error"
          label={t('common.delete')}
          onPress={() =>
            applyEdit('editOpening', (current) => deleteOpening(current, { openingId }), { message })
          }
        />
      </ButtonRow>
    </>
  );
}
