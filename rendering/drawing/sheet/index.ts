import { EXPORT_LONG_EDGE_PIXELS, MARK_MARGIN_RATIO, MARK_WIDTH_RATIO } from '@/constants/export';
import { LOGO_PATHS, LOGO_SIZE } from '@/constants/logo';
import { expandBounds, getBoundsCenter, mergeBounds } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import { getWallFaces } from '@/domain/plan';
import type { Floor } from '@/domain/plan/types';
import { clamp } from '@/utils/numbers';
import type { DrawingPath } from '../drawingTypes';
import { buildLayers } from '../floorDrawing';
import { getDrawnBounds } from '../floorGeometry';
import { createScene } from '../floorScene';
import { buildAnnotationPaths, createAnnotations } from '../labels/annotations';
import { createPath } from '../pathBatch';
import { traceScreenBounds } from '../pathData';
import { PLAN_COLORS } from '../planStyle';
import { toScreenBounds } from '../viewTransform';
import type { Size } from '../viewTransform';
import { annotatePlan } from './planAnnotations';
import type { PlanSheet, SheetText, Table } from './sheetTypes';
import { addTables, getMinTableWidth, layoutTables } from './tables';
import type { TableLayout } from './tables';
import { addTitleBlock, getTitleBlockHeight } from './titleBlock';

export type { PlanSheet, SheetText } from './sheetTypes';

type SheetOptions = {
  text: SheetText;
  floorBelow?: Floor | null;
  showsFurniture: boolean;
  showsMark: boolean;
};

type Page = { bounds: Bounds; contentBounds: Bounds; tables: TableLayout };

/** Sheet points that the average figure has to itself, along each axis. */
const FIGURE_SPACING = 86;
/** Sheet points per metre. */
const SCALE_RANGE = { min: 56, max: 160 };
/** Sheet points. Only `SCALE_RANGE.min` takes a plan past `preferredMax`, where the text starts to get small. */
const PLAN_LONG_EDGE = { min: 520, preferredMax: 940, max: 1400 };

/** Sheet points. */
const MIN_CONTENT_WIDTH = 560;
const PLAN_PADDING = 10;
const SECTION_GAP = 16;
/** A page is at most as slender as A4. */
const MAX_HEIGHT_RATIO = Math.SQRT2;

/**
 * Lays out the dimensioned sheet of `floor`; null when it has nothing to draw. The plan is drawn at a scale that
 * suits the text, the page grows around it, and the whole is then scaled to the image, so nothing is cropped.
 */
export function buildPlanSheet(
  floor: Floor,
  { text, floorBelow, showsFurniture, showsMark }: SheetOptions,
): PlanSheet | null {
  const drawnBounds = getDrawnBounds(floor, showsFurniture);
  if (!drawnBounds) return null;
  const transform = { scale: chooseScale(floor, drawnBounds), offsetX: 0, offsetY: 0 };
  const scene = createScene(floor, { transform, bounds: drawnBounds }, { showsFurniture, floorBelow });
  const annotations = createAnnotations();
  const annotated = annotatePlan(annotations, scene, text);
  const planBounds = expandBounds(
    mergeBounds(annotated.bounds, toScreenBounds(drawnBounds, transform)),
    PLAN_PADDING,
  );

  const { bounds, contentBounds, tables } = choosePage(planBounds, annotated.tables);
  const markWidth = getWidth(bounds) * MARK_WIDTH_RATIO;
  addTables(annotations, tables, { x: contentBounds.minX, y: planBounds.maxY + SECTION_GAP });
  const titleBounds = { ...contentBounds, minY: contentBounds.maxY - getTitleBlockHeight(markWidth) };
  addTitleBlock(annotations, text, titleBounds, {
    scale: transform.scale,
    markWidth: showsMark ? markWidth : 0,
  });

  const { lines, overlays } = buildAnnotationPaths(annotations);
  const pixelSize = getPixelSize(bounds);
  const paths = [
    createPath('paper', traceScreenBounds(expandBounds(bounds, PLAN_PADDING)), { fill: PLAN_COLORS.paper }),
    buildLayers(scene, { showsGrid: false }),
    lines,
    overlays,
    showsMark ? buildMark(contentBounds, markWidth) : [],
  ].flat();
  return { drawing: { paths, labels: annotations.labels }, viewBox: bounds, pixelSize };
}

function getWidth({ minX, maxX }: Bounds): number {
  return maxX - minX;
}

function getHeight({ minY, maxY }: Bounds): number {
  return maxY - minY;
}

/** A plan with more figures for its area is drawn larger, relative to the text. */
function chooseScale(floor: Floor, bounds: Bounds): number {
  const longEdge = Math.max(getWidth(bounds), getHeight(bounds));
  const figureCount = getWallFaces(floor).length + 2 * floor.openings.length;
  const preferredScale = FIGURE_SPACING * Math.sqrt(figureCount / (getWidth(bounds) * getHeight(bounds)));
  const scale = clamp(preferredScale, PLAN_LONG_EDGE.min / longEdge, PLAN_LONG_EDGE.preferredMax / longEdge);
  return Math.min(clamp(scale, SCALE_RANGE.min, SCALE_RANGE.max), PLAN_LONG_EDGE.max / longEdge);
}

/** Widens the page in steps until it is no longer too slender; a wider page has shorter tables. */
function choosePage(planBounds: Bounds, tables: Table[]): Page {
  const minContentWidth = Math.max(getWidth(planBounds), getMinTableWidth(tables), MIN_CONTENT_WIDTH);
  for (let contentWidth = minContentWidth; ; contentWidth += SECTION_GAP) {
    const page = layoutPage(planBounds, tables, contentWidth);
    if (getHeight(page.bounds) <= getWidth(page.bounds) * MAX_HEIGHT_RATIO) return page;
  }
}

function layoutPage(planBounds: Bounds, tables: Table[], contentWidth: number): Page {
  const tableLayout = layoutTables(tables, contentWidth);
  const minX = getBoundsCenter(planBounds).x - contentWidth / 2;
  const pageWidth = contentWidth / (1 - 2 * MARK_MARGIN_RATIO);
  const titleHeight = getTitleBlockHeight(pageWidth * MARK_WIDTH_RATIO);
  const maxY = planBounds.maxY + tableLayout.height + 2 * SECTION_GAP + titleHeight;
  const contentBounds = { minX, minY: planBounds.minY, maxX: minX + contentWidth, maxY };
  const margin = pageWidth * MARK_MARGIN_RATIO;
  return { bounds: expandBounds(contentBounds, margin), contentBounds, tables: tableLayout };
}

function getPixelSize(bounds: Bounds): Size {
  const pixelsPerPoint = EXPORT_LONG_EDGE_PIXELS / Math.max(getWidth(bounds), getHeight(bounds));
  return {
    width: Math.round(getWidth(bounds) * pixelsPerPoint),
    height: Math.round(getHeight(bounds) * pixelsPerPoint),
  };
}

function buildMark({ maxX, maxY }: Bounds, width: number): DrawingPath[] {
  const transform = `translate(${maxX - width} ${maxY - width}) scale(${width / LOGO_SIZE})`;
  return LOGO_PATHS.map(({ d, fill }, index) => ({
    key: `mark-${index}`,
    data: d,
    style: { fill },
    transform,
  }));
}
