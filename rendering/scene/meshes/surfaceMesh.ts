import {
  BufferAttribute,
  BufferGeometry,
  InterleavedBuffer,
  InterleavedBufferAttribute,
  ShaderMaterial,
  Uniform,
} from 'three';
import { SURFACE_VERTEX_LAYOUT } from '../building/surfaceBuilder';
import type { SurfaceGeometry, SurfaceStyle } from '../building/surfaceBuilder';
import { toLinearColor } from '../parts';
import { PATTERN_LAYOUTS, SURFACE_GRAINS } from '../shaders/patternFunctions';
import { STYLE_TEXELS, SURFACE_FRAGMENT_SHADER, SURFACE_VERTEX_SHADER } from '../shaders/surfaceShader';
import { DataTable } from './dataTable';
import { createSceneMesh } from './sceneMesh';
import type { SceneMesh } from './sceneMesh';
import type { SceneUniforms } from './sceneUniforms';

export function writeStyleFlags(
  table: DataTable,
  index: number,
  style: SurfaceStyle,
  isHighlighted: boolean,
): void {
  const texel = index * STYLE_TEXELS.count + STYLE_TEXELS.flags;
  table.writeTexel(texel, style.isIndoorWall ? 1 : 0, isHighlighted ? 1 : 0, style.isCapped ? 1 : 0);
}

function writeStyleFrame(table: DataTable, texel: number, { faceExtent, patternFrame }: SurfaceStyle): void {
  if (faceExtent) {
    const { start, end, isStartOccluded, isEndOccluded } = faceExtent;
    table.writeTexel(texel, start, end, Number(isStartOccluded), Number(isEndOccluded));
  } else if (patternFrame) {
    const { origin, axis } = patternFrame;
    table.writeTexel(texel, origin.x, origin.y, axis.x, axis.y);
  }
}

export function createStyleTable(styles: SurfaceStyle[]): DataTable {
  const table = new DataTable(styles.length * STYLE_TEXELS.count);
  styles.forEach((style, index) => {
    const first = index * STYLE_TEXELS.count;
    const { color, jointColor, toneVariation, pattern, grain } = style.finish;
    const base = toLinearColor(color);
    const joint = toLinearColor(jointColor);
    table.writeTexel(first + STYLE_TEXELS.base, base[0], base[1], base[2], toneVariation);
    table.writeTexel(first + STYLE_TEXELS.joint, joint[0], joint[1], joint[2], pattern.jointWidth);
    table.writeTexel(
      first + STYLE_TEXELS.pattern,
      PATTERN_LAYOUTS.indexOf(pattern.layout),
      SURFACE_GRAINS.indexOf(grain),
      pattern.unitLength,
      pattern.unitWidth,
    );
    writeStyleFrame(table, first + STYLE_TEXELS.frame, style);
    writeStyleFlags(table, index, style, false);
  });
  return table;
}

export function createSurfaceMesh(
  { vertices, indices }: SurfaceGeometry,
  tables: { styles: DataTable; cuts: DataTable },
  uniforms: SceneUniforms,
): SceneMesh {
  const { stride, normal, styleIndex, cutIndex, base } = SURFACE_VERTEX_LAYOUT;
  const buffer = new InterleavedBuffer(vertices, stride);
  const geometry = new BufferGeometry()
    .setAttribute('position', new InterleavedBufferAttribute(buffer, 3, 0))
    .setAttribute('normal', new InterleavedBufferAttribute(buffer, 3, normal))
    .setAttribute('styleIndex', new InterleavedBufferAttribute(buffer, 1, styleIndex))
    .setAttribute('cutIndex', new InterleavedBufferAttribute(buffer, 1, cutIndex))
    .setAttribute('base', new InterleavedBufferAttribute(buffer, 1, base))
    .setIndex(new BufferAttribute(indices, 1));
  const material = new ShaderMaterial({
    vertexShader: SURFACE_VERTEX_SHADER,
    fragmentShader: SURFACE_FRAGMENT_SHADER,
    uniforms: {
      ...uniforms,
      styleTable: new Uniform(tables.styles.texture),
      cutTable: new Uniform(tables.cuts.texture),
    },
  });
  return createSceneMesh('surfaces', geometry, material);
}
