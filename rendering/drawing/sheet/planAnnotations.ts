import { getBounds, mergeBounds } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import { findInteriorPoint } from '@/domain/geometry/interiorPoint';
import { getMidpoint, offsetPoint } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import type { OpeningShape, WallFace } from '@/domain/plan/measurementTypes';
import type { Annotations } from '../labels/annotations';
import { createWallObstacle } from '../labels/createSpaces';
import type { FloorScene } from '../floorScene';
import type { Obstacle } from '../labels/labelSpace';
import { getFrontNormal } from '../layers/openingLayer';
import { toScreenPoint } from '../viewTransform';
import { placeMarker } from './markers';
import { measureOpeningChains } from './openingChains';
import { layoutPlanLabels } from './planLabels';
import type { PlanLabels } from './planLabels';
import type { SheetLayout } from './sheetDimensions';
import type { Marker, SheetText, Table, TableRow } from './sheetTypes';
import { summarizeWallThicknesses } from './wallThicknesses';

type PlanTarget = { point: Point; normal: Point };

/** Places one new number at each of `targets`, and returns it. */
type AddMarkers = (kind: Marker['kind'], targets: PlanTarget[]) => Marker;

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
    targets.forEach(({ point, normal }) =>
      placeMarker(annotations, obstacles, marker, { point: toScreenPoint(point, transform), normal }),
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
    const normal = getFrontNormal(shape);
    const point = offsetPoint(
      getMidpoint(shape.start, shape.end),
      normal,
      shape.wallShape.wall.thickness / 2,
    );
    const lengths = [
      width,
      height,
      sillHeight > 0 ? sillHeight : undefined,
      chains.cornerDistancesByOpeningId.get(id),
    ];
    const figures = lengths.map((length) => (length === undefined ? NO_VALUE : text.formatDecimal(length)));
    return {
      marker: addMarkers('opening', [{ point, normal }]),
      cells: [text.getJoineryName(styleId), ...figures],
    };
  });
  return {
    headings: (['opening', 'width', 'height', 'sill', 'cornerDistance'] as const).map(text.getTerm),
    rows,
  };
}

/** Top to bottom in bands of one metre, then left to right. */
function compareInReadingOrder(a: OpeningShape, b: OpeningShape): number {
  const [first, second] = [getMidpoint(a.start, a.end), getMidpoint(b.start, b.end)];
  return Math.round(first.y) - Math.round(second.y) || first.x - second.x;
}

function markWalls({ geometry }: FloorScene, text: SheetText, addMarkers: AddMarkers): Table {
  const { outside, inside, exceptions } = summarizeWallThicknesses(geometry.wallShapes);
  const rows: TableRow[] = [];
  if (outside !== null) rows.push({ cells: [text.getTerm('outsideWalls'), text.formatDecimal(outside)] });
  if (inside !== null) rows.push({ cells: [text.getTerm('insideWalls'), text.formatDecimal(inside)] });
  exceptions.forEach(({ thickness, walls }) => {
    const targets = walls.map((shape) => ({
      point: getMidpoint(shape.inside.start, shape.inside.end),
      normal: shape.normal,
    }));
    rows.push({
      marker: addMarkers('note', targets),
      cells: [text.getTerm('markedWalls'), text.formatDecimal(thickness)],
    });
  });
  return { headings: [text.getTerm('walls'), text.getTerm('thickness')], rows };
}

function markFaces(
  { geometry }: FloorScene,
  { unlabelledFaces }: PlanLabels,
  text: SheetText,
  addMarkers: AddMarkers,
): Table {
  const getLocation = ({ roomId }: WallFace) => {
    const room = roomId === null ? undefined : geometry.roomsById.get(roomId);
    return room ? text.getRoomName(room) : NO_VALUE;
  };
  const rows = unlabelledFaces.map((face) => ({
    marker: addMarkers('note', [{ point: getMidpoint(face.start, face.end), normal: face.normal }]),
    cells: [getLocation(face), text.formatDecimal(face.length)],
  }));
  return { headings: [text.getTerm('wallLength'), text.getTerm('length')], rows };
}

function markRooms({ unlabelledRooms }: PlanLabels, text: SheetText, addMarkers: AddMarkers): Table {
  const rows = unlabelledRooms.map(({ room, measurement }) => ({
    marker: addMarkers('note', [{ point: findInteriorPoint(measurement), normal: UP }]),
    cells: [text.getRoomName(room), text.formatArea(measurement.area)],
  }));
  return { headings: [text.getTerm('room'), text.getTerm('area')], rows };
}
