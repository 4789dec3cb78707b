import { memoizeByLatestArgument } from '@/utils/memoize';
import { areTransformsEqual } from './viewTransform';
import type { ViewTransform } from './viewTransform';

/**
 * Caches `compute` for each immutable `key`, at the last transform used with it. The domain keeps the identity
 * of unchanged shapes, so an edit recomputes only those that it touched.
 */
export function memoizeByTransform<Key extends object, Value>(
  compute: (key: Key, transform: ViewTransform) => Value,
): (key: Key, transform: ViewTransform) => Value {
  return memoizeByLatestArgument(compute, areTransformsEqual);
}
