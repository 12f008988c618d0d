import { canClear, type SectionLock } from '@/domain/access';
import { isAnswered } from '@/domain/answers';
import { belongsInHistory, supersedes } from '@/domain/conflicts';
import type { Answer } from '@/domain/schemas/answer';
import type { Audit } from '@/domain/schemas/audit';

/** One edit of a question, from one user's device. */
export interface Edit {
  userId: string;
  deviceId: string;
  seq: number;
  answer: Answer;
}

export interface Receipt extends Omit<Edit, 'answer'> {
  lost: boolean;
}

export type Outcome = 'applied' | 'lost' | { code: SectionLock | 'not_your_answer'; kept: boolean };

// A space sorts below every character of a device id, so a tie still goes to the greater id.
const senderOf = ({ deviceId, userId }: Edit) => `${deviceId} ${userId}`;

const ranked = (edit: Edit) => ({
  deviceId: senderOf(edit),
  seq: edit.seq,
  answeredAt: Date.parse(edit.answer.answeredAt),
});

/** One question as one sender's batch finds it and leaves it. It decides; `saveLedgers` stores. */
export class Ledger {
  standing?: Edit;
  /** The sender's last edit that was taken, unless that is the standing one. */
  receipt?: Receipt;
  /** The sender's edit that is kept but not applied. */
  late?: Edit;

  isTouched = false;
  isNew = false;
  hasLateChanged = false;
  /** Receipts to store, of the sender's edits that lost and of the edit that the sender displaced. */
  readonly newReceipts = new Map<string, Receipt>();
  readonly newConflicts: Edit[] = [];

  take(sent: Edit, audit: Audit, lock: SectionLock | null): Outcome {
    const { standing, late } = this;
    const isOwn = standing !== undefined && senderOf(standing) === senderOf(sent);
    const last = isOwn ? { seq: standing.seq, lost: false } : this.receipt;
    if (last && sent.seq <= last.seq) return last.lost && sent.seq === last.seq ? 'lost' : 'applied';

    // A retry of late work is the edit as it was first received, with the time that it got then.
    const edit = late?.seq === sent.seq ? late : sent;
    if (lock) return this.keepLate(edit, lock);
    if (!isAnswered(edit.answer) && !canClear(audit, standing?.answer, edit.userId)) {
      // A bare deletion holds no work to keep; a remark does.
      const code = 'not_your_answer';
      return edit.answer.remark === null ? { code, kept: false } : this.keepLate(edit, code);
    }

    this.isTouched = true;
    if (late && late.seq <= edit.seq) this.setLate(undefined);
    if (!standing) this.isNew = true;
    else if (!supersedes(ranked(edit), ranked(standing))) {
      this.receipt = this.setAside(edit, standing, true);
      return 'lost';
    } else if (!isOwn) this.setAside(standing, edit, false);
    this.standing = edit;
    return 'applied';
  }

  private keepLate(edit: Edit, code: SectionLock | 'not_your_answer'): Outcome {
    if (!this.late || this.late.seq < edit.seq) this.setLate(edit);
    return { code, kept: true };
  }

  private setLate(edit: Edit | undefined): void {
    this.late = edit;
    this.hasLateChanged = true;
  }

  private setAside(loser: Edit, winner: Edit, lost: boolean): Receipt {
    if (belongsInHistory(loser.answer, winner.answer)) this.newConflicts.push(loser);
    const receipt = { userId: loser.userId, deviceId: loser.deviceId, seq: loser.seq, lost };
    this.newReceipts.set(senderOf(loser), receipt);
    return receipt;
  }
}
