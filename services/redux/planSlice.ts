import { createSlice, original } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { MAX_UNDO_STEP_COUNT } from '@/constants/limits';
import { replaceFloor } from '@/domain/plan';
import type { Floor, Plan } from '@/domain/plan/types';

/** What a committed edit did. The tutorial ticks on these. */
export type EditKind =
  | 'drawRectangleRoom'
  | 'drawFreeRoom'
  | 'drawWall'
  | 'typeWallLength'
  | 'editWall'
  | 'editRoom'
  | 'addOpening'
  | 'editOpening'
  | 'addFurniture'
  | 'moveFurniture'
  | 'rotateFurniture'
  | 'resizeFurniture'
  | 'editFurniture'
  | 'changeMaterial'
  | 'editFloor';

type PlanState = {
  plans: Plan[];
  openPlanId: string | null;
  /** Snapshots of the open plan, oldest first. They share every unchanged record. */
  past: Plan[];
  future: Plan[];
};

/** Adds and removes whole plans. */
export type PlanListChange = { addedPlan?: Plan; removedPlanIds: string[] };

type Timestamped<Payload> = PayloadAction<Payload & { timestamp: string }>;

const initialState: PlanState = { plans: [], openPlanId: null, past: [], future: [] };

function addTimestamp<Payload extends object>(payload: Payload) {
  return { payload: { ...payload, timestamp: new Date().toISOString() } };
}

/** Reducers work on the plain state: an Immer draft of a plan would proxy every record that they read. */
function getPlainState(draft: PlanState): PlanState {
  return original(draft) ?? draft;
}

export function findOpenPlan(state: PlanState): Plan | null {
  return state.plans.find((plan) => plan.id === state.openPlanId) ?? null;
}

export function applyPlanListChange(plans: Plan[], { addedPlan, removedPlanIds }: PlanListChange): Plan[] {
  const keptPlans = plans.filter((plan) => !removedPlanIds.includes(plan.id));
  return addedPlan ? [...keptPlans, addedPlan] : keptPlans;
}

/** Renaming is not an undo step, so a snapshot never restores an earlier name. */
function restoreSnapshot(plans: Plan[], snapshot: Plan, updatedAt: string): Plan[] {
  return plans.map((plan) => (plan.id === snapshot.id ? { ...snapshot, name: plan.name, updatedAt } : plan));
}

function commitEdit(state: PlanState, timestamp: string, edit: (plan: Plan) => Plan): PlanState {
  const plan = findOpenPlan(state);
  if (!plan) return state;
  return {
    ...state,
    plans: restoreSnapshot(state.plans, edit(plan), timestamp),
    past: [...state.past, plan].slice(-MAX_UNDO_STEP_COUNT),
    future: [],
  };
}

export const planSlice = createSlice({
  name: 'plan',
  initialState,
  reducers: {
    plansLoaded: (_draft, action: PayloadAction<Plan[]>) => ({ ...initialState, plans: action.payload }),
    planListChanged: (draft, action: PayloadAction<PlanListChange>) => {
      const state = getPlainState(draft);
      return { ...state, plans: applyPlanListChange(state.plans, action.payload) };
    },
    planOpened: (draft, { payload: planId }: PayloadAction<string>) => {
      const state = getPlainState(draft);
      return planId === state.openPlanId ? state : { ...state, openPlanId: planId, past: [], future: [] };
    },
    planRenamed: {
      prepare: addTimestamp<{ planId: string; name: string }>,
      reducer: (draft, { payload }: Timestamped<{ planId: string; name: string }>) => {
        const state = getPlainState(draft);
        const plans = state.plans.map((plan) =>
          plan.id === payload.planId ? { ...plan, name: payload.name, updatedAt: payload.timestamp } : plan,
        );
        return { ...state, plans };
      },
    },
    floorEdited: {
      prepare: addTimestamp<{ floor: Floor; editKind: EditKind }>,
      reducer: (draft, { payload }: Timestamped<{ floor: Floor; editKind: EditKind }>) =>
        commitEdit(getPlainState(draft), payload.timestamp, (plan) => replaceFloor(plan, payload.floor)),
    },
    planEdited: {
      prepare: addTimestamp<{ plan: Plan }>,
      reducer: (draft, { payload }: Timestamped<{ plan: Plan }>) =>
        commitEdit(getPlainState(draft), payload.timestamp, () => payload.plan),
    },
    editUndone: {
      prepare: () => addTimestamp({}),
      reducer: (draft, { payload }: Timestamped<object>) => {
        const state = getPlainState(draft);
        const plan = findOpenPlan(state);
        if (!plan || state.past.length === 0) return state;
        return {
          ...state,
          plans: restoreSnapshot(state.plans, state.past[state.past.length - 1], payload.timestamp),
          past: state.past.slice(0, -1),
          future: [plan, ...state.future],
        };
      },
    },
    editRedone: {
      prepare: () => addTimestamp({}),
      reducer: (draft, { payload }: Timestamped<object>) => {
        const state = getPlainState(draft);
        const plan = findOpenPlan(state);
        if (!plan || state.future.length === 0) return state;
        return {
          ...state,
          plans: restoreSnapshot(state.plans, state.future[0], payload.timestamp),
          past: [...state.past, plan],
          future: state.future.slice(1),
        };
      },
    },
  },
});

export const {
  plansLoaded,
  planListChanged,
  planOpened,
  planRenamed,
  floorEdited,
  planEdited,
  editUndone,
  editRedone,
} = planSlice.actions;
