import type { Bounds } from '@/domain/geometry/bounds';
import type { Room } from '@/domain/plan/types';
import type { ViewTransform } from './viewTransform';

/** The field names are SVG presentation attributes. An omitted `fill` or `stroke` paints nothing. */
export type PathStyle = {
  fill?: string;
  fillOpacity?: number;
  fillRule?: 'evenodd' | 'nonzero';
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: number[];
  strokeLinecap?: 'butt' | 'round' | 'square';
  strokeLinejoin?: 'miter' | 'round';
};

export type DrawingPath = {
  /** Unique within a drawing, and stable between redraws. */
  key: string;
  /** SVG path data, in screen points. */
  data: string;
  style: PathStyle;
  /** An SVG transform, for artwork that has its own coordinates. */
  transform?: string;
};

export type FontWeight = 'regular' | 'medium';

export type LabelStyle = { fontSize: number; fontWeight: FontWeight; color: string };

/** One line of text. */
export type DrawingLabel = {
  /** Unique within a drawing, and stable between redraws. */
  key: string;
  text: string;
  /** The centre of the text in screen points, or the middle of the edge that `anchor` names. */
  x: number;
  y: number;
  anchor?: 'start' | 'end';
  /** Clockwise rotation about the centre, chosen so that the text reads from the left or from the bottom. */
  angleDeg: number;
  style: LabelStyle;
  /** The screen bounds of the text and of its lock glyph, not padded to a touch target. */
  hitBox: Bounds;
  /** The wall face that a dimension label measures. */
  faceId?: string;
  /** The `LengthConstraint` of a dimension label that shows a lock glyph. */
  constraintId?: string;
  lockBox?: Bounds;
  /** The room that a name or area label describes. */
  roomId?: string;
};

/** Paths are painted in order, then labels. */
export type Drawing = {
  paths: DrawingPath[];
  labels: DrawingLabel[];
  /** The screen rectangle that a patch repaints. Nothing shows outside it. */
  clipBounds?: Bounds;
};

/** The translated text of a drawing. Lengths are in metres. */
export type DrawingText = {
  /** `4.20` */
  formatDecimal(length: number): string;
  /** `4.20 m` */
  formatLength(length: number): string;
  /** `4.20 m overall` */
  formatOverallLength(length: number): string;
  formatArea(area: number): string;
  getRoomName(room: Room): string;
};

export type Viewport = {
  transform: ViewTransform;
  /** In plan coordinates. Shapes outside these bounds are culled. */
  bounds: Bounds;
};
