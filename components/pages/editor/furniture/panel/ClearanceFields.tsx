import { useTranslation } from 'react-i18next';
import { InlineNotice } from '@/components/common/InlineNotice';
import { MeasurementRow } from '@/components/common/MeasurementRow';
import { useFloorEdit } from '@/components/hooks/useFloorEdit';
import { measureClearances, setFurnitureClearance } from '@/domain/furniture';
import type { FurnitureItem, FurnitureSide } from '@/domain/furniture/types';
import { normalizeDegrees } from '@/domain/geometry/angle';
import { EPSILON } from '@/domain/geometry/vector';
import type { Floor } from '@/domain/plan/types';
import { FocusedField } from './FocusedField';

type Props = { floor: Floor; item: FurnitureItem };

const CLOCKWISE_SIDES: FurnitureSide[] = ['back', 'right', 'front', 'left'];
const CLOCKWISE_DIRECTIONS = ['top', 'right', 'bottom', 'left'] as const;
const DIRECTION_ROWS = [
  ['left', 'right'],
  ['top', 'bottom'],
] as const;

/** A field is named for where its side points on screen, since the user sees no "left" on a turned item. */
function getScreenDirection({ rotationDeg }: FurnitureItem, side: FurnitureSide) {
  const quarterTurnCount = Math.round(normalizeDegrees(rotationDeg) / 90);
  return CLOCKWISE_DIRECTIONS[(CLOCKWISE_SIDES.indexOf(side) + quarterTurnCount) % CLOCKWISE_SIDES.length];
}

function useClearanceFields({ floor, item }: Props) {
  const { t } = useTranslation();
  const { applyFieldEdit } = useFloorEdit();
  return measureClearances(floor, item)
    .filter(({ distance }) => distance >= -EPSILON)
    .map(({ side, distance }) => {
      const direction = getScreenDirection(item, side);
      const onCommit = (typedDistance: number) =>
        applyFieldEdit('moveFurniture', (currentFloor) =>
          setFurnitureClearance(currentFloor, { itemId: item.id, side, distance: typedDistance }),
        );
      const props = {
        label: t(`furniture.clearances.${direction}`),
        value: distance,
        subjectId: item.id,
        onCommit,
      };
      return { side, direction, props };
    });
}

/** Every clearance of the item. This is also how a screen reader moves it. */
export function ClearanceFields(props: Props) {
  const { t } = useTranslation();
  const fields = useClearanceFields(props);
  if (fields.length === 0) return <InlineNotice message={t('furniture.clearances.empty')} />;
  return DIRECTION_ROWS.map((directions) => {
    const rowFields = directions.flatMap((direction) =>
      fields.filter((field) => field.direction === direction),
    );
    return (
      rowFields.length > 0 && (
        <MeasurementRow key={directions[0]} fields={rowFields.map((field) => field.props)} />
      )
    );
  });
}

/** One clearance with the keyboard open, after a tap on its pill. */
export function ClearanceField({
  side,
  onAccept,
  ...props
}: Props & { side: FurnitureSide; onAccept: () => void }) {
  const { t } = useTranslation();
  const field = useClearanceFields(props).find((candidate) => candidate.side === side);
  if (!field) return <InlineNotice message={t('furniture.clearances.empty')} />;
  return <FocusedField {...field.props} onAccept={onAccept} />;
}
