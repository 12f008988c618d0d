export interface Edit {
  userId: string;
  deviceId: string;
  seq: number;
  value: string | null;
  remark: string | null;
  issueDismissed: boolean;
  at: number;
}

/** What the rules say must become of one question's edits. */
export class ModelQuestion {
  standing?: Edit;
  readonly conflicts: Edit[] = [];
  /** These three are by device. */
  readonly late = new Map<string, Edit>();
  readonly newestSeen = new Map<string, Edit>();
  private readonly taken = new Map<string, { seq: number; lost: boolean }>();

  /** Gives `applied`, `lost` or the code of the refusal. */
  receive(sent: Edit, lock: string | null, mayClear: (authorId: string) => boolean): string {
    const { deviceId, seq } = sent;
    if (seq > (this.newestSeen.get(deviceId)?.seq ?? -1)) this.newestSeen.set(deviceId, sent);
    const before = this.taken.get(deviceId);
    if (before && seq <= before.seq) return seq === before.seq && before.lost ? 'lost' : 'applied';

    const kept = this.late.get(deviceId);
    const edit = kept?.seq === seq ? kept : sent;
    const { standing } = this;
    const clearsAnothers = edit.value === null && standing?.value != null && !mayClear(standing.userId);
    const refusal = lock ?? (clearsAnothers ? 'not_your_answer' : null);
    if (refusal) {
      const holdsWork = lock !== null || edit.remark !== null;
      if (holdsWork && seq > (kept?.seq ?? -1)) this.late.set(deviceId, edit);
      return refusal;
    }

    if (kept && kept.seq <= seq) this.late.delete(deviceId);
    const rival = standing?.deviceId === deviceId ? undefined : standing;
    const lost =
      rival !== undefined && (rival.at === edit.at ? rival.deviceId > deviceId : rival.at > edit.at);
    if (rival) {
      const [loser, winner] = lost ? [edit, rival] : [rival, edit];
      const saysMore =
        loser.value !== winner.value || (loser.remark !== null && loser.remark !== winner.remark);
      if (saysMore) this.conflicts.push(loser);
    }
    if (!lost) this.standing = edit;
    this.taken.set(deviceId, { seq, lost });
    return lost ? 'lost' : 'applied';
  }

  /** Whether the newest edit from a device has been applied, or has lost to a newer one. */
  hasTakenNewest = (deviceId: string) => this.taken.get(deviceId)?.seq === this.newestSeen.get(deviceId)?.seq;
}
