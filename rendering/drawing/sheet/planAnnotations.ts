import { getBounds, mergeBounds } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import { findInteriorPoint } from '@/domain/geometry/interiorPoint';
import type { Segment } from '@/domain/geometry/segment';
import { getMidpoint, interpolatePoints, offsetPoint, scaleVector } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import type { OpeningShape, WallFace, WallShape } from '@/domain/plan/measurementTypes';
import type { Annotations } from '../labels/annotations';
import { createWallObstacle } from '../labels/createSpaces';
import type { FloorScene } from '../floorScene';
import { isExteriorFace } from '../labels/faceDimensions';
import type { Obstacle } from '../labels/labelSpace';
import { getFrontNormal } from '../layers/openingLayer';
import { toScreenPoint } from '../viewTransform';
import { placeMarker } from './markers';
import { measureOpeningChains } from './openingChains';
import { layoutPlanLabels } from './planLabels';
import type { PlanLabels } from './planLabels';
import type { SheetLayout } from './sheetDimensions';
import type { Marker, SheetText, Table, TableRow } from './sheetTypes';
import { isLongestOfRun, summarizeWallThicknesses } from './wallThicknesses';

type PlanTarget = { point: Point; normal: Point };

/** Places one new number once for each element of `targets`, which lists alternatives, and returns it. */
type AddMarkers = (kind: Marker['kind'], targets: PlanTarget[][]) => Marker;

/** Positions along a wall for its marker, in order of preference. */
const TARGET_RATIOS = [0.5, 0.3, 0.7, 0.15, 0.85];
const UP: Point = { x: 0, y: -1 };
const NO_VALUE = '–';

/** Adds every label and marker of the plan to `annotations`. Returns the bounds that they cover, and the tables. */
export function annotatePlan(
  annotations: Annotations,
  scene: FloorScene,
  text: SheetText,
): { bounds: Bounds; tables: Table[] } {
  const { geometry, transform } = scene;
  const layout: SheetLayout = { scene, annotations, text, chains: measureOpeningChains(geometry) };
  const obstacles: Obstacle[] = [];
  let markerCount = 0;
  const addMarkers: AddMarkers = (kind, targets) => {
    const marker = { kind, number: ++markerCount };
    const toScreenTarget = ({ point, normal }: PlanTarget) => ({
      point: toScreenPoint(point, transform),
      normal,
    });
    targets.forEach((alternatives) =>
      placeMarker(annotations, obstacles, marker, alternatives.map(toScreenTarget)),
    );
    return marker;
  };

  // Opening markers belong beside their openings, so the labels give way to them. Other markers give way to the labels.
  const openingTable = markOpenings(layout, text, addMarkers);
  const labels = layoutPlanLabels(layout, obstacles);
  labels.spaces.forEach((space) => obstacles.push(...space.labels));
  geometry.wallShapes.forEach((shape) => obstacles.push(createWallObstacle(shape, transform)));
  const tables = [
    openingTable,
    markWalls(scene, text, addMarkers),
    markFaces(scene, labels, text, addMarkers),
    markRooms(labels, text, addMarkers),
  ];

  const drawn = obstacles.concat(labels.spaces.flatMap(({ avoided }) => avoided));
  return {
    bounds: drawn.reduce((all, { bounds }) => mergeBounds(all, bounds), getBounds([])),
    tables: tables.filter(({ rows }) => rows.length > 0),
  };
}

function markOpenings({ scene, chains }: SheetLayout, text: SheetText, addMarkers: AddMarkers): Table {
  const rows = [...scene.geometry.openingShapes].sort(compareInReadingOrder).map((shape): TableRow => {
    const { id, styleId, width, height, sillHeight } = shape.opening;
    const position = chains.positionsByOpeningId.get(id);
    const normal = position ? getMarkerNormal(scene, position.face) : getFrontNormal(shape);
    const point = offsetPoint(
      getMidpoint(shape.start, shape.end),
      normal,
      shape.wallShape.wall.thickness / 2,
    );
    const lengths = [width, height, sillHeight > 0 ? sillHeight : undefined, position?.cornerDistance];
    const figures = lengths.map((length) => (length === undefined ? NO_VALUE : text.formatDecimal(length)));
    return {
      marker: addMarkers('opening', [[{ point, normal }]]),
      cells: [text.getJoineryName(styleId), ...figures],
    };
  });
  return {
    headings: (['opening', 'width', 'height', 'sill', 'cornerDistance'] as const).map(text.getTerm),
    rows,
  };
}

/** A marker stands on the side of the wall that has no chain. */
function getMarkerNormal({ geometry }: FloorScene, chainFace: WallFace): Point {
  const isChainOutside = chainFace.roomId !== null && isExteriorFace(geometry, chainFace);
  return scaleVector(chainFace.normal, isChainOutside ? 1 : -1);
}

/** Top to bottom in bands of one metre, then left to right. */
function compareInReadingOrder(a: OpeningShape, b: OpeningShape): number {
  const [first, second] = [getMidpoint(a.start, a.end), getMidpoint(b.start, b.end)];
  return Math.round(first.y) - Math.round(second.y) || first.x - second.x;
}

function markWalls({ geometry }: FloorScene, text: SheetText, addMarkers: AddMarkers): Table {
  const { defaults, exceptions } = summarizeWallThicknesses(geometry);
  const rows = defaults.map(({ role, thickness }): TableRow => ({
    cells: [text.getTerm(`${role}Walls`), text.formatDecimal(thickness)],
  }));
  exceptions.forEach(({ thickness, walls }) => {
    const targets = walls.filter((shape) => isLongestOfRun(shape, walls)).map(getWallTargets);
    rows.push({
      marker: addMarkers('note', targets),
      cells: [text.getTerm('markedWalls'), text.formatDecimal(thickness)],
    });
  });
  return { headings: [text.getTerm('walls'), text.getTerm('thickness')], rows };
}

function getWallTargets({ inside, outside, normal }: WallShape): PlanTarget[] {
  return [...getSegmentTargets(inside, normal), ...getSegmentTargets(outside, scaleVector(normal, -1))];
}

function getSegmentTargets({ start, end }: Segment, normal: Point): PlanTarget[] {
  return TARGET_RATIOS.map((ratio) => ({ point: interpolatePoints(start, end, ratio), normal }));
}

function markFaces(
  { geometry }: FloorScene,
  { unlabelledFaces }: PlanLabels,
  text: SheetText,
  addMarkers: AddMarkers,
): Table {
  const getLocation = ({ roomId }: WallFace) => {
    const room = roomId === null ? undefined : geometry.roomsById.get(roomId);
    return room ? text.getRoomName(room) : text.getTerm('walls');
  };
  const rows = unlabelledFaces.map((face) => ({
    marker: addMarkers('note', [getSegmentTargets(face, face.normal)]),
    cells: [getLocation(face), text.formatDecimal(face.length)],
  }));
  return { headings: [text.getTerm('wallLength'), text.getTerm('length')], rows };
}

function markRooms({ unlabelledRooms }: PlanLabels, text: SheetText, addMarkers: AddMarkers): Table {
  const rows = unlabelledRooms.map(({ room, measurement }) => ({
    marker: addMarkers('note', [[{ point: findInteriorPoint(measurement), normal: UP }]]),
    cells: [text.getRoomName(room), text.formatArea(measurement.area)],
  }));
  return { headings: [text.getTerm('room'), text.getTerm('area')], rows };
}
