import { memo } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import type { SvgProps } from 'react-native-svg';
import { shallowEqual } from 'react-redux';
import { FONTS } from '@/constants/theme';
import type { Bounds } from '@/domain/geometry/bounds';
import type { Drawing, DrawingLabel, DrawingPath } from '@/rendering/drawing/drawingTypes';

/** Half of Roboto's cap height, in em: the distance from a label's centre down to its baseline. */
const BASELINE_OFFSET_EM = 0.355;

type DrawingSvgProps = {
  drawing: Drawing;
  width: number;
  height: number;
  /** The part of `drawing` that is scaled to `width` and `height`. Without it, the drawing is not scaled. */
  viewBox?: Bounds;
};

/** A drawing with `clipBounds` covers only that rectangle of its parent, so that a redraw stays small. */
export const DrawingSvg = memo(function DrawingSvg({ drawing, width, height, viewBox }: DrawingSvgProps) {
  const { paths, labels, clipBounds } = drawing;
  const frameProps = clipBounds
    ? getPatchProps(clipBounds)
    : { width, height, viewBox: viewBox && formatViewBox(viewBox) };
  return (
    <Svg {...frameProps} pointerEvents="none">
      {paths.map(({ key, data, style, transform }) => (
        <StyledPath key={key} data={data} transform={transform} style={style} />
      ))}
      {labels.map(({ key, text, x, y, anchor, angleDeg, style }) => (
        <LabelText key={key} text={text} x={x} y={y} anchor={anchor} angleDeg={angleDeg} {...style} />
      ))}
    </Svg>
  );
});

function formatViewBox({ minX, minY, maxX, maxY }: Bounds): string {
  return `${minX} ${minY} ${maxX - minX} ${maxY - minY}`;
}

function getPatchProps(bounds: Bounds): SvgProps {
  return {
    width: bounds.maxX - bounds.minX,
    height: bounds.maxY - bounds.minY,
    viewBox: formatViewBox(bounds),
    style: { position: 'absolute', left: bounds.minX, top: bounds.minY },
  };
}

type StyledPathProps = Omit<DrawingPath, 'key'>;

/** Layers create their style objects anew for each drawing, so styles are compared by value. */
function arePathsEqual(a: StyledPathProps, b: StyledPathProps): boolean {
  return a.data === b.data && a.transform === b.transform && shallowEqual(a.style, b.style);
}

const StyledPath = memo(function StyledPath({ data, transform, style }: StyledPathProps) {
  return <Path {...style} d={data} transform={transform} fill={style.fill ?? 'none'} />;
}, arePathsEqual);

type LabelTextProps = Pick<DrawingLabel, 'text' | 'x' | 'y' | 'anchor' | 'angleDeg'> & DrawingLabel['style'];

const LabelText = memo(function LabelText({
  text,
  x,
  y,
  anchor,
  angleDeg,
  fontSize,
  fontWeight,
  color,
}: LabelTextProps) {
  return (
    <Text
      x={x}
      y={y + fontSize * BASELINE_OFFSET_EM}
      transform={angleDeg === 0 ? undefined : `rotate(${angleDeg} ${x} ${y})`}
      textAnchor={anchor ?? 'middle'}
      fontFamily={FONTS[fontWeight]}
      fontSize={fontSize}
      fill={color}
    >
      {text}
    </Text>
  );
});
