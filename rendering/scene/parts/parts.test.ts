import { getTriangles, measureLevelArea, measureVolume } from '@/test/meshMeasurements';
import type { MeshData } from '../meshData';
import {
  addBox,
  addCylinder,
  addFace,
  addLathe,
  addPrism,
  addRoundedBox,
  addShell,
  CENTER_INSET,
  MeshBuilder,
  measureMesh,
  toLinearColor,
  traceRectangle,
} from '.';
import type { Box } from '.';

const color = '#FFFFFF';
const BOX: Box = { x: [1, 2], y: [1, 3], z: [1, 4] };

function buildSolid(addParts: (mesh: MeshBuilder) => void): MeshData {
  const mesh = new MeshBuilder();
  addParts(mesh);
  return mesh.toModelMesh().solid;
}

function createFramePrism(axis: 'x' | 'y' | 'z') {
  const outline = traceRectangle([1, 4], [1, 4]).reverse();
  return (mesh: MeshBuilder) =>
    addPrism(mesh, { axis, range: [1, 3], outline, holes: [traceRectangle([2, 3], [2, 3])], color });
}

const CLOSED_PARTS: [name: string, addPart: (mesh: MeshBuilder) => void, volume: number][] = [
  ['box', (mesh) => addBox(mesh, { ...BOX, color }), 6],
  ['mirrored box', (mesh) => mesh.addMirrored(() => addBox(mesh, { ...BOX, color })), 6],
  [
    'rotated box',
    (mesh) => mesh.addTransformed({ roll: 20, pitch: 100, yaw: 130 }, () => addBox(mesh, { ...BOX, color })),
    6,
  ],
  ['rounded box', (mesh) => addRoundedBox(mesh, { ...BOX, radius: 0.01, segmentCount: 2, color }), 6],
  [
    'four-sided cylinder',
    (mesh) => addCylinder(mesh, { from: [1, 1, 1], to: [4, 5, 1], radius: 1, segmentCount: 4, color }),
    10,
  ],
  [
    'four-sided cone',
    (mesh) =>
      addLathe(mesh, {
        center: [1, 1, 1],
        profile: [
          [0, 0],
          [1, 0],
          [0, 3],
        ],
        segmentCount: 4,
        color,
      }),
    2,
  ],
  [
    'shell',
    (mesh) =>
      addShell(mesh, {
        ...BOX,
        cornerRadius: 0.01,
        profile: [
          [CENTER_INSET, 1],
          [0, 1],
          [0, 3],
          [CENTER_INSET, 3],
        ],
        color,
      }),
    6,
  ],
  ['prism along x', createFramePrism('x'), 16],
  ['prism along y', createFramePrism('y'), 16],
  ['prism along z', createFramePrism('z'), 16],
];

describe.each(CLOSED_PARTS)('a %s', (_name, addPart, volume) => {
  it('encloses its volume with triangles that face outwards', () => {
    expect(measureVolume(buildSolid(addPart))).toBeCloseTo(volume, 2);
  });

  it('has normals on the front side of its triangles', () => {
    const triangles = getTriangles(buildSolid(addPart));

    expect(triangles.filter(({ faceNormal, vertexNormal }) => faceNormal.dot(vertexNormal) < 0)).toEqual([]);
  });
});

describe('an inlay', () => {
  it('replaces the area that it covers, so that no faces are coplanar', () => {
    const inlays = [{ outline: traceRectangle([1, 2], [1, 2]), color: '#000000' }];
    const face = buildSolid((mesh) =>
      addFace(mesh, { axis: 'y', offset: 1, outline: traceRectangle([0, 3], [0, 3]), inlays, color }),
    );

    expect(measureLevelArea(face, 1)).toBeCloseTo(9);
  });
});

describe('MeshBuilder', () => {
  it('transforms only the parts added within addTransformed', () => {
    const mesh = new MeshBuilder();
    addBox(mesh, { ...BOX, color });
    mesh.addTransformed({ position: [10, 0, 0] }, () => addBox(mesh, { ...BOX, color }));

    expect(measureMesh(mesh).x).toEqual([1, 12]);
  });

  it('keeps glass apart from solid parts', () => {
    const mesh = new MeshBuilder();
    addBox(mesh, { ...BOX, color, material: 'glass' });
    const { solid, glass } = mesh.toModelMesh();

    expect([solid.indices.length, glass.indices.length]).toEqual([0, 36]);
  });

  it('darkens a part towards its bottom', () => {
    const { colors } = buildSolid((mesh) => addBox(mesh, { ...BOX, color, darkening: 0.25 }));

    expect([...new Set(colors)]).toEqual([0.75, 1]);
  });
});

describe('toLinearColor', () => {
  it('decodes sRGB', () => {
    expect(toLinearColor('#FF8000')).toEqual([1, expect.closeTo(0.2159, 4), 0]);
  });
});
