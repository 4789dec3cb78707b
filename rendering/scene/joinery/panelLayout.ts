import type { JoineryOperation, JoineryStyle } from '@/content/joinery/types';
import { getUnitVector } from '@/domain/geometry/angle';
import { getLength, splitRange } from '../parts';
import { FRAME_WIDTH, PANEL_THICKNESS, SHUTTER_COLOR } from './constants';
import { getClearRegion } from './frame';
import type { JoinerySpec } from './frame';
import type { HandleType } from './handle';
import type { Panel } from './panel';

/** The panel's hinge edge is at `x`, `y`, `z`, and it points `angleDeg` from +x towards +z. */
type PanelPose = { panel: Panel; x: number; y: number; z: number; angleDeg: number };

const STILE_WIDTHS = { solid: 0.11, glazedDoor: 0.075, slim: 0.045 };
const DOOR_OPEN_ANGLE_DEG = 82;
const FOLD_ANGLE_DEG = 66;
const BAY_OPEN_FRACTION = 0.86;
const POCKET_LEAF_VISIBLE_FRACTION = 0.3;
const FLOOR_GAP = 0.012;
const TRACK_OFFSET = 0.027;
/** Distance from a wall's face to the middle plane of a panel that hangs on it. */
const WALL_STANDOFF = 0.04;

function getStileWidth({ kind, infill, trim }: JoineryStyle): number {
  if (kind !== 'door') return STILE_WIDTHS.slim;
  if (infill !== 'glazed') return STILE_WIDTHS.solid;
  return trim === 'casing' ? STILE_WIDTHS.glazedDoor : STILE_WIDTHS.slim;
}

function createPanel({ style }: JoinerySpec, width: number, height: number, handle: HandleType): Panel {
  const { infill, paneColumnCount, paneRowCount, panelColor } = style;
  const stileWidth = getStileWidth(style);
  return { infill, paneColumnCount, paneRowCount, panelColor, width, height, stileWidth, handle };
}

/** Returns the angle of a panel that starts at the `jambSign` jamb and is `openAngleDeg` open. */
function getOpenAngle(jambSign: number, swingSign: number, openAngleDeg: number): number {
  return swingSign * (jambSign < 0 ? openAngleDeg : 180 - openAngleDeg);
}

function layOutHingedLeaves(spec: JoinerySpec): PanelPose[] {
  const { style, hingeSign, swingSign, wallThickness } = spec;
  const clear = getClearRegion(spec);
  const panel = createPanel(spec, getLength(clear.x) / style.panelCount, clear.y[1] - FLOOR_GAP, 'lever');
  return [hingeSign, -hingeSign].slice(0, style.panelCount).map((jambSign) => ({
    panel,
    x: jambSign * (clear.x[1] - PANEL_THICKNESS / 2),
    y: FLOOR_GAP,
    z: (swingSign * wallThickness) / 2,
    angleDeg: getOpenAngle(jambSign, swingSign, DOOR_OPEN_ANGLE_DEG),
  }));
}

/** Only the part of the leaf that is out of its pocket is modelled. */
function layOutPocketLeaf(spec: JoinerySpec): PanelPose[] {
  const clear = getClearRegion(spec);
  const panel = createPanel(spec, getLength(clear.x) * POCKET_LEAF_VISIBLE_FRACTION, clear.y[1], 'pull');
  return [
    { panel, x: spec.hingeSign * clear.x[1], y: 0, z: 0, angleDeg: getOpenAngle(spec.hingeSign, 1, 0) },
  ];
}

function layOutBarnLeaf(spec: JoinerySpec): PanelPose[] {
  const { width, height, wallThickness, hingeSign, swingSign, slideDistance } = spec;
  return [
    {
      panel: createPanel(spec, width, height, 'pull'),
      x: hingeSign * (width / 2 + slideDistance),
      y: FLOOR_GAP,
      z: swingSign * (wallThickness / 2 + WALL_STANDOFF),
      angleDeg: getOpenAngle(hingeSign, 1, 0),
    },
  ];
}

function layOutFoldingLeaves(spec: JoinerySpec): PanelPose[] {
  const { style, hingeSign, swingSign } = spec;
  const clear = getClearRegion(spec);
  const width = getLength(clear.x) / style.panelCount;
  const fold = getUnitVector(FOLD_ANGLE_DEG);
  return Array.from({ length: style.panelCount }, (_, index) => {
    const isReturning = index % 2 === 1;
    return {
      panel: createPanel(spec, width, getLength(clear.y), index === style.panelCount - 1 ? 'pull' : 'none'),
      x: hingeSign * (clear.x[1] - PANEL_THICKNESS / 2 - index * width * fold.x),
      y: clear.y[0],
      z: isReturning ? swingSign * width * fold.y : 0,
      angleDeg: getOpenAngle(hingeSign, isReturning ? -swingSign : swingSign, FOLD_ANGLE_DEG),
    };
  });
}

/** A bay stands open where a person walks through: in the middle of four panels, otherwise at one end. */
function layOutSlidingPanels(spec: JoinerySpec): PanelPose[] {
  const { style, hingeSign } = spec;
  const clear = getClearRegion(spec);
  const width = getLength(clear.x) / style.panelCount;
  const travel = style.kind === 'slidingBay' ? width * BAY_OPEN_FRACTION : 0;
  const opensInMiddle = style.panelCount === 4;
  return Array.from({ length: style.panelCount }, (_, index) => {
    const isMirrored = opensInMiddle && index >= 2;
    const jambSign = isMirrored ? -hingeSign : hingeSign;
    const indexFromJamb = isMirrored ? style.panelCount - 1 - index : index;
    const isMovable = indexFromJamb === (opensInMiddle ? 1 : style.panelCount - 1);
    return {
      panel: createPanel(spec, width, getLength(clear.y), isMovable ? 'pull' : 'none'),
      x: jambSign * (clear.x[1] - indexFromJamb * width + (isMovable ? travel : 0)),
      y: clear.y[0],
      z: isMovable ? TRACK_OFFSET : -TRACK_OFFSET,
      angleDeg: getOpenAngle(jambSign, 1, 0),
    };
  });
}

/** The first sash closes towards the others and carries the handle. */
function layOutSideBySide(spec: JoinerySpec, handle: HandleType): PanelPose[] {
  const { style, hingeSign } = spec;
  const clear = getClearRegion(spec);
  const width = getLength(clear.x) / style.panelCount;
  return Array.from({ length: style.panelCount }, (_, index) => ({
    panel: createPanel(spec, width, getLength(clear.y), index === 0 ? handle : 'none'),
    x: hingeSign * (clear.x[1] - index * width),
    y: clear.y[0],
    z: 0,
    angleDeg: getOpenAngle(hingeSign, 1, 0),
  }));
}

function layOutStacked(spec: JoinerySpec, trackOffset: number): PanelPose[] {
  const clear = getClearRegion(spec);
  return splitRange(clear.y, spec.style.panelCount).map((y, index) => ({
    panel: createPanel(spec, getLength(clear.x), getLength(y), index === 0 ? 'lift' : 'none'),
    x: clear.x[0],
    y: y[0],
    z: spec.outdoorSign * (index === 0 ? -trackOffset : trackOffset),
    angleDeg: 0,
  }));
}

function layOutShutters(spec: JoinerySpec): PanelPose[] {
  const { width, height, wallThickness, outdoorSign } = spec;
  const panel: Panel = {
    ...createPanel(spec, width / 2, height - FRAME_WIDTH, 'none'),
    infill: 'louvred',
    panelColor: SHUTTER_COLOR,
  };
  const z = outdoorSign * (wallThickness / 2 + WALL_STANDOFF);
  return [-width, width / 2].map((x) => ({ panel, x, y: FRAME_WIDTH, z, angleDeg: 0 }));
}

const PANEL_LAYOUTS: Record<JoineryOperation, (spec: JoinerySpec) => PanelPose[]> = {
  hinged: layOutHingedLeaves,
  pocket: layOutPocketLeaf,
  barn: layOutBarnLeaf,
  folding: layOutFoldingLeaves,
  sliding: layOutSlidingPanels,
  sectional: (spec) => layOutStacked(spec, 0),
  sash: (spec) => layOutStacked(spec, PANEL_THICKNESS / 2),
  casement: (spec) => layOutSideBySide(spec, 'latch'),
  awning: (spec) => layOutSideBySide(spec, 'lift'),
  fixed: (spec) => layOutSideBySide(spec, 'none'),
  none: () => [],
};

export function layOutPanels(spec: JoinerySpec): PanelPose[] {
  const poses = PANEL_LAYOUTS[spec.style.operation](spec);
  return spec.style.trim === 'shutters' ? poses.concat(layOutShutters(spec)) : poses;
}
