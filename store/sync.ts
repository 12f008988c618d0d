import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Notice } from '@/domain/schemas/pull';
import type { LinkState } from '@/services/sync/engine';

interface SyncState {
  link: LinkState;
  /** The fraction sent of each file that is on its way. */
  uploads: Record<string, number | undefined>;
  incomingNotice: Notice | null;
  /** Rises with each change to the database other than an answer. */
  dataVersion: number;
}

const initialState: SyncState = {
  link: { syncing: false, failure: null, blockedBy: null, lastSyncAt: null },
  uploads: {},
  incomingNotice: null,
  dataVersion: 0,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    dataChanged(state) {
      state.dataVersion += 1;
    },
    linkChanged(state, { payload }: PayloadAction<LinkState>) {
      state.link = payload;
    },
    uploadMoved(state, { payload }: PayloadAction<{ evidenceId: string; fraction: number | null }>) {
      if (payload.fraction === null) delete state.uploads[payload.evidenceId];
      else state.uploads[payload.evidenceId] = Math.floor(payload.fraction * 100) / 100;
    },
    noticeShown(state, { payload }: PayloadAction<Notice | null>) {
      state.incomingNotice = payload;
    },
  },
});

export const { dataChanged, linkChanged, uploadMoved, noticeShown } = syncSlice.actions;
