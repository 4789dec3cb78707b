import {
  addCushion,
  addPillow,
  addPrism,
  addRoundedBox,
  getCenter,
  getLength,
  insetRange,
  lightenColor,
  sliceRange,
} from '../../parts';
import type { Box, MeshBuilder, Point2, Point3 } from '../../parts';
import { COLORS } from '../colors';
import { splitPillows } from '../layout';

/** `y` spans the mattress and the covers; the pillows rise above it at the back. */
type Bedding = Box & { color: string; hasCushions?: boolean };

export function addBedding(mesh: MeshBuilder, { x, y, z, color, hasCushions = true }: Bedding): void {
  const sheetHeight = y[1] - 0.05;
  const pillowDepth = Math.min(0.42, getLength(z) * 0.21);
  const duvet = insetRange(z, pillowDepth * 1.45, 0);
  const hem = y[0] + 0.025;
  const darkening = 0.3;
  addRoundedBox(mesh, {
    x: insetRange(x, 0.04),
    y: [y[0], sheetHeight],
    z: insetRange(z, 0, 0.04),
    radius: 0.04,
    color: COLORS.white,
  });
  addCushion(mesh, {
    x: insetRange(x, 0.014),
    y: [hem, y[1] - 0.014],
    z: duvet,
    radius: 0.07,
    color: COLORS.linen,
    darkening,
  });
  addCushion(mesh, {
    x,
    y: [hem, y[1]],
    z: sliceRange(duvet, -0.01, 0.17),
    radius: 0.07,
    color: COLORS.white,
    darkening,
  });
  const [left, right] = x;
  const outline: Point2[] = [
    [left, hem - 0.012],
    [right, hem - 0.012],
    [right, y[1] - 0.07],
    [right - 0.02, y[1] - 0.02],
    [right - 0.07, y[1]],
    [left + 0.07, y[1]],
    [left + 0.02, y[1] - 0.02],
    [left, y[1] - 0.07],
  ];
  addPrism(mesh, { axis: 'z', range: sliceRange(duvet, 0.52, 0.86), outline, color, darkening });

  for (const pillow of splitPillows(x)) {
    const center = getCenter(pillow);
    const width = Math.min(0.7, getLength(pillow));
    const position: Point3 = [center, sheetHeight + pillowDepth * 0.26, z[0] + pillowDepth * 0.52];
    addPillow(mesh, { position, width, height: pillowDepth, pitch: -58, color: COLORS.white });
    if (!hasCushions) continue;
    const cushionPosition: Point3 = [center, sheetHeight + pillowDepth * 0.36, z[0] + pillowDepth * 1.1];
    addPillow(mesh, {
      position: cushionPosition,
      width: width * 0.54,
      height: pillowDepth * 0.78,
      pitch: -42,
      color: lightenColor(color, 0.15),
    });
  }
}
