import type { ModelMesh } from '../meshData';
import { toLinearColor } from './color';
import { MeshBuffer } from './meshBuffer';
import { transformVertices, type Transform } from './transform';

export type Finish = {
  /** `#RRGGBB`. */
  color: string;
  material?: 'solid' | 'unlit' | 'glass';
  /** Share of its brightness that the part loses from its top to its bottom, in place of cast shadows. */
  darkening?: number;
};

const DEFAULT_DARKENING = 0.22;

export function getDarkening(finish: Finish): number {
  return finish.darkening ?? DEFAULT_DARKENING;
}

/** Collects the parts of one model. x runs to the right, y up and z to the front. */
export class MeshBuilder {
  readonly solid = new MeshBuffer();
  readonly unlit = new MeshBuffer();
  readonly glass = new MeshBuffer();

  /** Returns the buffer of the finish's material, set to its colour. */
  beginPart(finish: Finish): MeshBuffer {
    const buffer = this[finish.material ?? 'solid'];
    const color = toLinearColor(finish.color);
    buffer.setColor(color[0], color[1], color[2]);
    return buffer;
  }

  /** Applies `transform` to the parts that `addParts` adds. Calls may nest. */
  addTransformed(transform: Transform, addParts: () => void): void {
    const firstSolidVertex = this.solid.vertexCount;
    const firstUnlitVertex = this.unlit.vertexCount;
    const firstGlassVertex = this.glass.vertexCount;
    addParts();
    transformVertices(this.solid, firstSolidVertex, transform);
    transformVertices(this.unlit, firstUnlitVertex, transform);
    transformVertices(this.glass, firstGlassVertex, transform);
  }

  toModelMesh(shadowOpacity = 0): ModelMesh {
    return {
      solid: this.solid.toMeshData(),
      unlit: this.unlit.toMeshData(),
      glass: this.glass.toMeshData(),
      shadowOpacity,
    };
  }
}
