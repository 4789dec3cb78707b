import type { ModelMesh } from '../meshData';
import { toLinearColor } from './color';
import { MeshBuffer } from './meshBuffer';
import { transformVertices } from './transform';
import type { Transform } from './transform';

export type Finish = {
  /** `#RRGGBB`. */
  color: string;
  material?: 'solid' | 'unlit' | 'glass';
  /** Fraction of its brightness that the part loses from its top to its bottom, in place of cast shadows. */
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
  readonly buffers = [this.solid, this.unlit, this.glass];

  /** Returns the buffer of the finish's material, set to its colour. */
  beginPart(finish: Finish): MeshBuffer {
    const buffer = this[finish.material ?? 'solid'];
    const color = toLinearColor(finish.color);
    buffer.setColor(color[0], color[1], color[2]);
    return buffer;
  }

  /** Applies `transform` to the parts that `addParts` adds. Calls may nest. */
  addTransformed(transform: Transform, addParts: () => void): void {
    this.addEdited(addParts, (buffer, firstVertex) => transformVertices(buffer, firstVertex, transform));
  }

  /** Reflects the parts that `addParts` adds in the plane x = 0. */
  addMirrored(addParts: () => void): void {
    this.addEdited(addParts, (buffer, firstVertex) => buffer.mirrorFrom(firstVertex));
  }

  /** Adds the parts of `addParts` and their reflection in the plane x = 0. */
  addSymmetric(addParts: () => void): void {
    addParts();
    this.addMirrored(addParts);
  }

  toModelMesh(shadowOpacity = 0): ModelMesh {
    return {
      solid: this.solid.toMeshData(),
      unlit: this.unlit.toMeshData(),
      glass: this.glass.toMeshData(),
      shadowOpacity,
    };
  }

  private addEdited(
    addParts: () => void,
    editVertices: (buffer: MeshBuffer, firstVertex: number) => void,
  ): void {
    const firstVertices = this.buffers.map((buffer) => buffer.vertexCount);
    addParts();
    this.buffers.forEach((buffer, index) => editVertices(buffer, firstVertices[index]));
  }
}
