import { PerspectiveCamera, WebGLRenderer } from 'three';
import type { Camera } from 'three';
import type { Plan } from '@/domain/plan/types';
import { applyCameraPose } from '@/rendering/scene/camera/applyCameraPose';
import { getOrbitPose } from '@/rendering/scene/camera/cameraPose';
import { frameOrbit, getDefaultAngles, getFramingPoints } from '@/rendering/scene/camera/framing';
import type { OrbitAngles } from '@/rendering/scene/camera/orbit';
import { createHomeScene } from '@/rendering/scene/homeScene';
import type { HomeScene } from '@/rendering/scene/homeScene';
import { configureRenderer } from '@/rendering/scene/rendererSettings';

type ImageSize = { width: number; height: number };

type DollhouseImageOptions = ImageSize & {
  /** The floor to show alone, from 0; by default the lowest. */
  floorIndex?: number;
  showsAllFloors?: boolean;
  angles?: OrbitAngles;
};

const SUPERSAMPLING = 3;
/** Fraction of the image's height left free on each side, for the ground shadow. */
const MARGIN_RATIO = 0.03;

const renderer = new WebGLRenderer({ preserveDrawingBuffer: true });
configureRenderer(renderer);

/** Renders `home` larger than `size`, for supersampling, and disposes it. The next call reuses the canvas. */
export function renderHome(
  home: Pick<HomeScene, 'scene' | 'dispose'>,
  camera: Camera,
  size: ImageSize,
): HTMLCanvasElement {
  renderer.setSize(size.width * SUPERSAMPLING, size.height * SUPERSAMPLING);
  renderer.render(home.scene, camera);
  home.dispose();
  return renderer.domElement;
}

/** Renders `plan` as the 3D view opens on it. */
export function renderDollhouse(
  { floors }: Pick<Plan, 'floors'>,
  picture: DollhouseImageOptions,
): HTMLCanvasElement {
  const { width, height, floorIndex = 0, showsAllFloors = false } = picture;
  const floor = floors[floorIndex];
  const home = createHomeScene();
  home.update({ floors, activeFloorId: floor.id, mode: 'dollhouse', showsAllFloors, areWallsHidden: false });

  const margin = height * MARGIN_RATIO;
  const viewport = { width, height, insets: { top: margin, right: margin, bottom: margin, left: margin } };
  const points = getFramingPoints(showsAllFloors ? floors : [floor]);
  const orbit = frameOrbit(points, picture.angles ?? getDefaultAngles(viewport), viewport);
  const camera = new PerspectiveCamera();
  applyCameraPose(camera, getOrbitPose(orbit, viewport), width / height, home.getBounds());
  home.prepareFrame(camera);
  return renderHome(home, camera, picture);
}
