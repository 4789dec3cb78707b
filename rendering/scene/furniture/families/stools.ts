import { addBox, addPrism, darkenColor, insetRange, sliceRange, takeEnd, traceEllipse } from '../../parts';
import type { MeshBuilder } from '../../parts';
import { addFootRest, addLegs, addSlab } from '../assemblies';
import { COLORS } from '../colors';
import type { ModelFamily, ModelSpec } from '../model';

function addRoundSeat(mesh: MeshBuilder, { x, y, z, color }: ModelSpec): void {
  addPrism(mesh, {
    axis: 'y',
    range: takeEnd(y, 0.04),
    outline: traceEllipse(sliceRange(x, 0.04, 0.96), sliceRange(z, 0.04, 0.96), 18),
    color,
  });
}

function buildBarStool(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, z, width, depth, height } = spec;
  const splay = Math.min(width, depth) * 0.2;
  addRoundSeat(mesh, spec);
  addLegs(mesh, { x, z, height: height - 0.03, splay, radius: 0.012, taper: 1, color: COLORS.charcoal });
  addFootRest(mesh, { ...spec, x: insetRange(x, splay * 0.1), z: insetRange(z, splay * 0.1) }, height * 0.34);
}

function buildStool(mesh: MeshBuilder, spec: ModelSpec): void {
  const { x, z, width, depth, height, color } = spec;
  addRoundSeat(mesh, spec);
  addLegs(mesh, {
    x,
    z,
    height: height - 0.03,
    splay: Math.min(width, depth) * 0.2,
    radius: 0.02,
    color: darkenColor(color, 0.08),
  });
}

function buildBench(mesh: MeshBuilder, { x, y, z, height, color }: ModelSpec): void {
  const legColor = darkenColor(color, 0.12);
  addSlab(mesh, { x, y: takeEnd(y, 0.04), z, cornerRadius: 0.04, color });
  addLegs(mesh, {
    x: insetRange(x, 0.06),
    z,
    height: height - 0.03,
    splay: 0.045,
    radius: 0.026,
    color: legColor,
  });
  addBox(mesh, {
    x: insetRange(x, 0.12),
    y: [height - 0.09, height - 0.04],
    z: insetRange(z, 0.06),
    color: legColor,
  });
}

export const STOOL_MODELS: ModelFamily = {
  lightShadow: { barStool: buildBarStool, stool: buildStool, bench: buildBench },
};
