import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { z } from 'zod';
import type { HttpRequest } from '@/services/api/transport';
import { session } from '@/services/session';
import { resultOf, type Failure } from './failure';

const baseQuery: BaseQueryFn<HttpRequest & { schema: z.ZodType }, unknown, Failure> = ({
  schema,
  ...request
}) => resultOf(() => session.workspace.api.call(schema, request));

/** What needs a connection. Each area injects its own endpoints. */
export const serverApi = createApi({ reducerPath: 'server', baseQuery, endpoints: () => ({}) });
