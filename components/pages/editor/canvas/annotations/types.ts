import type { Bounds } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/vector';
import type { ScreenPoint, ViewTransform } from '@/rendering/drawing/viewTransform';
import type { Pill } from '../pillLayout';
import type { StrokeKind } from './strokeStyles';

export type Stroke = { kind: StrokeKind; points: ScreenPoint[]; isClosed?: boolean };

export type Handle =
  /** `closing` is the first point of a draft that can close; `error` marks the cause of a refusal. */
  | { kind: 'corner' | 'active' | 'closing' | 'error'; center: ScreenPoint }
  | { kind: 'arrow'; center: ScreenPoint; direction: Point };

/** What the canvas draws above the plan for a selection, a draft or a drag, in screen points. */
export type Annotations = { strokes: Stroke[]; pills: Pill[]; handles: Handle[] };

export type AnnotationView = {
  transform: ViewTransform;
  /** The part of the canvas that no panel covers, in canvas points. */
  visibleBounds: Bounds;
  formatLength: (metres: number) => string;
};

export function mergeAnnotations(parts: Partial<Annotations>[]): Annotations {
  return {
    strokes: parts.flatMap((part) => part.strokes ?? []),
    pills: parts.flatMap((part) => part.pills ?? []),
    handles: parts.flatMap((part) => part.handles ?? []),
  };
}
