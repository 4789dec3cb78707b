import {
  BufferAttribute,
  BufferGeometry,
  CustomBlending,
  DstColorFactor,
  InterleavedBuffer,
  InterleavedBufferAttribute,
  OneFactor,
  ShaderMaterial,
  SrcAlphaFactor,
  Uniform,
  ZeroFactor,
} from 'three';
import { clipRing } from '@/domain/geometry/clipRing';
import { fromBoxPoint, toBoxPoint } from '@/domain/geometry/orientedBox';
import type { Point } from '@/domain/geometry/vector';
import { CUT_INDICES } from '../building/cutaway';
import { ALWAYS_VISIBLE } from '../building/surfaceBuilder';
import { triangulatePolygon } from '../building/triangulate';
import type { Decal, DecalPlane } from '../decals/decal';
import { DECAL_FRAGMENT_SHADER, DECAL_VERTEX_SHADER } from '../shaders/decalShader';
import type { DataTable } from './dataTable';
import { createSceneMesh } from './sceneMesh';
import type { SceneMesh } from './sceneMesh';

const VERTEX_LAYOUT = { stride: 13, cut: 3, boxPoint: 5, boxShape: 7, exposure: 10 };

/** Returns the outline of the decal's visible part, in the coordinates of its box. */
function getDecalOutline({ box, blur, outline }: Decal): Point[] {
  const maxX = box.halfWidth + blur;
  const maxY = box.halfDepth + blur;
  if (outline) {
    const localOutline = outline.map((point) => toBoxPoint(box, point));
    return clipRing(localOutline, { minX: -maxX, minY: -maxY, maxX, maxY });
  }
  return [
    { x: -maxX, y: -maxY },
    { x: maxX, y: -maxY },
    { x: maxX, y: maxY },
    { x: -maxX, y: maxY },
  ];
}

/** Adds the position, the cut index and the base. */
function addPlanePoint(vertices: number[], plane: DecalPlane, { x, y }: Point): void {
  if (plane.kind === 'horizontal') {
    vertices.push(x, plane.height, y, CUT_INDICES.uncut, ALWAYS_VISIBLE);
  } else {
    const { origin, direction, cutIndex, base } = plane;
    vertices.push(origin.x + direction.x * x, y, origin.y + direction.y * x, cutIndex, base);
  }
}

function addDecal(vertices: number[], indices: number[], decal: Decal): void {
  const { plane, box, blur, exposure, strength } = decal;
  // A wall's y axis points up where the plan's points down, so its front winds as a ceiling does.
  const facing = plane.kind === 'horizontal' ? plane.facing : 'down';
  const triangulation = triangulatePolygon({ outline: getDecalOutline(decal), holes: [] }, facing);
  const firstVertex = vertices.length / VERTEX_LAYOUT.stride;
  triangulation.indices.forEach((index) => indices.push(firstVertex + index));
  triangulation.points.forEach((point) => {
    addPlanePoint(vertices, plane, fromBoxPoint(box, point));
    vertices.push(point.x, point.y, box.halfWidth, box.halfDepth, blur);
    vertices.push(exposure[0] * strength, exposure[1] * strength, exposure[2] * strength);
  });
}

/** The polygon offset is in depth buffer steps, so it clears the surface at any depth precision. */
function createDecalMaterial(cutTable: DataTable): ShaderMaterial {
  return new ShaderMaterial({
    vertexShader: DECAL_VERTEX_SHADER,
    fragmentShader: DECAL_FRAGMENT_SHADER,
    uniforms: { cutTable: new Uniform(cutTable.texture) },
    transparent: true,
    depthWrite: false,
    polygonOffset: true,
    polygonOffsetFactor: -1,
    polygonOffsetUnits: -2,
    blending: CustomBlending,
    blendSrc: DstColorFactor,
    blendDst: SrcAlphaFactor,
    blendSrcAlpha: ZeroFactor,
    blendDstAlpha: OneFactor,
  });
}

/** `layerEnds[n]` is the draw range that shows the layers up to index `n`. */
export function createDecalMesh(
  layers: Decal[][],
  cutTable: DataTable,
): { mesh: SceneMesh; layerEnds: number[] } {
  const vertices: number[] = [];
  const indices: number[] = [];
  const layerEnds = layers.map((decals) => {
    decals.forEach((decal) => addDecal(vertices, indices, decal));
    return indices.length;
  });
  const buffer = new InterleavedBuffer(new Float32Array(vertices), VERTEX_LAYOUT.stride);
  const geometry = new BufferGeometry()
    .setAttribute('position', new InterleavedBufferAttribute(buffer, 3, 0))
    .setAttribute('cut', new InterleavedBufferAttribute(buffer, 2, VERTEX_LAYOUT.cut))
    .setAttribute('boxPoint', new InterleavedBufferAttribute(buffer, 2, VERTEX_LAYOUT.boxPoint))
    .setAttribute('boxShape', new InterleavedBufferAttribute(buffer, 3, VERTEX_LAYOUT.boxShape))
    .setAttribute('exposure', new InterleavedBufferAttribute(buffer, 3, VERTEX_LAYOUT.exposure))
    .setIndex(new BufferAttribute(new Uint32Array(indices), 1));
  return { mesh: createSceneMesh('decals', geometry, createDecalMaterial(cutTable)), layerEnds };
}
