import { createBoundedCache } from './createBoundedCache';

describe('createBoundedCache', () => {
  it('returns the stored value for a known key', () => {
    const getCached = createBoundedCache<string>(2);
    getCached('a', () => 'first');

    expect(getCached('a', () => 'second')).toBe('first');
  });

  it('evicts the oldest key when it is full', () => {
    const getCached = createBoundedCache<string>(2);
    ['a', 'b', 'c'].forEach((key) => getCached(key, () => 'stored'));

    expect(['b', 'c', 'a'].map((key) => getCached(key, () => 'recomputed'))).toEqual([
      'stored',
      'stored',
      'recomputed',
    ]);
  });
});
