import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { User } from '@/domain/schemas/organisation';
import type { Sql } from '@/services/db/database';
import { readPeople, readUnits } from '@/services/db/serverCopy';
import { session } from '@/services/session';
import type { Draft } from '@/services/work/drafts';
import * as lists from '@/services/work/lists';
import { listUnreadNotices } from '@/services/work/notices';
import { resultOf, type Failure } from './failure';

type Read<Data, Argument> = (sql: Sql, me: User, argument: Argument) => Promise<Data>;

const run = <Data, Argument>(read: Read<Data, Argument>, argument: Argument) =>
  resultOf(() => {
    const { store } = session.workspace;
    return store.readAside((sql) => read(sql, store.settings.me, argument));
  });

/** Lists read from SQLite. They are apart from `serverApi`, so that none waits for the network to refresh. */
export const localApi = createApi({
  reducerPath: 'local',
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: ['data'],
  endpoints: (build) => {
    const reading = <Data, Argument = void>(read: Read<Data, Argument>) =>
      build.query<Data, Argument>({ queryFn: (argument) => run(read, argument), providesTags: ['data'] });
    // These can be long, so a screen reads them again only while it is in front, by naming a newer version.
    const listing = <Data, Argument = void>(read: Read<Data, Argument>) =>
      build.query<Data, { version: number; argument: Argument }>({
        queryFn: ({ argument }) => run(read, argument),
        keepUnusedDataFor: 0,
      });
    return {
      upcoming: listing(lists.listUpcoming),
      past: listing(lists.listPast),
      awaitingReview: listing(lists.listAwaitingReview),
      issues: listing(lists.listIssues),
      issue: reading((sql, me, id: string) => lists.readIssueView(sql, id, me)),
      people: reading(readPeople),
      units: reading(readUnits),
      notices: reading(listUnreadNotices),
      draft: build.query<Draft, { draftKey: string; unitId: string }>({
        queryFn: ({ draftKey, unitId }) => resultOf(() => session.workspace.work.readDraft(draftKey, unitId)),
        providesTags: ['data'],
        keepUnusedDataFor: 0,
      }),
    };
  },
});
