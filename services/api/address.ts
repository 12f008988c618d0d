import { Problem } from '@/domain/problems';

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** The API's base URL for an address as a person types it. Plain HTTP is for loopback alone. */
export function baseUrlFor(typed: string, { allowPlainHttp = false } = {}): string {
  const address = typed.trim();
  let url: URL;
  try {
    url = new URL(address.includes('://') ? address : `https://${address}`);
  } catch {
    throw new Problem('invalid_value', 'Enter an address such as https://audit.example.com.');
  }
  const mayBePlain = allowPlainHttp || LOOPBACK.test(url.hostname);
  if (url.protocol !== 'https:' && !(url.protocol === 'http:' && mayBePlain)) {
    throw new Problem(
      'invalid_value',
      'The address must start with https://, so that your data is encrypted.',
    );
  }
  return `${url.origin}${url.pathname.replace(/\/*$/, '').replace(/\/api$/, '')}/api`;
}

/** Resolves an address that the server gave. A password or token goes to no other origin. */
export function sameOriginUrl(baseUrl: string, given: string): string {
  const { origin } = new URL(baseUrl);
  const url = new URL(given, `${origin}/`);
  if (url.origin !== origin) {
    throw new Problem(
      'forbidden',
      `The server pointed to another address (${url.origin}), which is not trusted.`,
    );
  }
  return url.href;
}
