import type { CuttableMesh } from '../building/placements';
import { addBox, addPrism, MeshBuilder } from '../parts';
import type { Box, Finish, Outline, Range } from '../parts';

export type JoineryFinish = Pick<Finish, 'color'> & { material?: 'glass' };

/** Parts of different colours must not overlap in plan: a cut would make their tops coplanar. */
export class JoineryBuilder {
  private readonly mesh = new MeshBuilder();
  private readonly partBases: Record<'solid' | 'glass', number[]> = { solid: [], glass: [] };

  addBox({ x, y, z }: Box, { color, material }: JoineryFinish): void {
    addBox(this.mesh, { x, y, z, color, material, darkening: 0 });
    this.recordPartBase(material ?? 'solid', y[0]);
  }

  /** Extrudes an `[x, y]` outline over `z`. */
  addPrism(outline: Outline, z: Range, { color, material }: JoineryFinish): void {
    addPrism(this.mesh, { axis: 'z', range: z, outline, color, material, darkening: 0 });
    this.recordPartBase(material ?? 'solid', Math.min(...outline.map((point) => point[1])));
  }

  toCuttableMesh(): CuttableMesh {
    const { solid, glass } = this.partBases;
    return {
      ...this.mesh.toModelMesh(),
      partBases: { solid: new Float32Array(solid), glass: new Float32Array(glass) },
    };
  }

  private recordPartBase(material: 'solid' | 'glass', base: number): void {
    const bases = this.partBases[material];
    for (let index = bases.length; index < this.mesh[material].vertexCount; index++) bases.push(base);
  }
}
