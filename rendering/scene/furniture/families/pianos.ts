import {
  addBox,
  addCylinder,
  addOpenBox,
  addPrism,
  getLength,
  insetRange,
  lightenColor,
  sliceRange,
  spanAround,
  splitRange,
  takeEnds,
} from '../../parts';
import type { MeshBuilder, Range } from '../../parts';
import { addPanel, createRectangleInlay, createStripeInlays } from '../assemblies';
import { COLORS } from '../colors';
import { traceGrandPiano } from '../layout';
import { scaleToBox } from '../model';
import type { ModelFamily } from '../model';

function addPianoKeys(mesh: MeshBuilder, x: Range, top: number, z: Range): void {
  const keyCount = 28;
  const keys = splitRange(insetRange(x, 0.02), keyCount);
  const sharps = keys.slice(1).filter((_, index) => index % 7 !== 2 && index % 7 !== 6);
  addOpenBox(mesh, { x, y: [top - 0.02, top], z, color: COLORS.white, darkening: 0 });
  for (const key of sharps)
    addOpenBox(mesh, {
      x: spanAround(key[0], getLength(key) * 0.55),
      y: [top, top + 0.012],
      z: sliceRange(z, 0, 0.6),
      color: COLORS.black,
    });
}

function addPedals(mesh: MeshBuilder, z: Range): void {
  for (const x of splitRange([-0.11, 0.11], 3, 0.05))
    addOpenBox(mesh, { x, y: [0.04, 0.06], z, color: COLORS.brass });
}

function addUprightPiano(mesh: MeshBuilder, color: string): void {
  const pages = splitRange([-0.21, 0.21], 2, 0.012).map((x) =>
    createRectangleInlay(
      x,
      [0.86, 1.12],
      COLORS.white,
      createStripeInlays(insetRange(x, 0.025), [0.9, 1.08], 4, COLORS.steel),
    ),
  );
  addPanel(mesh, { x: [-0.74, 0.74], y: [0, 1.19], z: [-0.3, 0.03], color, inlays: pages });
  addBox(mesh, { x: [-0.75, 0.75], y: [1.19, 1.22], z: [-0.3, 0.05], color: lightenColor(color, 0.06) });
  addBox(mesh, { x: [-0.68, 0.68], y: [0.62, 0.7], z: [0.03, 0.29], color });
  addBox(mesh, { x: [-0.68, 0.68], y: [0.7, 0.8], z: [0.03, 0.11], color: lightenColor(color, 0.06) });
  addPianoKeys(mesh, [-0.68, 0.68], 0.72, [0.11, 0.28]);
  addPedals(mesh, [0.03, 0.14]);
  mesh.addSymmetric(() => {
    addPrism(mesh, {
      axis: 'x',
      range: [0.68, 0.74],
      outline: [
        [0.03, 0.62],
        [0.3, 0.62],
        [0.3, 0.75],
        [0.03, 0.84],
      ],
      color,
    });
    addBox(mesh, { x: [0.685, 0.735], y: [0.06, 0.62], z: [0.22, 0.27], color });
    addBox(mesh, { x: [0.68, 0.74], y: [0, 0.06], z: [0.03, 0.3], color });
  });
}

function addGrandPiano(mesh: MeshBuilder, color: string): void {
  const x: Range = [-0.75, 0.75];
  const body: Range = [-0.875, 0.67];
  const soundboard = traceGrandPiano(insetRange(x, 0.06, 0.16), insetRange(body, 0.1, 0.08));
  const strings = createStripeInlays([-0.62, -0.02], [-0.3, 0.45], 7, COLORS.tabletop);
  addPrism(mesh, {
    axis: 'y',
    range: [0.64, 0.96],
    outline: traceGrandPiano(x, body),
    color,
    inlays: [{ outline: soundboard, color: COLORS.brass, inlays: strings }],
  });
  addBox(mesh, { x: [-0.68, 0.68], y: [0.64, 0.71], z: [body[1], 0.875], color });
  addPianoKeys(mesh, [-0.68, 0.68], 0.73, [body[1], 0.86]);
  for (const cheek of takeEnds(x, 0.07))
    addBox(mesh, { x: cheek, y: [0.64, 0.78], z: [body[1], 0.875], color });
  for (const [legX, legZ] of [
    [-0.64, 0.58],
    [0.64, 0.58],
    [-0.35, -0.68],
  ])
    addCylinder(mesh, {
      from: [legX, 0.64, legZ],
      to: [legX, 0, legZ],
      radius: 0.06,
      endRadius: 0.03,
      color,
    });
  addBox(mesh, { x: [-0.12, 0.12], y: [0.04, 0.64], z: [0.5, 0.54], color });
  addPedals(mesh, [0.54, 0.65]);
  mesh.addTransformed({ roll: 24, position: [x[0], 0.96, 0] }, () =>
    addPrism(mesh, {
      axis: 'y',
      range: [0, 0.025],
      outline: traceGrandPiano([0, 1.5], insetRange(body, 0, 0.2)),
      color: lightenColor(color, 0.06),
    }),
  );
  addCylinder(mesh, { from: [0.68, 0.96, 0.3], to: [0.5, 1.52, 0.3], radius: 0.012, color });
}

export const PIANO_MODELS: ModelFamily = {
  fullShadow: { pianoUpright: scaleToBox(addUprightPiano) },
  lightShadow: { pianoGrand: scaleToBox(addGrandPiano) },
};
