import { clamp } from '@/utils/numbers';

export const PLAN_COLORS = {
  canvas: '#F8FAFC',
  paper: '#FFFFFF',
  gridMajor: '#D9E0E9',
  gridMinor: '#EAEEF3',
  wall: '#1E232B',
  lowWall: '#B3BBC6',
  floorBelow: '#DCE2EB',
  threshold: '#EFEDE6',
  joinery: '#FFFFFF',
  swingArc: '#7C8796',
  glass: '#4F8FC4',
  furnitureBase: '#FDFCF9',
  furnitureShade: '#EFECE5',
  furnitureDark: '#59616C',
  furnitureWater: '#E3EEF5',
  furnitureLeaf: '#DCE9D8',
  furnitureOutline: '#59616C',
  furnitureDetail: '#8B929C',
  rugBase: '#F9F5EC',
  rugShade: '#F5EFE2',
  rugOutline: '#CFC6B4',
  dimensionLine: '#7C8796',
  dimensionText: '#414A57',
  roomName: '#1E232B',
  roomArea: '#5B6470',
  openingText: '#1F5C94',
  selection: '#0060FE',
  selectionText: '#0055E0',
  selectionSurface: '#E1EAF9',
  selectionJoint: '#CFDCF2',
  warningFill: '#FFB02E',
  warningOutline: '#D97A00',
  error: '#C50F1F',
} as const;

/** Screen points. */
export const PLAN_STROKES = {
  gridMajor: 0.75,
  gridMinor: 0.5,
  floorJoint: 0.5,
  doorLeaf: 0.8,
  swingArc: 0.6,
  windowFrame: 0.7,
  glass: 1.2,
  furnitureOutline: 0.65,
  furnitureDetail: 0.5,
  dimensionLine: 0.5,
  dimensionTick: 0.9,
  lockShackle: 1.1,
  marker: 0.7,
  selectedFace: 5,
  selectionOutline: 1.75,
  clearance: 1.25,
  warningOutline: 1.5,
} as const;

export const PLAN_OPACITIES = {
  warningFill: 0.4,
  swingFill: 0.4,
  labelBackdrop: 0.88,
  stairwell: 0.6,
} as const;

/** Points from a wall to its dimension line. */
export const DIMENSION_OFFSET = 14;

/** Points between a wall and its extension lines. */
export const EXTENSION_GAP = 2.5;

/** Points that the outside dimensions need on each side of the floor's bounds; use it as the inset of `fitBounds`. */
export const DIMENSION_MARGIN = 36;

const SYMBOL_STROKE_FACTOR_RANGE = { min: 0.8, max: 1.2 };
/** Points per metre at which symbol strokes have their nominal width. */
const SYMBOL_STROKE_NOMINAL_SCALE = 48;

export function getSymbolStrokeFactor(scale: number): number {
  const factor = Math.sqrt(scale / SYMBOL_STROKE_NOMINAL_SCALE);
  return clamp(factor, SYMBOL_STROKE_FACTOR_RANGE.min, SYMBOL_STROKE_FACTOR_RANGE.max);
}

/** For what lies above the plan's cut: lintels, wall cabinets and ceiling lights. */
export const OVERHEAD_DASHES = [2.5, 2];

/** Points per metre from which room labels are larger and every room shows its own dimensions. */
export const ZOOMED_SCALE = 58;
