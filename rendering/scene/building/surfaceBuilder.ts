import type { SurfaceMaterial } from '@/content/materials';
import type { PolygonWithHoles } from '@/domain/geometry/polygon';
import type { Segment } from '@/domain/geometry/segment';
import { getDirection, getNormal } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import type { Surface } from '../surface';
import { triangulatePolygon } from './triangulate';
import type { Facing } from './triangulate';

export type Finish = Omit<SurfaceMaterial, 'id' | 'names'>;

/** Where a wall face ends, as positions along its direction, and whether each end is an inside corner. */
export type FaceExtent = { start: number; end: number; isStartOccluded: boolean; isEndOccluded: boolean };

/** How a set of triangles is shaded and what a tap on them selects. */
export type SurfaceStyle = {
  finish: Finish;
  pickTarget?: Surface;

  /** Adds skirting and the occlusion along the floor and the ceiling. */
  isIndoorWall?: boolean;
  /** Draws upward faces at the cut height in the cap colour. */
  isCapped?: boolean;
  /** Set on wall sides, which the shader can outline. */
  faceExtent?: FaceExtent;
  /** The pattern's origin and length direction on a horizontal surface. */
  patternFrame?: { origin: Point; axis: Point };
};

/** The values that all vertices of a face share. */
export type FaceTags = {
  styleIndex: number;
  /** Index of the cut height to which the vertices are clamped. */
  cutIndex: number;
  /** The face is hidden while its cut height is at or below this value. */
  base: number;
};

export type SurfaceGeometry = { vertices: Float32Array; indices: Uint32Array; styles: SurfaceStyle[] };

/** Position, normal, then the three `FaceTags`. */
export const SURFACE_VERTEX_LAYOUT = { stride: 9, normal: 3, styleIndex: 6, cutIndex: 7, base: 8 };

export const ALWAYS_VISIBLE = -1;

const INITIAL_VERTEX_CAPACITY = 4096;

/** Collects the walls, floors and ceilings of one floor, with y measured from that floor. */
export class SurfaceBuilder {
  private readonly styles: SurfaceStyle[] = [];
  private readonly indices: number[] = [];
  private vertices = new Float32Array(INITIAL_VERTEX_CAPACITY * SURFACE_VERTEX_LAYOUT.stride);
  private vertexCount = 0;

  /** Returns the style's index. */
  addStyle(style: SurfaceStyle): number {
    return this.styles.push(style) - 1;
  }

  /**
   * Adds a vertical face whose front is on the right of `edge`. Each end has a vertex at each of its ascending
   * heights, so that the face can share every vertex of its neighbours and no crack opens between them.
   */
  addUpright(edge: Segment, startHeights: number[], endHeights: number[], tags: FaceTags): void {
    const { x: normalX, y: normalZ } = getNormal(getDirection(edge.start, edge.end));
    let startIndex = this.vertexCount;
    for (let index = 0; index < startHeights.length; index++) {
      this.addVertex(edge.start, startHeights[index], normalX, 0, normalZ, tags);
    }
    let endIndex = this.vertexCount;
    const lastStartIndex = endIndex - 1;
    for (let index = 0; index < endHeights.length; index++) {
      this.addVertex(edge.end, endHeights[index], normalX, 0, normalZ, tags);
    }
    while (endIndex < this.vertexCount - 1) this.indices.push(startIndex, endIndex, ++endIndex);
    while (startIndex < lastStartIndex) this.indices.push(startIndex, endIndex, ++startIndex);
  }

  /** Adds the vertical face that spans from one cut height up to another. It has no area while they are equal. */
  addStep(edge: Segment, height: number, lowerTags: FaceTags, upperTags: FaceTags): void {
    const { x: normalX, y: normalZ } = getNormal(getDirection(edge.start, edge.end));
    this.addQuadIndices();
    this.addVertex(edge.start, height, normalX, 0, normalZ, lowerTags);
    this.addVertex(edge.end, height, normalX, 0, normalZ, lowerTags);
    this.addVertex(edge.end, height, normalX, 0, normalZ, upperTags);
    this.addVertex(edge.start, height, normalX, 0, normalZ, upperTags);
  }

  /** Adds a downward face over a clockwise quad, with a height for each corner. */
  addSoffit(corners: Point[], heights: number[], tags: FaceTags): void {
    this.addQuadIndices();
    corners.forEach((corner, index) => this.addVertex(corner, heights[index], 0, -1, 0, tags));
  }

  addHorizontal(polygon: PolygonWithHoles, height: number, facing: Facing, tags: FaceTags): void {
    const { points, indices } = triangulatePolygon(polygon, facing);
    const normalY = facing === 'up' ? 1 : -1;
    for (let index = 0; index < indices.length; index++) this.indices.push(this.vertexCount + indices[index]);
    for (let index = 0; index < points.length; index++) {
      this.addVertex(points[index], height, 0, normalY, 0, tags);
    }
  }

  toGeometry(): SurfaceGeometry {
    return {
      vertices: this.vertices.slice(0, this.vertexCount * SURFACE_VERTEX_LAYOUT.stride),
      indices: new Uint32Array(this.indices),
      styles: this.styles,
    };
  }

  /** Joins the next four vertices. */
  private addQuadIndices(): void {
    const first = this.vertexCount;
    this.indices.push(first, first + 1, first + 2, first, first + 2, first + 3);
  }

  private addVertex(point: Point, y: number, nx: number, ny: number, nz: number, tags: FaceTags): void {
    const offset = this.vertexCount++ * SURFACE_VERTEX_LAYOUT.stride;
    if (offset === this.vertices.length) {
      const grown = new Float32Array(offset * 2);
      grown.set(this.vertices);
      this.vertices = grown;
    }
    const { vertices } = this;
    vertices[offset] = point.x;
    vertices[offset + 1] = y;
    vertices[offset + 2] = point.y;
    vertices[offset + 3] = nx;
    vertices[offset + 4] = ny;
    vertices[offset + 5] = nz;
    vertices[offset + 6] = tags.styleIndex;
    vertices[offset + 7] = tags.cutIndex;
    vertices[offset + 8] = tags.base;
  }
}
