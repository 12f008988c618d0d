import { issue, type Issue } from '@/domain/schemas/issue';
import { serverApi } from './serverApi';

export const issueApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    setIssueOwner: build.mutation<Issue, { issueId: string; ownerId: string }>({
      query: ({ issueId, ...json }) => ({ schema: issue, method: 'PATCH', path: `/issues/${issueId}`, json }),
    }),
  }),
});
