import { COLORS } from './theme';

export const APP_NAME = 'Tapewalk';

/** Side of the square that the logo is drawn in, with y pointing down. */
export const LOGO_SIZE = 100;

type LogoPoint = [x: number, y: number];
/** A simple polygon, so that SVG and the 3D export draw the same artwork. */
export type LogoShape = { points: LogoPoint[]; fill: string };

const ARC_SEGMENT_COUNT = 24;
const SWING_COLOR = '#5B9BFF';

/** A clockwise quarter circle that starts `quadrantIndex` quarter turns from the x axis. */
function createArc([centerX, centerY]: LogoPoint, radius: number, quadrantIndex: number): LogoPoint[] {
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = ((quadrantIndex + index / ARC_SEGMENT_COUNT) * Math.PI) / 2;
    return [centerX + radius * Math.cos(angle), centerY + radius * Math.sin(angle)];
  });
}

function createRoundedBox([left, top]: LogoPoint, [right, bottom]: LogoPoint, radius: number): LogoPoint[] {
  return [
    ...createArc([right - radius, bottom - radius], radius, 0),
    ...createArc([left + radius, bottom - radius], radius, 1),
    ...createArc([left + radius, top + radius], radius, 2),
    ...createArc([right - radius, top + radius], radius, 3),
  ];
}

const TICKS = [
  { offset: 42, end: 30 },
  { offset: 54, end: 26.5 },
  { offset: 66, end: 30 },
];

/** A tape measure that turns the corner of a room, and the swing of that room's door. */
export const LOGO_GLYPH_SHAPES: LogoShape[] = [
  { points: [[46, 46], ...createArc([46, 46], 34, 0)], fill: SWING_COLOR },
  { points: createRoundedBox([20, 20], [80, 38], 4), fill: COLORS.card },
  { points: createRoundedBox([20, 20], [38, 80], 4), fill: COLORS.card },
  ...TICKS.flatMap(({ offset, end }) => [
    { points: createRoundedBox([offset, 17], [offset + 3.5, end], 1.5), fill: COLORS.primary },
    { points: createRoundedBox([17, offset], [end, offset + 3.5], 1.5), fill: COLORS.primary },
  ]),
];

/** In paint order. */
export const LOGO_SHAPES: LogoShape[] = [
  { points: createRoundedBox([0, 0], [LOGO_SIZE, LOGO_SIZE], 24), fill: COLORS.primary },
  ...LOGO_GLYPH_SHAPES,
];

export function toLogoPath({ points, fill }: LogoShape): { d: string; fill: string } {
  return { d: `M${points.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}Z`, fill };
}

export const LOGO_PATHS = LOGO_SHAPES.map(toLogoPath);
