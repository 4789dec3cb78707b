import { sumValues } from '@/utils/numbers';
import type { Annotations } from '../labels/annotations';
import { measureTextWidth } from '../labels/textMetrics';
import { traceScreenLine } from '../pathData';
import type { ScreenPoint } from '../viewTransform';
import { addMarker } from './markers';
import { addSheetLabel } from './sheetLabel';
import { SHEET_TEXT_STYLES } from './sheetStyle';
import type { Table, TableRow } from './sheetTypes';

/** A row or a heading, with the cell widths of its table. */
type TableLine = TableRow & { cellWidths: number[]; isHeading: boolean };

/** A table that fills one column continues in the next. */
export type TableLayout = { columns: TableLine[][]; columnWidth: number; height: number };

const LINE_HEIGHT = 15;
const MARKER_CELL_WIDTH = 20;
const MIN_FIGURE_WIDTH = 24;
const CELL_GAP = 10;
const COLUMN_GAP = 24;
const MIN_CONTINUED_ROW_COUNT = 3;

export function getMinTableWidth(tables: Table[]): number {
  return Math.max(0, ...tables.map((table) => MARKER_CELL_WIDTH + sumValues(measureCellWidths(table))));
}

export function layoutTables(tables: Table[], width: number): TableLayout {
  const columnCount = Math.max(Math.floor((width + COLUMN_GAP) / (getMinTableWidth(tables) + COLUMN_GAP)), 1);
  const columnWidth = (width + COLUMN_GAP) / columnCount - COLUMN_GAP;
  const rowCount = sumValues(tables.map(({ rows }) => rows.length));
  let lineCount = Math.ceil(rowCount / columnCount) + 1;
  while (splitIntoColumns(tables, lineCount).length > columnCount) lineCount++;
  const columns = splitIntoColumns(tables, lineCount);
  return { columns, columnWidth, height: Math.max(...columns.map(({ length }) => length)) * LINE_HEIGHT };
}

export function addTables(
  annotations: Annotations,
  { columns, columnWidth }: TableLayout,
  topLeft: ScreenPoint,
): void {
  columns.forEach((lines, columnIndex) => {
    const x = topLeft.x + columnIndex * (columnWidth + COLUMN_GAP);
    lines.forEach((line, lineIndex) =>
      addLine(annotations, line, { x, y: topLeft.y + lineIndex * LINE_HEIGHT }, columnWidth),
    );
  });
}

function measureCellWidths({ headings, rows }: Table): number[] {
  return headings.map((heading, index) => {
    const headingWidth = measureTextWidth(heading, SHEET_TEXT_STYLES.tableHeading);
    const width = rows.reduce(
      (max, { cells }) => Math.max(max, measureTextWidth(cells[index], SHEET_TEXT_STYLES.tableCell)),
      headingWidth,
    );
    return index === 0 ? width : Math.max(width, MIN_FIGURE_WIDTH) + CELL_GAP;
  });
}

/** A table that continues in the next column repeats its heading there. */
function splitIntoColumns(tables: Table[], maxLineCount: number): TableLine[][] {
  const columns: TableLine[][] = [[]];
  tables.forEach((table) => {
    const cellWidths = measureCellWidths(table);
    table.rows.forEach((row, rowIndex) => {
      if (needsNewColumn(maxLineCount - columns[columns.length - 1].length, table, rowIndex))
        columns.push([]);
      const column = columns[columns.length - 1];
      if (rowIndex === 0 || column.length === 0)
        column.push({ cells: table.headings, cellWidths, isHeading: true });
      column.push({ ...row, cellWidths, isHeading: false });
    });
  });
  return columns;
}

/** A column never ends in a heading, and runs over rather than leave a table's last rows on their own. */
function needsNewColumn(freeLineCount: number, { rows }: Table, rowIndex: number): boolean {
  if (rowIndex === 0) return freeLineCount < 2;
  return freeLineCount < 1 && rows.length - rowIndex >= MIN_CONTINUED_ROW_COUNT;
}

function addLine(annotations: Annotations, line: TableLine, topLeft: ScreenPoint, width: number): void {
  const { marker, cells, cellWidths, isHeading } = line;
  const style = isHeading ? SHEET_TEXT_STYLES.tableHeading : SHEET_TEXT_STYLES.tableCell;
  const left = topLeft.x;
  const y = topLeft.y + LINE_HEIGHT / 2;
  if (marker) addMarker(annotations, marker, { x: left + MARKER_CELL_WIDTH / 2 - 2, y });
  addSheetLabel(annotations, cells[0], { x: isHeading ? left : left + MARKER_CELL_WIDTH, y }, style, 'start');
  let right = left + width;
  for (let index = cells.length - 1; index > 0; index--) {
    addSheetLabel(annotations, cells[index], { x: right, y }, style, 'end');
    right -= cellWidths[index];
  }
  const bottom = topLeft.y + LINE_HEIGHT;
  const rule = traceScreenLine({ x: left, y: bottom }, { x: left + width, y: bottom });
  annotations.marks.add(isHeading ? 'dimensionLine' : 'tableRule', rule);
}
