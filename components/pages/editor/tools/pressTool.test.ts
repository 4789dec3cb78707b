import fc from 'fast-check';
import { findFloorDefect } from '@/domain/plan';
import { toolChosen } from '@/services/redux/editorSlice';
import { buildTwoRoomFloor } from '@/test/builders/floors';
import { createToolDriver } from '@/test/builders/toolDriver';

const coordinate = fc.integer({ min: -200, max: 800 }).map((centimetres) => centimetres / 100);
const path = fc.array(fc.tuple(coordinate, coordinate), { minLength: 1, maxLength: 3 });
const tool = fc.constantFrom('select', 'rectangleRoom', 'freeRoom', 'wall', 'opening');
const steps = fc.array(fc.record({ tool, paths: fc.array(path, { minLength: 1, maxLength: 6 }) }), {
  minLength: 8,
});

describe('pressTool', () => {
  it('keeps the floor valid through random touches', () => {
    const property = fc.property(steps, (randomSteps) => {
      const driver = createToolDriver('select', buildTwoRoomFloor());
      for (const step of randomSteps) {
        driver.store.dispatch(toolChosen(step.tool));
        step.paths.forEach((points) => driver.drag(...points));
        expect(findFloorDefect(driver.getState().floor)).toBeNull();
      }
    });
    fc.assert(property, { seed: 3, numRuns: 10 });
  });
});
