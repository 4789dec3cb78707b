import { CanvasTexture, Mesh, MeshBasicMaterial, PlaneGeometry, Vector3 } from 'three';
import type { Box3 } from 'three';
import type { MeshData } from '@/rendering/scene/meshData';

const TEXTURE_SIZE = 128;
const SHADOW_COLOR = '#2A1C10';
/** Side of the shadow's quad, as a multiple of the model's largest extent. */
const QUAD_SCALE = 1.5;
/** Each layer blurs the footprint of the parts that reach below `maxHeight` metres. */
const LAYERS = [
  { maxHeight: Infinity, blurPixels: 5.5, opacity: 0.15 },
  { maxHeight: 0.25, blurPixels: 2.5, opacity: 0.2 },
  { maxHeight: 0.03, blurPixels: 0.8, opacity: 0.2 },
];

function traceFootprint({ positions, indices }: MeshData, maxHeight: number, pixelsPerMetre: number): Path2D {
  const footprint = new Path2D();
  for (let index = 0; index < indices.length; index += 3) {
    const [a, b, c] = [0, 1, 2].map((corner) =>
      new Vector3().fromArray(positions, indices[index + corner] * 3),
    );
    if (Math.min(a.y, b.y, c.y) > maxHeight) continue;
    // Under the nonzero rule, triangles of opposite windings would cancel.
    const isClockwise = (b.x - a.x) * (c.z - a.z) > (b.z - a.z) * (c.x - a.x);
    const [start, ...others] = isClockwise ? [a, b, c] : [a, c, b];
    footprint.moveTo(start.x * pixelsPerMetre, start.z * pixelsPerMetre);
    others.forEach((point) => footprint.lineTo(point.x * pixelsPerMetre, point.z * pixelsPerMetre));
  }
  return footprint;
}

/** Returns a quad on the floor that carries the blurred footprint of `meshData`. */
export function createContactShadow(
  meshData: MeshData,
  bounds: Box3,
): Mesh<PlaneGeometry, MeshBasicMaterial> {
  const side = Math.max(...bounds.getSize(new Vector3()).toArray()) * QUAD_SCALE;
  const canvas = Object.assign(document.createElement('canvas'), {
    width: TEXTURE_SIZE,
    height: TEXTURE_SIZE,
  });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser provides no 2D canvas context');
  context.translate(TEXTURE_SIZE / 2, TEXTURE_SIZE / 2);
  context.fillStyle = 'white';
  for (const { maxHeight, blurPixels, opacity } of LAYERS) {
    context.filter = `blur(${blurPixels}px)`;
    context.globalAlpha = opacity;
    context.fill(traceFootprint(meshData, maxHeight, TEXTURE_SIZE / side));
  }
  const map = new CanvasTexture(canvas);
  const material = new MeshBasicMaterial({ map, color: SHADOW_COLOR, transparent: true, depthWrite: false });
  return new Mesh(new PlaneGeometry(side, side).rotateX(-Math.PI / 2), material);
}
