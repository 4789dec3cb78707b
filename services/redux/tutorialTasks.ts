import type { EditKind } from './planSlice';
import type { Activity, TutorialKey } from './settingsSlice';

export const TUTORIAL_KEYS: TutorialKey[] = ['tutorial2d', 'tutorial3d'];

/** The tasks of each tutorial, in order, and the events that complete each. */
export const TUTORIAL_TASKS = {
  tutorial2d: [
    { id: 'drawRectangle', events: ['drawRectangleRoom'] },
    { id: 'drawFreeShape', events: ['drawFreeRoom'] },
    { id: 'typeLength', events: ['typeWallLength'] },
    { id: 'addOpening', events: ['addOpening'] },
    { id: 'addFurniture', events: ['addFurniture'] },
    { id: 'transformFurniture', events: ['rotateFurniture', 'resizeFurniture'] },
  ],
  tutorial3d: [
    { id: 'orbit', events: ['orbit'] },
    { id: 'hideWalls', events: ['hideWalls'] },
    { id: 'changeMaterial', events: ['changeMaterial'] },
    { id: 'walk', events: ['walk'] },
    { id: 'lookAround', events: ['lookAround'] },
    { id: 'passDoor', events: ['passDoor'] },
  ],
} as const satisfies Record<TutorialKey, { id: string; events: (EditKind | Activity)[] }[]>;

export type TutorialTaskId = (typeof TUTORIAL_TASKS)[TutorialKey][number]['id'];

export function findTutorialTask(
  event: EditKind | Activity,
): { tutorialKey: TutorialKey; taskIndex: number } | null {
  for (const tutorialKey of TUTORIAL_KEYS) {
    const taskIndex = TUTORIAL_TASKS[tutorialKey].findIndex(({ events }) =>
      events.some((name) => name === event),
    );
    if (taskIndex >= 0) return { tutorialKey, taskIndex };
  }
  return null;
}
