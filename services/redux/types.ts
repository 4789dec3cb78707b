import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';
import type { PlanRepository } from '../storage/planRepository';
import type { Services } from '../types';
import type { RootState } from './rootReducer';

export type { RootState };
export type ThunkExtra = { services: Services; planRepository: PlanRepository };
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;
