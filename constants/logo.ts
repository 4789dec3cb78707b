import { COLORS } from './theme';

export const APP_NAME = 'Tapewalk';

/** Side of the square that `LOGO_PATHS` are drawn in. */
export const LOGO_SIZE = 100;

export const LOGO_BACKGROUND = {
  d: 'M24 0H76A24 24 0 0 1 100 24V76A24 24 0 0 1 76 100H24A24 24 0 0 1 0 76V24A24 24 0 0 1 24 0Z',
  fill: COLORS.primary,
};

/** A tape measure that turns the corner of a room, and the swing of that room's door. */
export const LOGO_GLYPH = [
  { d: 'M46 80V46A34 34 0 0 1 80 80Z', fill: '#5B9BFF' },
  {
    d: 'M25 20H77A3 3 0 0 1 80 23V35A3 3 0 0 1 77 38H38V77A3 3 0 0 1 35 80H23A3 3 0 0 1 20 77V25A5 5 0 0 1 25 20Z',
    fill: COLORS.card,
  },
  {
    d: 'M42 19h3.5v11H42ZM54 19h3.5v7H54ZM66 19h3.5v11H66ZM19 42h11v3.5H19ZM19 54h7v3.5H19ZM19 66h11v3.5H19Z',
    fill: COLORS.primary,
  },
];

export const LOGO_PATHS = [LOGO_BACKGROUND, ...LOGO_GLYPH];
