import { OrthographicCamera, Scene } from 'three';
import { floorMaterials, wallMaterials } from '@/content/materials';
import type { SurfaceMaterial } from '@/content/materials';
import { ALWAYS_VISIBLE, SurfaceBuilder } from '@/rendering/scene/building/surfaceBuilder';
import { DataTable } from '@/rendering/scene/meshes/dataTable';
import { disposeSceneMesh } from '@/rendering/scene/meshes/sceneMesh';
import { createSceneUniforms } from '@/rendering/scene/meshes/sceneUniforms';
import { createStyleTable, createSurfaceMesh } from '@/rendering/scene/meshes/surfaceMesh';
import { clamp } from '@/utils/numbers';
import { renderHome } from '../homeStudio';
import type { ThumbnailSet } from '../types';

const MATERIALS = [...floorMaterials, ...wallMaterials];
const SIZE = { width: 192, height: 192 };
const UNITS_PER_SWATCH = 6;
/** Metres. */
const SPAN_RANGE = { min: 0.6, max: 1.2 };
const PANEL_SIZE = 3;
/** Puts the joints of large tiles inside the image, not on its edges. */
const SAMPLE_CENTER = 1.2;

/** Flat white light, so that a swatch shows the material's own colour. */
const uniforms = createSceneUniforms();
uniforms.skyLight.value.setScalar(1);
uniforms.groundLight.value.setScalar(1);
uniforms.sunLight.value.setScalar(0);

function createCamera({ pattern }: SurfaceMaterial): OrthographicCamera {
  const span = pattern.layout === 'plain' ? SPAN_RANGE.min : pattern.unitWidth * UNITS_PER_SWATCH;
  const halfSpan = clamp(span, SPAN_RANGE.min, SPAN_RANGE.max) / 2;
  const camera = new OrthographicCamera(-halfSpan, halfSpan, halfSpan, -halfSpan, 0, 2);
  camera.position.set(SAMPLE_CENTER, SAMPLE_CENTER, 1);
  return camera;
}

function renderSwatch(id: string): HTMLCanvasElement {
  const [material] = MATERIALS.filter((candidate) => candidate.id === id);
  const builder = new SurfaceBuilder();
  const tags = { styleIndex: builder.addStyle({ finish: material }), cutIndex: 0, base: ALWAYS_VISIBLE };
  const heights = [0, PANEL_SIZE];
  builder.addUpright({ start: { x: 0, y: 0 }, end: { x: PANEL_SIZE, y: 0 } }, heights, heights, tags);

  const geometry = builder.toGeometry();
  const tables = { styles: createStyleTable(geometry.styles), cuts: new DataTable(1) };
  tables.cuts.writeTexel(tags.cutIndex, PANEL_SIZE);
  const mesh = createSurfaceMesh(geometry, tables, uniforms);
  return renderHome(
    { scene: new Scene().add(mesh), dispose: () => disposeSceneMesh(mesh) },
    createCamera(material),
    SIZE,
  );
}

export const thumbnailSet: ThumbnailSet = {
  exportName: 'MATERIAL_THUMBNAILS',
  ids: MATERIALS.map((material) => material.id),
  ...SIZE,
  renderThumbnail: renderSwatch,
};
