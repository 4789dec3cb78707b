import fc from 'fast-check';
import { Box3, PerspectiveCamera, Vector3 } from 'three';
import { applyCameraPose } from './applyCameraPose';
import { getOrbitPose } from './cameraPose';
import { frameOrbit, getDefaultAngles } from './framing';
import type { OrbitAngles } from './orbit';
import { NO_INSETS } from './viewport';
import type { Viewport } from './viewport';

const PHONE: Viewport = { width: 390, height: 720, insets: { top: 60, right: 0, bottom: 100, left: 0 } };

function buildBoxCorners(width: number, depth: number): Vector3[] {
  return [0, width].flatMap((x) => [0, 2.5].flatMap((y) => [0, depth].map((z) => new Vector3(x, y, z))));
}

/** Returns the bounds of the framed `points`: x and y in points from the top left, z in clip space. */
function projectFramedPoints(points: Vector3[], angles: OrbitAngles, viewport: Viewport): Box3 {
  const camera = new PerspectiveCamera();
  const pose = getOrbitPose(frameOrbit(points, angles, viewport), viewport);
  applyCameraPose(camera, pose, viewport.width / viewport.height, new Box3().setFromPoints(points));
  return new Box3().setFromPoints(
    points.map((point) => {
      const { x, y, z } = point.clone().project(camera);
      return new Vector3(((x + 1) * viewport.width) / 2, ((1 - y) * viewport.height) / 2, z);
    }),
  );
}

describe('frameOrbit', () => {
  it('fills the width of a portrait phone', () => {
    const { min, max } = projectFramedPoints(buildBoxCorners(7, 9.6), getDefaultAngles(PHONE), PHONE);

    expect(max.x - min.x).toBeGreaterThan(365);
  });

  it('fills the height of a landscape phone', () => {
    const viewport = { width: 844, height: 340, insets: NO_INSETS };

    const { min, max } = projectFramedPoints(buildBoxCorners(7, 9.6), getDefaultAngles(viewport), viewport);

    expect(max.y - min.y).toBeGreaterThan(320);
  });

  it('centres the home between the insets', () => {
    const { min, max } = projectFramedPoints(buildBoxCorners(7, 9.6), getDefaultAngles(PHONE), PHONE);

    expect(Math.abs((min.y + max.y) / 2 - 340)).toBeLessThan(15);
  });

  it('keeps every point uncovered and unclipped for any home, angle and viewport', () => {
    const inset = fc.integer({ min: 0, max: 120 });
    const length = fc.integer({ min: 1, max: 200 });
    const viewports = fc.record({
      width: fc.integer({ min: 320, max: 1400 }),
      height: fc.integer({ min: 320, max: 1400 }),
      insets: fc.record({ top: inset, right: inset, bottom: inset, left: inset }),
    });
    const angles = fc.record({
      azimuthDeg: fc.integer({ min: 0, max: 359 }),
      elevationDeg: fc.integer({ min: 12, max: 89 }),
    });

    fc.assert(
      fc.property(length, length, angles, viewports, (width, depth, orbitAngles, viewport) => {
        const { insets } = viewport;
        const uncovered = new Box3(
          new Vector3(insets.left, insets.top, -1),
          new Vector3(viewport.width - insets.right, viewport.height - insets.bottom, 1),
        );
        return uncovered.containsBox(
          projectFramedPoints(buildBoxCorners(width, depth), orbitAngles, viewport),
        );
      }),
      { seed: 5 },
    );
  });
});
