import { deletionLockOf } from '@/domain/access';
import { isoTime } from '@/domain/dates';
import { Problem } from '@/domain/problems';
import { evidenceInput, mediaTypes } from '@/domain/schemas/evidence';
import { evidenceKindLabels } from '@/domain/wording';
import type { Sql } from '../db/database';
import { enqueue, findItems, removeItems } from '../db/outbox';
import { keyOf, type Item } from '../db/outboxItem';
import { readAudit, readUnit } from '../db/serverCopy';
import type { Capture, MediaFolder } from '../ports';
import { belongingTo, questionOf, valid, type WorkContext } from './context';
import type { EvidenceTarget } from './views';

/** A file that cannot be removed now is swept at the next start. */
export async function removeFiles(
  media: MediaFolder,
  items: readonly Pick<Item, 'localPath'>[],
): Promise<void> {
  for (const { localPath } of items) if (localPath) await media.remove(localPath).catch(() => undefined);
}

/**
 * A capture is kept even if its section was sealed, or its audit taken away, while the camera was open:
 * the server then holds it as late work.
 */
async function placeIn(sql: Sql, { store }: WorkContext, target: EvidenceTarget) {
  if ('draftKey' in target) return { state: 'draft' as const, parent: target.draftKey, about: 'issue' };
  if (!(await readAudit(sql, target.auditId))) return { about: 'question' };
  const { sectionId, text } = questionOf(await store.viewOf(sql, target.auditId), target.questionId);
  return { sectionId, about: text };
}

/** The file is in place and hashed before its record is written, so a record always has a file. */
export async function addEvidence(
  context: WorkContext,
  target: EvidenceTarget,
  capture: Capture,
): Promise<string> {
  const { store, stamper, media } = context;
  const id = context.newId();
  const key = keyOf('evidence', id);
  const capturedAt = store.now();
  const stamping = stamper.stampAt(capturedAt);
  const mimeType = valid(evidenceInput.shape.mimeType, capture.mimeType);
  const file = await media.keep(capture, `${id}.${mediaTypes[capture.kind][mimeType] ?? 'bin'}`);
  try {
    await store.write(async (sql) => {
      const questionId = 'questionId' in target ? target.questionId : undefined;
      const record = {
        ...capture,
        ...file,
        ...stamping.stamp,
        id,
        questionId,
        capturedAt: isoTime(capturedAt),
      };
      const { about, ...place } = await placeIn(sql, context, target);
      await enqueue(sql, {
        key,
        kind: 'evidence',
        auditId: target.auditId,
        unitName: (await readUnit(sql, target.unitId))?.name ?? '',
        title: `${evidenceKindLabels[capture.kind]}: ${about}`,
        localPath: file.localPath,
        payload: valid(evidenceInput, record),
        ...place,
      });
      stamping.follow(key);
    });
  } catch (error) {
    const isRecorded = (await store.use((sql) => findItems(sql, 'key = ?', key))).length > 0;
    if (!isRecorded) await removeFiles(media, [file]);
    throw error;
  }
  context.onQueued();
  return id;
}

/** The file stays until the server confirms: a colleague may have sealed the section with it meanwhile. */
export async function deleteEvidence(
  context: WorkContext,
  auditId: string,
  evidenceId: string,
): Promise<void> {
  const { store, media } = context;
  const drafts = await store.write(async (sql) => {
    const onForm = await findItems(sql, `key = ? AND state = 'draft'`, keyOf('evidence', evidenceId));
    if (onForm.length > 0) return removeItems(sql, onForm).then(() => onForm);

    const view = await store.viewOf(sql, auditId);
    const item = view.evidence.find(({ id }) => id === evidenceId);
    if (!item) return [];
    const question = item.questionId === null ? undefined : questionOf(view, item.questionId);
    const sectionId = question?.sectionId ?? null;
    const lock = deletionLockOf(view.audit, item, sectionId, store.settings.me.id);
    if (lock) throw new Problem(lock);
    const title = `${evidenceKindLabels[item.kind]}: ${question?.text ?? view.audit.templateName}`;
    const key = keyOf('deletion', evidenceId);
    await enqueue(sql, {
      key,
      kind: 'deletion',
      ...belongingTo(view),
      sectionId,
      title,
      payload: { evidenceId },
    });
    return [];
  });
  await removeFiles(media, drafts);
  context.onQueued();
}
