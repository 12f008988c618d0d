import type { AnswerInput } from '@/domain/schemas/answer';
import type { AssignmentResponseInput } from '@/domain/schemas/audit';
import type { EvidenceInput } from '@/domain/schemas/evidence';
import type { IssueFields, ResponseKind } from '@/domain/schemas/issue';

export interface Payloads {
  assignment: AssignmentResponseInput;
  start: { startedAt: string };
  answer: Omit<AnswerInput, 'seq'>;
  evidence: EvidenceInput;
  deletion: { evidenceId: string };
  issue: IssueFields & { id: string; unitId: string; questionId: string | null; createdAt: string };
  response: { id: string; kind: ResponseKind; text: string; createdAt: string };
  section: { submittedAt: string };
  submit: { takenAt: string };
  noticeRead: { id: string };
}
export type ItemKind = keyof Payloads;

/**
 * - `draft`: evidence on a form that has not been saved.
 * - `pending`: to be sent.
 * - `failed`: refused, until the user retries or discards it.
 * - `sent`: acknowledged, and still laid over the server's copy.
 * - `settled`: a later pull has brought it back. Kept in case the server is restored from a backup.
 */
export type ItemState = 'draft' | 'pending' | 'failed' | 'sent' | 'settled';

export interface ItemError {
  code: string;
  detail: string;
  /** The server holds it as late work. */
  kept?: boolean;
  questionIds?: string[];
}

export interface ItemFields {
  key: string;
  auditId: string;
  /** The section whose submission waits for this item. */
  sectionId: string | null;
  issueId: string | null;
  /** For evidence, the key of the issue, response or draft that carries it. */
  parent: string | null;
  localPath: string | null;
  /** With `unitName`, how Pending uploads names the item, even once its audit has left the phone. */
  title: string;
  unitName: string;
  state: ItemState;
}

export type ItemOf<Kind extends ItemKind> = ItemFields & {
  seq: number;
  kind: Kind;
  payload: Payloads[Kind];
  /** For evidence: 1 once the server has the record, and only the file remains. */
  recorded: 0 | 1;
  attempts: number;
  error: ItemError | null;
};
export type Item = { [Kind in ItemKind]: ItemOf<Kind> }[ItemKind];

export const keyOf = (kind: ItemKind, ...ids: string[]): string => [kind, ...ids].join(':');

export const ofKind = <Kind extends ItemKind>(items: readonly Item[], kind: Kind) =>
  items.filter((item) => item.kind === kind) as ItemOf<Kind>[];

/** Whether the item is laid over the server's copy. */
export const isInEffect = (item: Pick<Item, 'state'>): boolean =>
  item.state === 'pending' || item.state === 'sent';

/** The question of an answer or evidence record that the server turned down. */
export function refusedQuestionOf(item: Item): string | undefined {
  const isRecord =
    item.kind === 'answer' || (item.kind === 'evidence' && (!item.recorded || item.error?.kept));
  return (isRecord && item.state === 'failed' && item.payload.questionId) || undefined;
}
