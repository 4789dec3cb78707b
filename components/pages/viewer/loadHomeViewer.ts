import type * as HomeViewerModule from './HomeViewer';

export function loadHomeViewer(): typeof HomeViewerModule {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would evaluate three at start-up
  return require('./HomeViewer');
}
