import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DayPlanRequest } from '@waypost/domain/day-plan';
import type { Point } from '@waypost/domain/geo';

/** The settings of a day plan that rarely change from one day to the next. */
export interface PlanPreferences extends Omit<DayPlanRequest, 'date' | 'employeeIds'> {
  startPoint: (Point & { address: string }) | null;
}

const initialState: { lastUsed: Partial<PlanPreferences> } = { lastUsed: {} };

export const planPreferencesSlice = createSlice({
  name: 'planPreferences',
  initialState,
  reducers: {
    planPreferencesUsed(state, { payload }: PayloadAction<PlanPreferences>) {
      state.lastUsed = payload;
    },
  },
  selectors: { selectPlanPreferences: (state) => state.lastUsed },
});

export const { planPreferencesUsed } = planPreferencesSlice.actions;
export const { selectPlanPreferences } = planPreferencesSlice.selectors;
