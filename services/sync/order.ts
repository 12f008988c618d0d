import { keyOf, type Item } from '../db/outboxItem';

export type Stage =
  'assignment' | 'start' | 'batch' | 'deletion' | 'issue' | 'response' | 'section' | 'submit';

/** The order in which one audit's work is sent. Files follow, on their own. */
export const stages: readonly Stage[] = [
  'assignment',
  'start',
  'batch',
  'deletion',
  'issue',
  'response',
  'section',
  'submit',
];

/** Null for an item with nothing to send itself: a file, or a record that its issue carries. */
function stageOf(item: Item): Stage | null {
  if (item.kind === 'evidence') return item.recorded || item.parent !== null ? null : 'batch';
  if (item.kind === 'noticeRead') return null;
  return item.kind === 'answer' ? 'batch' : item.kind;
}

/**
 * The pending items of a stage that wait for nothing. `unsent` is one audit's pending and failed items.
 * A refused start holds nothing up: the server then keeps the answers as late work.
 */
export function readyAt(stage: Stage, unsent: readonly Item[], unstamped: ReadonlySet<string>): Item[] {
  const pending = unsent.filter((item) => item.state === 'pending');
  const pendingKeys = new Set(pending.map((item) => item.key));
  const hasPending = (...kinds: Item['kind'][]) => pending.some((item) => kinds.includes(item.kind));
  const isOpening = hasPending('assignment', 'start');
  const carriesUnstamped = (item: Item) =>
    pending.some(({ parent, key }) => parent === item.key && unstamped.has(key));

  function waits(item: Item): boolean {
    switch (item.kind) {
      case 'start':
        return hasPending('assignment');
      case 'answer':
        return isOpening || unstamped.has(item.key);
      case 'evidence':
        return isOpening || unstamped.has(item.key) || pendingKeys.has(keyOf('deletion', item.payload.id));
      case 'issue':
        return carriesUnstamped(item);
      case 'response':
        return (
          carriesUnstamped(item) ||
          unsent.some(({ kind, issueId }) => kind === 'issue' && issueId === item.issueId) ||
          pending.some(
            ({ kind, issueId, seq }) => kind === 'response' && issueId === item.issueId && seq < item.seq,
          )
        );
      case 'section':
        return (
          isOpening ||
          pending.some((other) => other !== item && other.sectionId === item.sectionId && stageOf(other))
        );
      case 'submit':
        return isOpening || hasPending('section');
      default:
        return false;
    }
  }

  return pending.filter((item) => stageOf(item) === stage && !waits(item));
}
