import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Queue } from '@/services/work/queue';

export interface QueueState extends Queue {
  /** Work is unsent, and the browser has not promised to keep its storage. */
  atRisk: boolean;
}

const initialState: QueueState = { total: 0, failed: 0, countByAudit: {}, items: [], atRisk: false };

/** Pending uploads as listed. SQLite holds the truth, and this is rebuilt from it at every start. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: { queueRead: (_, { payload }: PayloadAction<QueueState>) => payload },
});

export const { queueRead } = queueSlice.actions;
