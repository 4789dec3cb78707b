import { floorEdited } from '../planSlice';
import type { EditKind } from '../planSlice';
import { activityOccurred, tutorialTaskCompleted } from '../settingsSlice';
import type { Activity } from '../settingsSlice';
import { findTutorialTask } from '../tutorialTasks';
import type { AppThunk, StartListening } from '../types';

function tickTask(event: EditKind | Activity): AppThunk {
  return (dispatch, getState) => {
    const task = findTutorialTask(event);
    if (task && getState().settings.isTutorialVisible) dispatch(tutorialTaskCompleted(task));
  };
}

export function startTutorialTicking(startListening: StartListening): void {
  startListening({
    actionCreator: floorEdited,
    effect: (action, { dispatch }) => dispatch(tickTask(action.payload.editKind)),
  });
  startListening({
    actionCreator: activityOccurred,
    effect: (action, { dispatch }) => dispatch(tickTask(action.payload)),
  });
}
