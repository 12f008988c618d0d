import { randomUUID } from 'node:crypto';
import type { Audit } from '@/domain/schemas/audit';
import type { Notice } from '@/domain/schemas/pull';
import type { Change } from '../db/change';
import { inSlices } from '../db/rows';
import { unitById } from '../units/store';

export type Message = Pick<Notice, 'kind' | 'text' | 'auditId' | 'issueId'>;

/** How notices leave the server. It is called inside the change, which may still roll back. */
export interface Notifier {
  send(change: Change, userIds: readonly string[], message: Message): Promise<void>;
}

/** Keeps each notice in the database, from where its user's next pull delivers it. */
export const pullNotifier: Notifier = {
  send: ({ db, caller, revision, at }, userIds, message) =>
    inSlices(userIds, (slice) =>
      db.insertInto('notices').values(
        slice.map((userId) => ({
          ...message,
          id: randomUUID(),
          orgId: caller.orgId,
          userId,
          createdAt: at,
          read: 0,
          revision,
        })),
      ),
    ),
};

interface Announcement {
  kind: string;
  to: readonly (string | null)[];
  /** A full sentence around the audit's name, which reads "Cash handling at Harbour branch". */
  text: (auditName: string) => string;
  issueId?: string;
}

/** Tells people about an audit: each of them once, and nobody of their own act. */
export async function notify(
  change: Change,
  audit: Pick<Audit, 'id' | 'unitId' | 'templateName'>,
  { kind, to, text, issueId }: Announcement,
): Promise<void> {
  const { db, caller, server } = change;
  const userIds = [...new Set(to)].filter((id): id is string => id !== null && id !== caller.id);
  if (userIds.length === 0) return;
  const unit = await unitById(db, caller.orgId, audit.unitId);
  const sentence = text(`${audit.templateName} at ${unit.name}`);
  await server.notifier.send(change, userIds, {
    kind,
    text: sentence,
    auditId: audit.id,
    issueId: issueId ?? null,
  });
}
