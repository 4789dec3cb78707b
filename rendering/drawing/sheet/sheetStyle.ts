import type { LabelStyle } from '../drawingTypes';
import { PLAN_COLORS } from '../planStyle';

/** Sizes are in sheet points, of which a typical sheet is about 1,000 long: two pixels each. */
export const SHEET_TEXT_STYLES = {
  outsideDimension: { fontSize: 10, fontWeight: 'regular', color: PLAN_COLORS.roomName },
  insideDimension: { fontSize: 9, fontWeight: 'regular', color: PLAN_COLORS.roomName },
  overallDimension: { fontSize: 10.5, fontWeight: 'medium', color: PLAN_COLORS.roomName },
  openingWidth: { fontSize: 8.5, fontWeight: 'medium', color: PLAN_COLORS.openingText },
  openingDistance: { fontSize: 8, fontWeight: 'regular', color: PLAN_COLORS.roomArea },
  roomName: { fontSize: 12.5, fontWeight: 'medium', color: PLAN_COLORS.roomName },
  roomArea: { fontSize: 11, fontWeight: 'regular', color: PLAN_COLORS.roomArea },
  openingMarker: { fontSize: 7.5, fontWeight: 'medium', color: PLAN_COLORS.openingText },
  noteMarker: { fontSize: 7.5, fontWeight: 'medium', color: PLAN_COLORS.dimensionText },
  tableHeading: { fontSize: 8.5, fontWeight: 'medium', color: PLAN_COLORS.roomArea },
  tableCell: { fontSize: 9.5, fontWeight: 'regular', color: PLAN_COLORS.roomName },
  title: { fontSize: 18, fontWeight: 'medium', color: PLAN_COLORS.roomName },
  subtitle: { fontSize: 11, fontWeight: 'regular', color: PLAN_COLORS.roomArea },
  scaleBar: { fontSize: 9, fontWeight: 'regular', color: PLAN_COLORS.roomArea },
} satisfies Record<string, LabelStyle>;
