import { addCushion, addCylinder, addRoundedBox, addTube, lightenColor, splitRange } from '../../parts';
import type { MeshBuilder } from '../../parts';
import { addBand, addCastor, addPole, addRadially } from '../assemblies';
import { COLORS } from '../colors';
import { scaleToBox } from '../model';
import type { ModelFamily } from '../model';

function addSwivelChair(mesh: MeshBuilder, color: string, backHeight: number): void {
  addRadially(mesh, 5, () => {
    addCylinder(mesh, {
      from: [0, 0.12, 0],
      to: [0, 0.07, 0.3],
      radius: 0.024,
      endRadius: 0.016,
      color: COLORS.pewter,
      segmentCount: 4,
    });
    addCastor(mesh, [0, 0.29]);
  });
  addPole(mesh, { x: 0, y: [0.09, 0.42], z: 0, radius: 0.028, color: COLORS.black });
  addCushion(mesh, { x: [-0.24, 0.24], y: [0.41, 0.5], z: [-0.21, 0.27], color });
  addBand(mesh, {
    x: [-0.03, 0.03],
    path: [
      [0, 0.39],
      [-0.22, 0.4],
      [-0.265, 0.46],
      [-0.3, 0.75],
    ],
    thickness: 0.022,
    color: COLORS.black,
  });
  mesh.addTransformed({ pitch: -7, position: [0, 0.55, -0.26] }, () =>
    addCushion(mesh, { x: [-0.225, 0.225], y: [0, backHeight], z: [0, 0.075], radius: 0.09, color }),
  );
  mesh.addSymmetric(() => {
    addTube(mesh, {
      path: [
        [0.18, 0.41, 0],
        [0.27, 0.44, 0],
        [0.28, 0.66, 0],
      ],
      radius: 0.014,
      color: COLORS.black,
      segmentCount: 4,
      isOpen: true,
    });
    addRoundedBox(mesh, {
      x: [0.25, 0.31],
      y: [0.655, 0.685],
      z: [-0.11, 0.15],
      radius: 0.014,
      color: COLORS.black,
    });
  });
}

function addExecutiveChair(mesh: MeshBuilder, color: string): void {
  addSwivelChair(mesh, color, 0.56);
  addCushion(mesh, {
    x: [-0.17, 0.17],
    y: [1.07, 1.25],
    z: [-0.335, -0.22],
    color: lightenColor(color, 0.1),
  });
  for (const y of splitRange([0.58, 1.02], 3)) {
    const front = -0.15 - (y[0] - 0.55) * 0.12;
    addRoundedBox(mesh, {
      x: [-0.18, 0.18],
      y,
      z: [front - 0.07, front],
      radius: 0.03,
      color: lightenColor(color, 0.1),
    });
  }
}

export const OFFICE_CHAIR_MODELS: ModelFamily = {
  lightShadow: {
    officeChair: scaleToBox((mesh, color) => addSwivelChair(mesh, color, 0.45)),
    executiveChair: scaleToBox(addExecutiveChair),
  },
};
