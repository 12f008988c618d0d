import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AnswerChange } from '@/services/work/answering';

export interface SaveFailure {
  message: string;
  change: AnswerChange;
  /** The device failed, not the change: the same one may yet be saved. */
  canRetry: boolean;
}

export const saveFailureKey = (auditId: string, questionId: string) => `${auditId}:${questionId}`;

/** Changes that could not be saved. They are here and not in their row, which the list reuses. */
export const saveFailuresSlice = createSlice({
  name: 'saveFailures',
  initialState: {} as Record<string, SaveFailure | undefined>,
  reducers: {
    saveEnded(state, { payload }: PayloadAction<{ key: string; failure?: SaveFailure }>) {
      state[payload.key] = payload.failure;
    },
  },
});

export const { saveEnded } = saveFailuresSlice.actions;
