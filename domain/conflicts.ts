import type { Answer } from './schemas/answer';

export interface Edit {
  deviceId: string;
  seq: number;
  /** Milliseconds since the epoch. */
  answeredAt: number;
}

/** One device's edits follow `seq`. Between devices the newest wins, and on a tie the greater id. */
export function supersedes(incoming: Edit, standing: Edit): boolean {
  if (incoming.deviceId === standing.deviceId) return incoming.seq > standing.seq;
  if (incoming.answeredAt !== standing.answeredAt) return incoming.answeredAt > standing.answeredAt;
  return incoming.deviceId > standing.deviceId;
}

type Content = Pick<Answer, 'value' | 'remark'>;

/** Whether the edit that lost says something that the one that won does not. */
export const belongsInHistory = (loser: Content, winner: Content): boolean =>
  loser.value !== winner.value || (Boolean(loser.remark) && loser.remark !== winner.remark);

/** An edit is stamped later than the value it replaces, whatever the clocks say. */
export const editTime = (now: number, replaced: Pick<Answer, 'answeredAt'> | undefined): number =>
  replaced ? Math.max(now, Date.parse(replaced.answeredAt) + 1) : now;
