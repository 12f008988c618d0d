import {
  entryPoint,
  signedIn,
  type Credentials,
  type EntryPoint,
  type SignedIn,
} from '@/domain/schemas/auth';
import { sameOriginUrl } from './address';
import { readReply } from './reply';
import type { Transport } from './transport';

export async function findEntryPoint(transport: Transport, code: string): Promise<EntryPoint> {
  return readReply(entryPoint, await transport.send({ method: 'POST', path: '/auth/org', json: { code } }));
}

export async function signInAt(
  transport: Transport,
  entry: EntryPoint,
  credentials: Credentials,
): Promise<SignedIn> {
  const path = sameOriginUrl(transport.baseUrl, entry.signInUrl);
  return readReply(signedIn, await transport.send({ method: 'POST', path, json: credentials }));
}
