/** Indexed triangles in scene coordinates: x is plan x, y is up, z is plan y. */
export type MeshData = {
  /** Three components per vertex in each of `positions`, `normals` and `colors`. */
  positions: Float32Array;
  normals: Float32Array;
  /** Linear RGB with the baked shading applied. */
  colors: Float32Array;
  indices: Uint16Array | Uint32Array;
};

/** A model's triangles by material. The origin is the centre of its footprint, at its underside. */
export type ModelMesh = {
  solid: MeshData;
  /** Lamp shades, screens and mirrors. */
  unlit: MeshData;
  glass: MeshData;
  /** Opacity of the contact shadow under the model; 0 for none. */
  shadowOpacity: number;
};
