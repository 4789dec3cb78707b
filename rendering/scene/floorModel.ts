import { Box3, Group, Vector3 } from 'three';
import type { Ray } from 'three';
import { getFootprintBounds } from '@/domain/furniture/footprint';
import { getBounds, mergeBounds } from '@/domain/geometry/bounds';
import { getFloorBounds, measureRooms } from '@/domain/plan';
import type { StackedFloor } from './building/buildSurfaces';
import { computeCutHeights, getModelCutHeight } from './building/cutaway';
import type { CutawayView } from './building/cutaway';
import { intersectSurfaces } from './building/intersectSurfaces';
import type { SurfaceHit } from './building/intersectSurfaces';
import type { Placement } from './building/placements';
import type { SurfaceGeometry } from './building/surfaceBuilder';
import type { WallLayout } from './building/wallLayout';
import { getGroundShadows } from './decals/wallShadows';
import { getFloorMeshData } from './floorMeshData';
import { DataTable } from './meshes/dataTable';
import { createDecalMesh } from './meshes/decalMesh';
import { createModelMeshes, createPlacementTable, writePlacementHeights } from './meshes/modelMeshes';
import { createRoomOutlineMesh } from './meshes/roomOutlineMesh';
import { disposeSceneMesh } from './meshes/sceneMesh';
import type { SceneMesh } from './meshes/sceneMesh';
import type { SceneUniforms } from './meshes/sceneUniforms';
import { createStyleTable, createSurfaceMesh, writeStyleFlags } from './meshes/surfaceMesh';
import { SLAB_THICKNESS } from './sceneStyle';
import { getSurfaceKey } from './surface';

/** The meshes of one floor. A change of view rewrites their tables and never their geometry. */
export class FloorModel {
  readonly group = new Group();
  private readonly layout: WallLayout;
  private readonly surfaces: SurfaceGeometry;
  private readonly placements: Placement[];
  private readonly tables: Record<'styles' | 'cuts' | 'placements', DataTable>;
  private readonly decals: ReturnType<typeof createDecalMesh>;
  private readonly groundShadow: SceneMesh;
  private readonly meshes: SceneMesh[];
  private roomOutline: SceneMesh | null = null;
  private cutHeights: number[] = [];

  constructor(
    readonly source: StackedFloor,
    uniforms: SceneUniforms,
  ) {
    const { layout, surfaces, placements, decalLayers } = getFloorMeshData(source);
    this.layout = layout;
    this.surfaces = surfaces;
    this.placements = placements;
    this.tables = {
      styles: createStyleTable(this.surfaces.styles),
      cuts: new DataTable(this.layout.cutCount),
      placements: createPlacementTable(this.placements),
    };
    const { furniture, walls, ceiling } = decalLayers;
    this.decals = createDecalMesh([furniture, walls, ceiling], this.tables.cuts);
    this.groundShadow = createDecalMesh([getGroundShadows(this.layout)], this.tables.cuts).mesh;
    this.meshes = [
      createSurfaceMesh(this.surfaces, this.tables, uniforms),
      ...createModelMeshes(this.placements, this.tables.placements, uniforms),
      this.decals.mesh,
      this.groundShadow,
    ];
    this.group.add(...this.meshes);
  }

  applyView(view: CutawayView): void {
    const { layout, tables } = this;
    const cutHeights = computeCutHeights(layout, view);
    cutHeights.forEach((height, index) => tables.cuts.writeTexel(index, height));
    this.placements.forEach(({ elevation, cutRule }, index) =>
      writePlacementHeights(
        tables.placements,
        index,
        elevation,
        getModelCutHeight(cutRule, cutHeights, layout, view),
      ),
    );
    tables.cuts.markChanged();
    tables.placements.markChanged();
    this.cutHeights = cutHeights;

    const [withoutWalls, withWalls, withCeiling] = this.decals.layerEnds;
    const decalEnd = view.mode === 'walk' ? withCeiling : withWalls;
    this.decals.mesh.geometry.setDrawRange(0, view.areWallsHidden ? withoutWalls : decalEnd);
    this.groundShadow.visible = view.isLowest;
  }

  /** `surfaceKeys` holds results of `getSurfaceKey`. */
  setHighlight(surfaceKeys: Set<string>): void {
    const { floor } = this.source;
    this.surfaces.styles.forEach((style, index) => {
      const { faceExtent, pickTarget } = style;
      if (!faceExtent || !pickTarget) return;
      writeStyleFlags(this.tables.styles, index, style, surfaceKeys.has(getSurfaceKey(pickTarget)));
    });
    this.tables.styles.markChanged();

    if (this.roomOutline) disposeSceneMesh(this.roomOutline);
    const rooms = measureRooms(floor).filter(({ id }) =>
      surfaceKeys.has(getSurfaceKey({ kind: 'floor', floorId: floor.id, roomId: id })),
    );
    this.roomOutline = rooms.length > 0 ? createRoomOutlineMesh(rooms) : null;
    if (this.roomOutline) this.group.add(this.roomOutline);
  }

  intersectRay(ray: Ray): SurfaceHit | null {
    const localRay = ray.clone();
    localRay.origin.sub(this.group.position);
    return intersectSurfaces(this.surfaces, this.cutHeights, localRay);
  }

  /** Holds the slab, the walls at full height and the furniture. Empty for an empty floor. */
  getBounds(): Box3 {
    const { floor } = this.source;
    const wallBounds = getFloorBounds(floor) ?? getBounds([]);
    const { minX, minY, maxX, maxY } = floor.furniture
      .map(getFootprintBounds)
      .reduce(mergeBounds, wallBounds);
    if (minX > maxX) return new Box3();
    const top = floor.furniture.reduce((highest, item) => Math.max(highest, item.height), floor.wallHeight);
    return new Box3(new Vector3(minX, -SLAB_THICKNESS, minY), new Vector3(maxX, top, maxY)).translate(
      this.group.position,
    );
  }

  dispose(): void {
    this.group.removeFromParent();
    this.meshes.forEach(disposeSceneMesh);
    if (this.roomOutline) disposeSceneMesh(this.roomOutline);
    Object.values(this.tables).forEach((table) => table.texture.dispose());
  }
}
