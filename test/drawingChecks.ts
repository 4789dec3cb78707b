import { getUnitVector } from '@/domain/geometry/angle';
import { getBoundsCenter } from '@/domain/geometry/bounds';
import type { OrientedBox } from '@/domain/geometry/orientedBox';
import type { Point } from '@/domain/geometry/vector';
import { measureTextWidth } from '@/rendering/drawing';
import type { Drawing, DrawingLabel } from '@/rendering/drawing';
import { createObstacle, overlapsAny } from '@/rendering/drawing/labels/labelSpace';

export function getLabelTexts({ labels }: Drawing): string[] {
  return labels.map(({ text }) => text);
}

export function getLabel({ labels }: Drawing, text: string): DrawingLabel {
  const label = labels.find((candidate) => candidate.text === text);
  if (!label) throw new Error(`No label has the text "${text}"`);
  return label;
}

/** Returns the absolute points of the path with `key`, which may use only move, line and close commands. */
export function getPathPoints({ paths }: Drawing, key: string): Point[] {
  return parsePathData(paths.find((path) => path.key === key)?.data ?? '').flat();
}

/** Returns the absolute points of each subpath that has more than a move. */
export function parsePathData(data: string): Point[][] {
  const subpaths: Point[][] = [];
  let cursor = { x: 0, y: 0 };
  for (const [, command, operands] of data.matchAll(/([a-z])([^a-z]*)/gi)) {
    if (command.toLowerCase() === 'z') {
      cursor = subpaths[subpaths.length - 1][0];
      continue;
    }
    const [x, y] = operands.split(' ').map(Number);
    cursor = command === command.toUpperCase() ? { x, y } : { x: cursor.x + x, y: cursor.y + y };
    if (command.toLowerCase() === 'm') subpaths.push([]);
    subpaths[subpaths.length - 1].push(cursor);
  }
  return subpaths.filter((points) => points.length > 1);
}

/** Returns `"a" and "b"` for each label whose text overlaps a later one. */
export function findLabelOverlaps({ labels }: Drawing): string[] {
  const obstacles = labels.map((label) => createObstacle(getTextBox(label)));
  const overlaps: string[] = [];
  obstacles.forEach((obstacle, index) => {
    const laterObstacles = obstacles.slice(index + 1);
    if (!overlapsAny(obstacle, laterObstacles)) return;
    const otherIndex = index + 1 + laterObstacles.findIndex((other) => overlapsAny(obstacle, [other]));
    overlaps.push(`"${labels[index].text}" and "${labels[otherIndex].text}"`);
  });
  return overlaps;
}

function getTextBox({ text, x, y, anchor, angleDeg, style, hitBox }: DrawingLabel): OrientedBox {
  return {
    center: anchor ? getBoundsCenter(hitBox) : { x, y },
    axis: getUnitVector(angleDeg),
    halfWidth: measureTextWidth(text, style) / 2,
    halfDepth: style.fontSize / 2,
  };
}
