import { Mesh, MeshBasicMaterial, OrthographicCamera, Scene, Shape, ShapeGeometry, Vector2 } from 'three';
import type { WebGLRenderer } from 'three';
import { MARK_MARGIN_RATIO, MARK_WIDTH_RATIO } from '@/constants/export';
import { LOGO_SHAPES, LOGO_SIZE } from '@/constants/logo';
import type { LogoShape } from '@/constants/logo';
import { COLORS } from '@/constants/theme';

/** Logo units of white around the logo, which keep it legible on a dark background. */
const KEYLINE_WIDTH = 4;
const MARK_SIZE = LOGO_SIZE + 2 * KEYLINE_WIDTH;

/** Draws the app mark over the bottom-right corner of the rendered image, whose width over height is `aspect`. */
export function renderMark(renderer: WebGLRenderer, aspect: number): void {
  const meshes = [createKeylineShape(), ...LOGO_SHAPES].map(createShapeMesh);
  renderer.autoClear = false;
  renderer.render(new Scene().add(...meshes), createMarkCamera(aspect));
  renderer.autoClear = true;
  meshes.forEach(({ geometry, material }) => {
    geometry.dispose();
    material.dispose();
  });
}

function createKeylineShape(): LogoShape {
  const scaleCoordinate = (coordinate: number) => (coordinate * MARK_SIZE) / LOGO_SIZE - KEYLINE_WIDTH;
  return {
    points: LOGO_SHAPES[0].points.map(([x, y]) => [scaleCoordinate(x), scaleCoordinate(y)]),
    fill: COLORS.card,
  };
}

function createShapeMesh({ points, fill }: LogoShape, paintOrder: number) {
  const geometry = new ShapeGeometry(new Shape(points.map(([x, y]) => new Vector2(x, -y))));
  const mesh = new Mesh(geometry, new MeshBasicMaterial({ color: fill, depthTest: false }));
  mesh.renderOrder = paintOrder;
  return mesh;
}

/** Frames the whole image in logo units. */
function createMarkCamera(aspect: number): OrthographicCamera {
  const imageWidth = MARK_SIZE / MARK_WIDTH_RATIO;
  const right = LOGO_SIZE + KEYLINE_WIDTH + imageWidth * MARK_MARGIN_RATIO;
  const bottom = -right;
  return new OrthographicCamera(right - imageWidth, right, bottom + imageWidth / aspect, bottom, -1, 1);
}
