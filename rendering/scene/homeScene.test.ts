import { createFloor, findRoomAt, setFloorMaterial } from '@/domain/plan';
import type { Floor } from '@/domain/plan';
import {
  addOpeningAt,
  buildRectangleFloor,
  buildTwoRoomFloor,
  unwrapFloor,
  WINDOW_STYLE,
} from '@/test/builders/floors';
import {
  buildHomeScene,
  countTriangles,
  createOrbitCamera,
  createRay,
  getDrawnMeshes,
  getSceneOptions,
} from '@/test/builders/scenes';
import { buildLargeFloor, buildTypicalFloor } from '@/test/builders/workloads';
import type { HomeScene } from './homeScene';

function stackRectangles(): Floor[] {
  return [buildRectangleFloor(4, 3), { ...buildRectangleFloor(4, 3), elevation: 2.5 }];
}

function getGeometryIds(home: HomeScene): number[] {
  return getDrawnMeshes(home).map(({ geometry }) => geometry.id);
}

function watchDisposals(home: HomeScene): jest.Mock {
  const listener = jest.fn();
  getDrawnMeshes(home).forEach(({ geometry }) => geometry.addEventListener('dispose', listener));
  return listener;
}

describe.each([
  { name: 'typical', buildFloor: buildTypicalFloor, maxTriangleCount: 50_000 },
  { name: 'large', buildFloor: buildLargeFloor, maxTriangleCount: 500_000 },
])('the $name workload', ({ buildFloor, maxTriangleCount }) => {
  const floor = buildFloor();

  test.each([
    { mode: 'dollhouse', drawCallCount: 4 },
    { mode: 'walk', drawCallCount: 5 },
  ] as const)('takes $drawCallCount draw calls in $mode mode', ({ mode, drawCallCount }) => {
    expect(getDrawnMeshes(buildHomeScene([floor], { mode }))).toHaveLength(drawCallCount);
  });

  test(`has at most ${maxTriangleCount} triangles`, () => {
    expect(countTriangles(buildHomeScene([floor], { mode: 'walk' }))).toBeLessThanOrEqual(maxTriangleCount);
  });
});

test('three furnished floors with windows take 14 draw calls in walk mode', () => {
  const floors = [0, 2.5, 5].map((elevation) => ({
    ...addOpeningAt(buildTypicalFloor(), { x: 2, y: 0 }, WINDOW_STYLE),
    elevation,
  }));
  expect(getDrawnMeshes(buildHomeScene(floors, { mode: 'walk' }))).toHaveLength(14);
});

describe('picking', () => {
  const floor = buildTwoRoomFloor();
  const leftRoomId = findRoomAt(floor, { x: 1, y: 1 })?.id;
  const rightRoomId = findRoomAt(floor, { x: 5, y: 1 })?.id;
  const towardsFarWall = createRay([1.5, 1.5, 10], [0, 0, -1]);

  test('a ray from above selects the floor of the room', () => {
    const surface = buildHomeScene([floor]).pickSurface(createRay([5, 10, 1], [0, -1, 0]));
    expect(surface).toEqual({ kind: 'floor', floorId: floor.id, roomId: rightRoomId });
  });

  test('a ray passes over the lowered near wall to the far wall', () => {
    expect(buildHomeScene([floor]).pickSurface(towardsFarWall)).toMatchObject({
      kind: 'wall',
      roomId: leftRoomId,
    });
  });

  test('the same ray meets the outside of that wall once the camera has orbited away from it', () => {
    const home = buildHomeScene([floor]);
    home.prepareFrame(createOrbitCamera(180));
    expect(home.pickSurface(towardsFarWall)).toMatchObject({ kind: 'wall', roomId: null });
  });

  test('each side of a partition belongs to its own room', () => {
    const home = buildHomeScene([floor]);
    const surfaces = [createRay([1, 0.5, 1], [1, 0, 0]), createRay([5, 0.5, 1], [-1, 0, 0])].map(
      home.pickSurface,
    );
    expect(surfaces.map((surface) => surface?.roomId)).toEqual([leftRoomId, rightRoomId]);
  });

  test('the cap of an outer wall selects its indoor side', () => {
    const surface = buildHomeScene([floor]).pickSurface(createRay([1.5, 10, 3.07], [0, -1, 0]));
    expect(surface).toMatchObject({ kind: 'wall', roomId: leftRoomId });
  });

  test('hidden walls are not picked', () => {
    expect(buildHomeScene([floor], { areWallsHidden: true }).pickSurface(towardsFarWall)).toBeNull();
  });

  test('the upper floor hides the one below it in the whole house', () => {
    const floors = stackRectangles();
    const surface = buildHomeScene(floors, { showsAllFloors: true }).pickSurface(
      createRay([2, 10, 1], [0, -1, 0]),
    );
    expect(surface?.floorId).toBe(floors[1].id);
  });
});

describe('bounds', () => {
  test('an upper floor shown alone stays at its elevation', () => {
    const floors = stackRectangles();
    const { min, max } = buildHomeScene(floors, { activeFloorId: floors[1].id }).getBounds();
    expect([min.y, max.y]).toEqual([2.32, 5]);
  });

  test('the whole house runs from the lowest slab to the top of the highest walls', () => {
    const { min, max } = buildHomeScene(stackRectangles(), { showsAllFloors: true }).getBounds();
    expect([min.y, max.y]).toEqual([-0.18, 5]);
  });

  test('an empty floor has empty bounds', () => {
    expect(buildHomeScene([createFloor()]).getBounds().isEmpty()).toBe(true);
  });
});

describe('updates', () => {
  test('orbiting and hiding the walls rebuild nothing', () => {
    const floors = [buildTypicalFloor()];
    const home = buildHomeScene(floors);
    const geometryIds = getGeometryIds(home);
    home.prepareFrame(createOrbitCamera(120));
    home.update(getSceneOptions(floors, { areWallsHidden: true }));
    expect(getGeometryIds(home)).toEqual(geometryIds);
  });

  test('a new material on the lower floor leaves the upper floor as it is', () => {
    const [lower, upper] = stackRectangles();
    const home = buildHomeScene([lower, upper], { activeFloorId: upper.id });
    const geometryIds = getGeometryIds(home);
    const edited = unwrapFloor(
      setFloorMaterial(lower, { roomId: lower.rooms[0].id, materialId: 'concrete' }),
    );
    home.update(getSceneOptions([edited, upper], { activeFloorId: upper.id }));
    expect(getGeometryIds(home)).toEqual(geometryIds);
  });

  test('a highlighted floor keeps its outline through a change of material', () => {
    const floor = buildRectangleFloor(4, 3);
    const roomId = floor.rooms[0].id;
    const home = buildHomeScene([floor]);
    home.setHighlight([{ kind: 'floor', floorId: floor.id, roomId }]);
    home.update(getSceneOptions([unwrapFloor(setFloorMaterial(floor, { roomId, materialId: 'concrete' }))]));
    expect(getDrawnMeshes(home).map(({ name }) => name)).toContain('highlight');
  });

  test('a replaced floor is released after the next frame', () => {
    const floor = buildRectangleFloor(4, 3);
    const home = buildHomeScene([floor]);
    const onDispose = watchDisposals(home);
    home.update(getSceneOptions([{ ...floor, wallHeight: 3 }]));
    Reflect.apply(home.scene.onAfterRender, home.scene, []);
    expect(onDispose).toHaveBeenCalledTimes(3);
  });

  test('dispose releases every geometry', () => {
    const home = buildHomeScene([buildTypicalFloor()], { mode: 'walk' });
    const onDispose = watchDisposals(home);
    home.dispose();
    expect(onDispose).toHaveBeenCalledTimes(5);
  });
});
