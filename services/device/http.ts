import { fetch } from 'expo/fetch';
import type { Fetch } from '../api/transport';

/** React Native's own fetch follows redirects and keeps cookies, whatever it is told. */
export const deviceFetch: Fetch = (url, { method, headers, body, signal }) =>
  fetch(url, {
    method,
    headers,
    body: body ?? undefined,
    signal: signal ?? undefined,
    redirect: 'manual',
    credentials: 'omit',
  });
