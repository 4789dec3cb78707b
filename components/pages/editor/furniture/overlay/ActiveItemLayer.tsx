import { StyleSheet, View } from 'react-native';
import type { useFormatters } from '@/components/hooks/useFormatters';
import { getItemWarnings, measureClearances } from '@/domain/furniture';
import type { FitWarning, FurnitureItem, FurnitureSide } from '@/domain/furniture/types';
import { getAngleDeg } from '@/domain/geometry/angle';
import { doBoundsOverlap } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import { getBoxBounds } from '@/domain/geometry/orientedBox';
import { toScreenBounds } from '@/rendering/drawing/viewTransform';
import { MeasurementPill } from '../../canvas/MeasurementPill';
import type { OverlayProps } from '../../canvas/overlayTypes';
import { getPillBounds, placeReadout } from '../../canvas/pillLayout';
import type { Pill } from '../../canvas/pillLayout';
import { usePreview } from '../../canvas/previewChannel';
import type { PreviewChannel } from '../../canvas/previewChannel';
import type { FurniturePreview } from '../furniturePreview';
import { getFrameBox, getRotationHandleBounds, getScreenBox, layOutClearances } from '../selectionLayout';
import { formatAngle } from '../useFurnitureTexts';
import { layOutBadge } from './badgeLayout';
import { ClearanceLine } from './ClearanceLine';
import { LiftedSymbol } from './LiftedSymbol';
import { SelectionFrame } from './SelectionFrame';
import { WarningAreas } from './WarningAreas';
import { WarningBadge } from './WarningBadge';
import { createWarningMark, isErrorWarning } from './warningMarks';

type Props = Omit<OverlayProps, 'selection'> & {
  storedItem: FurnitureItem;
  /** The side whose clearance the panel's field is editing. */
  typedSide: FurnitureSide | null;
  previewChannel: PreviewChannel<FurniturePreview>;
  /** The parent calls the translation hooks, which would otherwise run on every move. */
  formatters: ReturnType<typeof useFormatters>;
  getBadgeText: (warning: FitWarning) => string;
};

/** The selected or dragged item with its handles, clearances and warnings. Only this layer renders in a drag. */
export function ActiveItemLayer({
  floor,
  transform,
  visibleBounds,
  storedItem,
  typedSide,
  previewChannel,
  formatters: { formatLength, formatSize },
  getBadgeText,
}: Props) {
  const preview = usePreview(previewChannel);
  const item = preview?.item ?? storedItem;
  const box = getScreenBox(item, transform);
  const frame = getFrameBox(item, transform);

  const clearances = preview?.clearances ?? measureClearances(floor, item);
  const clearanceLayouts = layOutClearances(item, clearances, { transform, visibleBounds, formatLength });
  const pills: (Pill & { key: string })[] = clearanceLayouts.map(({ side, pill }) => ({
    ...pill,
    key: side,
    variant: side === typedSide ? 'solid' : 'outlined',
  }));
  if (preview && preview.gesture !== 'move') {
    const text =
      preview.gesture === 'resize' ? formatSize(item.width, item.depth) : formatAngle(item.rotationDeg);
    pills.push({
      ...placeReadout({ center: box.center, text, variant: 'solid' }, null, visibleBounds),
      key: 'readout',
    });
  }

  const warnings = getItemWarnings(floor, item);
  if (preview?.refusedShortfall) {
    warnings.unshift({ kind: 'doesNotFit', itemId: item.id, shortfall: preview.refusedShortfall });
  }
  const marks = warnings.map((warning) => createWarningMark(floor, warning, item));
  const occupiedBounds: Bounds[] =
    marks.length === 0
      ? []
      : [getBoxBounds(frame), getRotationHandleBounds(frame), ...pills.map(getPillBounds)];
  const badges = marks
    .filter(({ warning }, index) => index === 0 || warning.kind !== marks[index - 1].warning.kind)
    .map(({ warning, bounds }) => ({ warning, anchor: toScreenBounds(bounds, transform) }))
    .filter(({ anchor }) => doBoundsOverlap(anchor, visibleBounds))
    .map(({ warning, anchor }) => (
      <WarningBadge
        key={warning.kind}
        {...layOutBadge(getBadgeText(warning), anchor, visibleBounds, occupiedBounds)}
        isError={isErrorWarning(warning)}
      />
    ));

  // An overlap's area changes on every move, which would repaint an Svg each frame. Its badge stays.
  const paintedMarks =
    preview?.gesture === 'move' ? marks.filter(({ warning }) => warning.kind !== 'overlaps') : marks;
  const { width, depth, rotationDeg } = item;
  const itemView = (
    <View
      style={[styles.origin, { transform: [{ translateX: box.center.x }, { translateY: box.center.y }] }]}
    >
      {preview && (
        <LiftedSymbol
          storedItem={storedItem}
          width={width}
          depth={depth}
          rotationDeg={rotationDeg}
          scale={transform.scale}
        />
      )}
      <SelectionFrame
        halfWidth={box.halfWidth}
        halfDepth={box.halfDepth}
        rotationDeg={rotationDeg}
        showsHandles={preview?.gesture !== 'move'}
      />
    </View>
  );
  // The warning areas lie over a lifted symbol, but under the handles of an item at rest.
  return (
    <>
      {preview && itemView}
      {paintedMarks.length > 0 && (
        <WarningAreas marks={paintedMarks} transform={transform} visibleBounds={visibleBounds} />
      )}
      {clearanceLayouts.map(({ side, start, direction, length }) => (
        <ClearanceLine key={side} x={start.x} y={start.y} angleDeg={getAngleDeg(direction)} length={length} />
      ))}
      {!preview && itemView}
      {pills.map(({ key, ...pill }) => (
        <MeasurementPill key={key} {...pill} />
      ))}
      {badges}
    </>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: 0, top: 0, width: 0, height: 0 },
});
