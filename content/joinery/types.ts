import type { LocalizedText } from '@/constants/languages';
import type { Opening, OpeningKind } from '@/domain/plan/types';

/**
 * How the panels move. `hinged` leaves sweep the floor; a `pocket` leaf slides into the wall; a `barn` leaf
 * slides along the wall's swing side; `sliding` panels pass each other on two tracks; a `sash` slides
 * vertically; an `awning` is hinged at the top; `none` has no panels.
 */
export type JoineryOperation =
  | 'hinged'
  | 'pocket'
  | 'barn'
  | 'folding'
  | 'sectional'
  | 'sliding'
  | 'casement'
  | 'sash'
  | 'awning'
  | 'fixed'
  | 'none';

export type JoineryInfill =
  'flush' | 'panelled' | 'planked' | 'louvred' | 'halfGlazed' | 'glazed' | 'frosted';

/** `casing` is an architrave on both wall sides; `counter` is a worktop on the sill. */
type JoineryTrim = 'none' | 'casing' | 'sill' | 'shutters' | 'counter';

export type JoineryDesign = {
  operation: JoineryOperation;
  /** Leaves or sashes: side by side, or stacked for `sash` and `sectional`. */
  panelCount: number;
  infill: JoineryInfill;
  /** Panes or recessed panels in each leaf or sash. */
  paneColumnCount: number;
  paneRowCount: number;
  isArched: boolean;
  trim: JoineryTrim;
  /** `#RRGGBB`. */
  frameColor: string;
  panelColor: string;
};

export type JoineryStyle = JoineryDesign & {
  id: string;
  kind: OpeningKind;
  names: LocalizedText;
  /** Metres. */
  defaultWidth: number;
  defaultHeight: number;
  sillHeight: number;
  swingLeafCount: Opening['swingLeafCount'];
};
