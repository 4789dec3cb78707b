import fc from 'fast-check';
import { templates } from '@/content/templates';
import { findFloorDefect } from '@/domain/plan';
import { buildFurnishedPlan } from '@/test/builders/plans';
import { parsePlanFile, serializePlan } from './planFile';

const plan = buildFurnishedPlan('<b>A&B</b> "x"/..');
const fileText = serializePlan(plan);

/** Returns the file's text after `damage` has changed its parsed JSON. */
function damageFile(damage) {
  const file = JSON.parse(fileText);
  damage(file, file.plan.floors[0]);
  return JSON.stringify(file);
}

describe('a valid file', () => {
  const indentedText = JSON.stringify(JSON.parse(fileText), null, '\t');

  it.each([
    ['as saved', fileText],
    ['with a byte-order mark', `\uFEFF${fileText}`],
    ['indented', indentedText],
    ['with Windows line ends', `${indentedText.replaceAll('\n', '\r\n')}\r\n`],
    ['with an unknown field', damageFile((_file, floor) => (floor.comment = 'new'))],
  ])('opens %s', (_name, text) => {
    expect(parsePlanFile(text)).toEqual({ ok: true, plan });
  });

  it.each(templates.map((template) => [template.id, template]))(
    'holds the %s template unchanged',
    (_id, template) => {
      const text = serializePlan(template.planJson);
      expect(parsePlanFile(text)).toEqual({ ok: true, plan: JSON.parse(text).plan });
    },
  );
});

it.each([
  ['an empty file', ' \n', 'empty'],
  ['half a file', fileText.slice(0, fileText.length / 2), 'truncated'],
  ['the first bytes of a file', fileText.slice(0, 14), 'truncated'],
  ['other JSON', '{"walls":[]}', 'foreign'],
  ['JSON null', 'null', 'foreign'],
  ['an image', '\u0089PNG\r\n', 'foreign'],
  ['UTF-16', Buffer.from(fileText, 'utf16le').toString(), 'wrongEncoding'],
  ['a later version', damageFile((file) => (file.version = 2)), 'tooNew'],
  ['more than 20 MB', fileText.padEnd(20 * 1024 * 1024 + 1), 'tooLarge'],
])('names the cause for %s', (_name, text, code) => {
  expect(parsePlanFile(text)).toEqual({ ok: false, error: { code } });
});

it.each([
  ['plan.floors.0.vertices.1.x', (_file, floor) => (floor.vertices[1].x = '3')],
  ['floors.0.vertices.1.position', (_file, floor) => (floor.vertices[1].x = 1e9)],
  ['floors.0.walls.0.thickness', (_file, floor) => (floor.walls[0].thickness = 0)],
  ['floors.0.furniture.0.catalogId', (_file, floor) => (floor.furniture[0].catalogId = 'spaceship')],
  ['floors.0.furniture.1.id', (_file, floor) => floor.furniture.push(floor.furniture[0])],
  ['floors.0.openings.0.height', (_file, floor) => (floor.openings[0].height = 3)],
  ['floorOrder', (file) => file.plan.floorOrder.reverse()],
  ['name', (file) => (file.plan.name = 'x'.repeat(61))],
])('names %s in an inconsistent file', (detail, damage) => {
  expect(parsePlanFile(damageFile(damage))).toEqual({ ok: false, error: { code: 'inconsistent', detail } });
});

it('turns control characters in a name into spaces', () => {
  const text = damageFile((file) => (file.plan.name = 'Elm\nRoad\0'));
  expect(parsePlanFile(text).plan.name).toBe('Elm Road');
});

it('refuses a wall whose vertex is missing', () => {
  expect(parsePlanFile(damageFile((_file, floor) => floor.vertices.pop())).error.code).toBe('inconsistent');
});

describe('a randomly damaged file', () => {
  function listProperties(container) {
    return Object.entries(container).flatMap(([key, value]) => [
      { container, key },
      ...(typeof value === 'object' && value !== null ? listProperties(value) : []),
    ]);
  }

  const splicedText = fc
    .tuple(fc.nat(fileText.length), fc.nat(40), fc.string({ maxLength: 3 }))
    .map(
      ([index, length, insertion]) => fileText.slice(0, index) + insertion + fileText.slice(index + length),
    );

  const replacement = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.double({ min: -9, max: 9, noNaN: true }));
  const textWithReplacedValue = fc
    .tuple(fc.nat(), fc.nat(), fc.option(replacement, { freq: 2 }))
    .map(([target, source, value]) =>
      damageFile((file) => {
        const properties = listProperties(file);
        const { container, key } = properties[target % properties.length];
        const copied = properties[source % properties.length];
        container[key] = value ?? JSON.parse(JSON.stringify(copied.container[copied.key]));
      }),
    );

  /** An independent check: references resolve and each opening lies within its wall. */
  function isFloorUsable({ vertices, walls, rooms, openings }) {
    const findVertex = (id) => vertices.find((vertex) => vertex.id === id);
    const getLength = (wall) => {
      const [start, end] = [findVertex(wall?.startVertexId), findVertex(wall?.endVertexId)];
      return start && end ? Math.hypot(end.x - start.x, end.y - start.y) : NaN;
    };
    return (
      walls.every((wall) => getLength(wall) > 0) &&
      rooms.every(({ vertexIds }) => vertexIds.length >= 3 && vertexIds.every(findVertex)) &&
      openings.every(
        ({ wallId, offset, width }) =>
          offset >= 0 && offset + width <= getLength(walls.find(({ id }) => id === wallId)),
      )
    );
  }

  it('is refused, or opens as a valid plan', () => {
    fc.assert(
      fc.property(fc.oneof(splicedText, textWithReplacedValue), (text) => {
        const result = parsePlanFile(text);
        return (
          !result.ok || result.plan.floors.every((floor) => isFloorUsable(floor) && !findFloorDefect(floor))
        );
      }),
      { seed: 20, numRuns: 3000 },
    );
  });
});
