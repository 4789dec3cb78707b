import type { JoineryDesign, JoineryInfill } from '@/content/joinery/types';
import type { CuttableMesh } from '../building/placements';
import {
  countParts,
  darkenColor,
  getLength,
  insetRange,
  interpolateRange,
  spanAround,
  splitRange,
  takeEnd,
  takeEnds,
  takeStart,
} from '../parts';
import type { Range } from '../parts';
import { FINISHES, GLASS_DEPTH, PANEL_THICKNESS } from './constants';
import { addHandle } from './handle';
import type { HandleType } from './handle';
import { JoineryBuilder } from './joineryBuilder';

/** A leaf or sash. Its hinge edge is at x = 0, its underside at y = 0 and its middle plane at z = 0. */
export type Panel = Pick<JoineryDesign, 'infill' | 'paneColumnCount' | 'paneRowCount' | 'panelColor'> & {
  width: number;
  height: number;
  stileWidth: number;
  handle: HandleType;
};

type Region = { x: Range; y: Range };

const PANEL_DEPTH = spanAround(0, PANEL_THICKNESS);
const RECESS_DEPTH = spanAround(0, 0.014);
const RAISED_DEPTH = spanAround(0, 0.03);
const GLAZING_BAR_WIDTH = 0.02;
const MOULDING_WIDTH = 0.022;
const MAX_BORDER_FRACTION = 0.2;
const HALF_GLAZED_SOLID_FRACTION = 0.42;
const PLANK_WIDTH = 0.15;
const LOUVRE_PITCH = 0.09;
const MAX_STRIP_COUNT = 24;

function limitBorder({ x, y }: Region, width: number): number {
  return Math.min(width, getLength(x) * MAX_BORDER_FRACTION, getLength(y) * MAX_BORDER_FRACTION);
}

/** Adds the stiles and rails around `region` and returns the region that they enclose. */
function addBorder(builder: JoineryBuilder, region: Region, panel: Panel): Region {
  const finish = { color: panel.panelColor };
  const width = limitBorder(region, panel.stileWidth);
  const inner = { x: insetRange(region.x, width), y: insetRange(region.y, width) };
  takeEnds(region.x, width).forEach((x) => builder.addBox({ x, y: region.y, z: PANEL_DEPTH }, finish));
  takeEnds(region.y, width).forEach((y) => builder.addBox({ x: inner.x, y, z: PANEL_DEPTH }, finish));
  return inner;
}

/** Divides `region` with bars and returns the panes between them. */
function addBars(builder: JoineryBuilder, region: Region, panel: Panel, barWidth: number): Region[] {
  const finish = { color: panel.panelColor };
  const width = limitBorder(region, barWidth);
  const columns = splitRange(region.x, panel.paneColumnCount, width);
  const rows = splitRange(region.y, panel.paneRowCount, width);
  columns
    .slice(1)
    .forEach(([start]) => builder.addBox({ x: [start - width, start], y: region.y, z: PANEL_DEPTH }, finish));
  rows
    .slice(1)
    .forEach(([start]) => builder.addBox({ x: region.x, y: [start - width, start], z: PANEL_DEPTH }, finish));
  return columns.flatMap((x) => rows.map((y) => ({ x, y })));
}

/** The darker groove around the raised field stands in for the shadow of a moulding. */
function addRaisedField(builder: JoineryBuilder, region: Region, color: string): void {
  const inset = limitBorder(region, MOULDING_WIDTH);
  const field = { x: insetRange(region.x, inset), y: insetRange(region.y, inset) };
  const groove = { color: darkenColor(color, 0.11) };
  takeEnds(region.x, inset).forEach((x) => builder.addBox({ x, y: region.y, z: RECESS_DEPTH }, groove));
  takeEnds(region.y, inset).forEach((y) => builder.addBox({ x: field.x, y, z: RECESS_DEPTH }, groove));
  builder.addBox({ ...field, z: RAISED_DEPTH }, { color: darkenColor(color, 0.015) });
}

function addGlazing(builder: JoineryBuilder, region: Region, panel: Panel): void {
  addBars(builder, region, panel, GLAZING_BAR_WIDTH);
  const finish = panel.infill === 'frosted' ? FINISHES.frostedGlass : FINISHES.glass;
  builder.addBox({ ...region, z: GLASS_DEPTH }, finish);
}

function addFlushPanel(builder: JoineryBuilder, region: Region, panel: Panel): void {
  builder.addBox({ ...region, z: PANEL_DEPTH }, { color: panel.panelColor });
}

function addMouldedPanel(builder: JoineryBuilder, region: Region, panel: Panel): void {
  const panes = addBars(builder, addBorder(builder, region, panel), panel, panel.stileWidth);
  panes.forEach((pane) => addRaisedField(builder, pane, panel.panelColor));
}

function addPlankedPanel(builder: JoineryBuilder, region: Region, panel: Panel): void {
  const inner = addBorder(builder, region, panel);
  splitRange(inner.x, countParts(inner.x, PLANK_WIDTH, MAX_STRIP_COUNT)).forEach((x, index) => {
    const color = darkenColor(panel.panelColor, index % 2 === 0 ? 0.07 : 0.16);
    builder.addBox({ x, y: inner.y, z: RECESS_DEPTH }, { color });
  });
}

function addLouvredPanel(builder: JoineryBuilder, region: Region, panel: Panel): void {
  const inner = addBorder(builder, region, panel);
  const gapFinish = { color: darkenColor(panel.panelColor, 0.2) };
  splitRange(inner.y, countParts(inner.y, LOUVRE_PITCH, MAX_STRIP_COUNT)).forEach((y) => {
    const slatTop = interpolateRange(y, 0.72);
    builder.addBox({ x: inner.x, y: [y[0], slatTop], z: RAISED_DEPTH }, { color: panel.panelColor });
    builder.addBox({ x: inner.x, y: [slatTop, y[1]], z: RECESS_DEPTH }, gapFinish);
  });
}

function addHalfGlazedPanel(builder: JoineryBuilder, region: Region, panel: Panel): void {
  const inner = addBorder(builder, region, panel);
  const railWidth = limitBorder(inner, panel.stileWidth);
  const lower = takeStart(inner.y, getLength(inner.y) * HALF_GLAZED_SOLID_FRACTION);
  const rail = takeEnd(lower, railWidth);
  addRaisedField(builder, { x: inner.x, y: [lower[0], rail[0]] }, panel.panelColor);
  addFlushPanel(builder, { x: inner.x, y: rail }, panel);
  addGlazing(builder, { x: inner.x, y: [rail[1], inner.y[1]] }, panel);
}

function addGlazedPanel(builder: JoineryBuilder, region: Region, panel: Panel): void {
  addGlazing(builder, addBorder(builder, region, panel), panel);
}

const INFILL_BUILDERS: Record<JoineryInfill, typeof addFlushPanel> = {
  flush: addFlushPanel,
  panelled: addMouldedPanel,
  planked: addPlankedPanel,
  louvred: addLouvredPanel,
  halfGlazed: addHalfGlazedPanel,
  glazed: addGlazedPanel,
  frosted: addGlazedPanel,
};

export function buildPanelMesh(panel: Panel): CuttableMesh {
  const builder = new JoineryBuilder();
  INFILL_BUILDERS[panel.infill](builder, { x: [0, panel.width], y: [0, panel.height] }, panel);
  addHandle(builder, panel);
  return builder.toCuttableMesh();
}
