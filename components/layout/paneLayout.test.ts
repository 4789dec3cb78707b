import type { Fold } from '@/services/windowLayout/types';
import { getPaneLayout } from './paneLayout';

const VERTICAL_HINGE: Fold = {
  x: 540,
  y: 0,
  width: 26,
  height: 720,
  orientation: 'vertical',
  isSeparating: true,
};
const HORIZONTAL_HINGE: Fold = {
  x: 0,
  y: 540,
  width: 720,
  height: 26,
  orientation: 'horizontal',
  isSeparating: true,
};

it.each([
  [390, 844, 'compact'],
  [844, 390, 'wide'],
  [1024, 1366, 'wide'],
])('lays out a %i x %i window as %s', (width, height, kind) => {
  expect(getPaneLayout({ width, height }, null).kind).toBe(kind);
});

it('puts the panes on either side of a vertical hinge', () => {
  expect(getPaneLayout({ width: 1106, height: 720 }, VERTICAL_HINGE)).toMatchObject({
    primary: { left: 0, top: 0, width: 540, height: 720 },
    secondary: { left: 566, top: 0, width: 540, height: 720 },
  });
});

it('stacks the panes around a horizontal hinge', () => {
  expect(getPaneLayout({ width: 720, height: 1106 }, HORIZONTAL_HINGE)).toMatchObject({
    primary: { left: 0, top: 0, width: 720, height: 540 },
    secondary: { left: 0, top: 566, width: 720, height: 540 },
  });
});

it('ignores a flat fold that does not separate the window', () => {
  expect(getPaneLayout({ width: 1106, height: 720 }, { ...VERTICAL_HINGE, isSeparating: false }).kind).toBe(
    'wide',
  );
});
