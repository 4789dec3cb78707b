import type { MeshData } from '../meshData';

const INITIAL_CAPACITY = 768;

function growArray(array: Float32Array): Float32Array {
  const grown = new Float32Array(Math.max(INITIAL_CAPACITY, array.length * 2));
  grown.set(array);
  return grown;
}

/** The growing triangle list of one material. Front faces wind anticlockwise. */
export class MeshBuffer {
  positions: Float32Array = new Float32Array(0);
  normals: Float32Array = this.positions;
  vertexCount = 0;
  private colors: Float32Array = this.positions;
  private readonly indices: number[] = [];
  private capacity = 0;
  private red = 1;
  private green = 1;
  private blue = 1;

  /** Sets the linear colour of the vertices that follow. */
  setColor(red: number, green: number, blue: number): void {
    this.red = red;
    this.green = green;
    this.blue = blue;
  }

  /** Takes scalars because a vector per vertex would dominate the build time on Hermes. */
  addVertex(x: number, y: number, z: number, nx: number, ny: number, nz: number, brightness: number): void {
    const xIndex = this.vertexCount++ * 3;
    const yIndex = xIndex + 1;
    const zIndex = xIndex + 2;
    if (xIndex === this.capacity) this.growArrays();
    const { positions, normals, colors } = this;
    positions[xIndex] = x;
    positions[yIndex] = y;
    positions[zIndex] = z;
    normals[xIndex] = nx;
    normals[yIndex] = ny;
    normals[zIndex] = nz;
    colors[xIndex] = this.red * brightness;
    colors[yIndex] = this.green * brightness;
    colors[zIndex] = this.blue * brightness;
  }

  addTriangle(a: number, b: number, c: number): void {
    this.indices.push(a, b, c);
  }

  addQuad(a: number, b: number, c: number, d: number): void {
    this.indices.push(a, b, c, a, c, d);
  }

  /** Adds triangles whose `indices` count from `firstVertex`. */
  addTriangles(indices: readonly number[], firstVertex: number): void {
    for (let index = 0, count = indices.length; index < count; index += 3) {
      this.indices.push(
        firstVertex + indices[index],
        firstVertex + indices[index + 1],
        firstVertex + indices[index + 2],
      );
    }
  }

  /** Reflects the vertices from `firstVertex` on, and their triangles, in the plane x = 0. */
  mirrorFrom(firstVertex: number): void {
    const { positions, normals, indices } = this;
    for (let index = firstVertex * 3; index < this.vertexCount * 3; index += 3) {
      positions[index] *= -1;
      normals[index] *= -1;
    }
    for (let index = indices.length - 3; index >= 0 && indices[index] >= firstVertex; index -= 3) {
      const swapped = indices[index];
      indices[index] = indices[index + 1];
      indices[index + 1] = swapped;
    }
  }

  toMeshData(): MeshData {
    const length = this.vertexCount * 3;
    return {
      positions: this.positions.subarray(0, length),
      normals: this.normals.subarray(0, length),
      colors: this.colors.subarray(0, length),
      indices: new Uint16Array(this.indices),
    };
  }

  private growArrays(): void {
    this.positions = growArray(this.positions);
    this.normals = growArray(this.normals);
    this.colors = growArray(this.colors);
    this.capacity = this.positions.length;
  }
}
