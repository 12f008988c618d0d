import { combineReducers, configureStore, createAction, type UnknownAction } from '@reduxjs/toolkit';
import { dashboardSlice } from './dashboard';
import { localApi } from './localApi';
import { openAudits } from './openAudits';
import { queueSlice } from './queue';
import { saveFailuresSlice } from './saveFailures';
import { serverApi } from './serverApi';
import { sessionSlice } from './session';
import { syncSlice } from './sync';

const combined = combineReducers({
  session: sessionSlice.reducer,
  sync: syncSlice.reducer,
  queue: queueSlice.reducer,
  dashboard: dashboardSlice.reducer,
  openAudits,
  saveFailures: saveFailuresSlice.reducer,
  [localApi.reducerPath]: localApi.reducer,
  [serverApi.reducerPath]: serverApi.reducer,
});
export type RootState = ReturnType<typeof combined>;

export const userDataCleared = createAction('userDataCleared');

export const rootReducer = (state: RootState | undefined, action: UnknownAction): RootState =>
  combined(state && userDataCleared.match(action) ? { session: state.session } : state, action);

export const store = configureStore({
  reducer: rootReducer,
  // Both checks walk the whole state on each action, which a long checklist cannot afford.
  middleware: (defaults) =>
    defaults({ serializableCheck: false, immutableCheck: false }).concat(
      localApi.middleware,
      serverApi.middleware,
    ),
});
