import { createFoldStore } from '@/services/windowLayout/foldStore';
import type { Fold, WindowLayout } from '@/services/windowLayout/types';

const HINGE_WIDTH = 26;

/** The hinge halves the window's longer side, as on a dual-screen phone. */
function getCenteredFold(width: number, height: number): Fold {
  return width > height
    ? {
        x: (width - HINGE_WIDTH) / 2,
        y: 0,
        width: HINGE_WIDTH,
        height,
        orientation: 'vertical',
        isSeparating: true,
      }
    : {
        x: 0,
        y: (height - HINGE_WIDTH) / 2,
        width,
        height: HINGE_WIDTH,
        orientation: 'horizontal',
        isSeparating: true,
      };
}

/** With `hasHinge`, reports a hinge and draws it over the page. */
export function createSimulatedWindowLayout(hasHinge: boolean): WindowLayout {
  const foldStore = createFoldStore();
  if (!hasHinge) return foldStore;

  const hingeElement = document.body.appendChild(document.createElement('div'));
  function updateHinge(): void {
    const fold = getCenteredFold(window.innerWidth, window.innerHeight);
    hingeElement.style.cssText = `position:fixed;z-index:1;background:#111;left:${fold.x}px;top:${fold.y}px;width:${fold.width}px;height:${fold.height}px`;
    foldStore.setFold(fold);
  }
  window.addEventListener('resize', updateHinge);
  updateHinge();
  return foldStore;
}
