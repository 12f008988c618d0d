import { COOKIE_SESSION_HEADER } from '@/domain/schemas/auth';
import type { Fetch } from '../api/transport';

export const deviceFetch: Fetch = (url, { method, headers, body, signal }) =>
  fetch(url, {
    method,
    headers: { ...headers, [COOKIE_SESSION_HEADER]: '1' },
    body,
    signal,
    redirect: 'manual',
    cache: 'no-store',
  });
