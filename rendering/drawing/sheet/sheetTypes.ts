import type { Bounds } from '@/domain/geometry/bounds';
import type { Drawing, DrawingText } from '../drawingTypes';
import type { Size } from '../viewTransform';

type SheetTerm =
  | 'opening'
  | 'width'
  | 'height'
  | 'sill'
  | 'cornerDistance'
  | 'walls'
  | 'thickness'
  | 'outsideWalls'
  | 'insideWalls'
  | 'lowWalls'
  | 'markedWalls'
  | 'wallLength'
  | 'length'
  | 'room'
  | 'area';

export type SheetText = DrawingText & {
  title: string;
  /** The lines of the title block below the title. */
  subtitles: string[];
  getTerm(term: SheetTerm): string;
  getJoineryName(styleId: string): string;
};

/** `viewBox` is the sheet in the drawing's coordinates; it has the aspect ratio of `pixelSize`. */
export type PlanSheet = { drawing: Drawing; viewBox: Bounds; pixelSize: Size };

/** A number on the plan that refers to a row of the table: round for openings, square for the rest. */
export type Marker = { kind: 'opening' | 'note'; number: number };

export type TableRow = { marker?: Marker; cells: string[] };

/** The first column is text, and the others are figures. */
export type Table = { headings: string[]; rows: TableRow[] };
