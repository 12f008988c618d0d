import type { z } from 'zod';
import { sectionLockOf } from '@/domain/access';
import { checklistOf } from '@/domain/checklist';
import { Problem } from '@/domain/problems';
import type { Question } from '@/domain/schemas/template';
import type { LocalStore } from '../localStore';
import type { MediaFolder } from '../ports';
import type { Stamper } from './stamper';
import type { AuditView } from './views';

export interface WorkContext {
  store: LocalStore;
  stamper: Stamper;
  media: MediaFolder;
  newId(): string;
  /** Tells the sync that there is something to send. */
  onQueued(): void;
}

/** Checks input by the schema that the server will use, so that nothing is queued only to be refused. */
export function valid<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new Problem('invalid_value', result.error.issues[0]?.message);
  return result.data;
}

export function questionOf(view: AuditView, questionId: string): Question {
  const question = view.template && checklistOf(view.template).byId.get(questionId);
  if (!question) throw new Problem('unknown_question');
  return question;
}

export function checkUnlocked(view: AuditView, sectionId: string, userId: string): void {
  const lock = sectionLockOf(view.audit, sectionId, userId);
  if (lock) throw new Problem(lock);
}

/** The fields that tie an outbox item to its audit. */
export const belongingTo = (view: AuditView) => ({ auditId: view.audit.id, unitName: view.unit?.name ?? '' });
