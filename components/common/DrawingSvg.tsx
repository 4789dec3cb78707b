import { memo } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import { FONTS } from '@/constants/theme';
import type { Drawing, DrawingLabel } from '@/rendering/drawing/drawingTypes';
import type { Size } from '@/rendering/drawing/viewTransform';

/** Half of Roboto's cap height, in em: the distance from a label's centre down to its baseline. */
const BASELINE_OFFSET_EM = 0.355;

type DrawingSvgProps = {
  drawing: Drawing;
  width: number;
  height: number;
  /** The size that `drawing` was laid out for, when it is scaled to `width` and `height`. */
  drawingSize?: Size;
};

export const DrawingSvg = memo(function DrawingSvg({ drawing, width, height, drawingSize }: DrawingSvgProps) {
  const viewBox = drawingSize && `0 0 ${drawingSize.width} ${drawingSize.height}`;
  return (
    <Svg width={width} height={height} viewBox={viewBox} pointerEvents="none">
      {drawing.paths.map(({ key, data, style }) => (
        <MemoizedPath key={key} d={data} fill="none" {...style} />
      ))}
      {drawing.labels.map(({ key, text, x, y, angleDeg, style }) => (
        <LabelText key={key} text={text} x={x} y={y} angleDeg={angleDeg} {...style} />
      ))}
    </Svg>
  );
});

const MemoizedPath = memo(Path);

type LabelTextProps = Pick<DrawingLabel, 'text' | 'x' | 'y' | 'angleDeg'> & DrawingLabel['style'];

const LabelText = memo(function LabelText({
  text,
  x,
  y,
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
      textAnchor="middle"
      fontFamily={FONTS[fontWeight]}
      fontSize={fontSize}
      fill={color}
    >
      {text}
    </Text>
  );
});
