import { placeReadout } from './pillLayout';

const VISIBLE_BOUNDS = { minX: 0, minY: 0, maxX: 400, maxY: 600 };

function placeAt(x: number, y: number) {
  const pill = { center: { x, y }, text: '4.00 m', variant: 'solid' } as const;
  return placeReadout(pill, { x: 200, y: 300 }, VISIBLE_BOUNDS).center;
}

describe('placeReadout', () => {
  it('leaves a pill that is clear of the finger', () => {
    expect(placeAt(200, 100)).toEqual({ x: 200, y: 100 });
  });

  it('lifts a pill that is under the finger', () => {
    expect(placeAt(200, 295)).toEqual({ x: 200, y: 256 });
  });

  it('moves a pill below the finger sideways', () => {
    expect(placeAt(190, 330).y).toBe(330);
  });

  it('brings a pill back into view', () => {
    expect(placeAt(100, -50)).toEqual({ x: 100, y: 16 });
  });
});
