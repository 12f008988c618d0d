import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { IssueStatus } from '@/domain/schemas/issue';
import type { User } from '@/domain/schemas/organisation';
import type { Sql } from '@/services/db/database';
import { readPeople, readUnits } from '@/services/db/serverCopy';
import { session } from '@/services/session';
import type { Draft } from '@/services/work/drafts';
import * as lists from '@/services/work/lists';
import { resultOf, type Failure } from './failure';

/** Lists read from SQLite. They are apart from `serverApi`, so that none waits for the network to refresh. */
export const localApi = createApi({
  reducerPath: 'local',
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: ['data'],
  endpoints: (build) => {
    const reading = <Data, Argument = void>(
      read: (sql: Sql, me: User, argument: Argument) => Promise<Data>,
    ) =>
      build.query<Data, Argument>({
        queryFn: (argument) =>
          resultOf(() => {
            const { store } = session.workspace;
            return store.use((sql) => read(sql, store.settings.me, argument));
          }),
        providesTags: ['data'],
      });
    return {
      upcoming: reading(lists.listUpcoming),
      past: reading(lists.listPast),
      awaitingReview: reading(lists.listAwaitingReview),
      issues: reading((sql, me, statuses: readonly IssueStatus[]) => lists.listIssues(sql, me, statuses)),
      issue: reading((sql, me, id: string) => lists.readIssueView(sql, id, me)),
      people: reading(readPeople),
      units: reading(readUnits),
      notices: reading(lists.listUnreadNotices),
      draft: build.query<Draft, { draftKey: string; unitId: string }>({
        queryFn: ({ draftKey, unitId }) => resultOf(() => session.workspace.work.readDraft(draftKey, unitId)),
        providesTags: ['data'],
        keepUnusedDataFor: 0,
      }),
    };
  },
});
