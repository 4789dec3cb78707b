import {
  Box3,
  BufferAttribute,
  BufferGeometry,
  Group,
  MathUtils,
  Mesh,
  MeshBasicMaterial,
  MeshLambertMaterial,
  PerspectiveCamera,
  Scene,
  Sphere,
  Vector3,
  WebGLRenderer,
} from 'three';
import type { Material } from 'three';
import { createLights } from '@/rendering/scene/lighting';
import type { MeshData, ModelMesh } from '@/rendering/scene/meshData';
import { configureRenderer } from '@/rendering/scene/rendererSettings';
import { createContactShadow } from './contactShadow';

export const THUMBNAIL_SIZE = { width: 300, height: 240 };

const SUPERSAMPLING = 3;
const ASPECT = THUMBNAIL_SIZE.width / THUMBNAIL_SIZE.height;
const FIELD_OF_VIEW_DEG = 30;
const VIEW_DIRECTION = new Vector3().setFromSphericalCoords(
  1,
  MathUtils.degToRad(64),
  MathUtils.degToRad(32),
);
const DISTANCE_IN_RADII = 5;
/** Fraction of the image that the model spans on its tighter axis. */
const FRAME_FILL = 0.82;
const MATERIALS = {
  solid: new MeshLambertMaterial({ vertexColors: true }),
  unlit: new MeshBasicMaterial({ vertexColors: true }),
  glass: new MeshBasicMaterial({ vertexColors: true, transparent: true, opacity: 0.35, depthWrite: false }),
};

const renderer = new WebGLRenderer({ alpha: true, preserveDrawingBuffer: true });
renderer.setSize(THUMBNAIL_SIZE.width * SUPERSAMPLING, THUMBNAIL_SIZE.height * SUPERSAMPLING);
configureRenderer(renderer);

function createMesh(meshData: MeshData, material: Material): Mesh {
  const geometry = new BufferGeometry()
    .setAttribute('position', new BufferAttribute(meshData.positions, 3))
    .setAttribute('normal', new BufferAttribute(meshData.normals, 3))
    .setAttribute('color', new BufferAttribute(meshData.colors, 3))
    .setIndex(new BufferAttribute(meshData.indices, 1));
  return new Mesh(geometry, material);
}

/** Returns the studio camera, with its view cropped to the projected vertices of `model` and its shadow. */
function frameModel(model: ModelMesh, bounds: Box3): PerspectiveCamera {
  const { center, radius } = bounds.getBoundingSphere(new Sphere());
  const distance = radius * DISTANCE_IN_RADII;
  const camera = new PerspectiveCamera(FIELD_OF_VIEW_DEG, ASPECT, distance / 4, distance * 2);
  camera.position.copy(center).addScaledVector(VIEW_DIRECTION, distance);
  camera.lookAt(center);
  camera.updateMatrixWorld();

  const projected = new Box3();
  for (const { positions } of [model.solid, model.unlit, model.glass]) {
    for (let index = 0; index < positions.length; index += 3) {
      const vertex = new Vector3().fromArray(positions, index);
      if (model.shadowOpacity > 0) projected.expandByPoint(vertex.clone().setY(0).project(camera));
      projected.expandByPoint(vertex.project(camera));
    }
  }
  const size = projected.getSize(new Vector3());
  const middle = projected.getCenter(new Vector3());
  const span = Math.max(size.x, size.y) / FRAME_FILL;
  const left = 1 + middle.x - span / 2;
  const top = 1 - middle.y - span / 2;
  camera.setViewOffset(2 * ASPECT, 2, left * ASPECT, top, span * ASPECT, span);
  return camera;
}

/** Renders `model` on a transparent background, with the camera and light that all thumbnails share. */
export function renderModel(model: ModelMesh): HTMLCanvasElement {
  const meshes = (['solid', 'unlit', 'glass'] as const).map((key) => createMesh(model[key], MATERIALS[key]));
  const bounds = new Box3().setFromObject(new Group().add(...meshes));
  if (model.shadowOpacity > 0) {
    const shadow = createContactShadow(model.solid, bounds);
    shadow.renderOrder = -1;
    meshes.push(shadow);
  }
  renderer.render(new Scene().add(createLights('dollhouse'), ...meshes), frameModel(model, bounds));
  meshes.forEach((mesh) => mesh.geometry.dispose());
  return renderer.domElement;
}
