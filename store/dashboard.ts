import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Dashboard } from '@/domain/schemas/dashboard';

export const dashboardSlice = createSlice({
  name: 'dashboard',
  initialState: { data: null as Dashboard | null },
  reducers: { dashboardCached: (_, { payload }: PayloadAction<Dashboard>) => ({ data: payload }) },
});

export const { dashboardCached } = dashboardSlice.actions;
