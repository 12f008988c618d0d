import { limits } from '@/domain/limits';
import { describeProblem } from '@/domain/problems';
import { batchResult, type AnswerBatch } from '@/domain/schemas/answer';
import { LinkError, Refused } from '../api/errors';
import { noContent } from '../api/reply';
import type { Sql } from '../db/database';
import { conclude, countAttempt, findItems } from '../db/outbox';
import { ofKind, refusedQuestionOf, type Item } from '../db/outboxItem';
import { removeFiles } from '../work/evidence';
import { AdaptiveSize, sendQueued, type SyncContext } from './context';
import { readyAt, stages, type Stage } from './order';
import { acknowledge, recordBatch, refuse } from './outcomes';
import { carriedBy, requestFor } from './requests';

// At up to six bytes a character once escaped, this stays below the server's limit on a body.
const BATCH_CHARACTERS = 1_000_000;

/** One pass over the outbox. */
interface Round {
  /** What left an item pending without stopping the rest: a server fault, or a failed write here. */
  faults: Error[];
  /** The seqs of lone items that the server took, so that what follows them goes even from a full disk. */
  taken: Set<number>;
}

/** Sends the outbox, audit by audit. Files are the uploader's. */
export class Pusher {
  private readonly batchSize = new AdaptiveSize(10, limits.answersPerBatch);

  constructor(private readonly context: SyncContext) {}

  /**
   * Resolves with the fault that left something pending, if there was one: it holds up only
   * what depends on it. Rejects when the link itself is down.
   */
  async push(): Promise<Error | null> {
    // Fewest attempts first, so that an audit which keeps timing out starves no other.
    const audits = await this.context.store.use((sql) =>
      sql.all<{ auditId: string }>(
        `SELECT auditId FROM outbox WHERE state = 'pending' AND kind <> 'noticeRead' AND NOT recorded
         GROUP BY auditId ORDER BY max(attempts), min(seq)`,
      ),
    );
    const round: Round = { faults: [], taken: new Set() };
    for (const { auditId } of audits) await this.pushAudit(auditId, round);
    await this.pushReadNotices(round);
    return round.faults[0] ?? null;
  }

  private async pushAudit(auditId: string, round: Round): Promise<void> {
    const { store, waitingKeys } = this.context;
    const look = () =>
      store.use(async (sql) => {
        const items = await findItems(sql, `state IN ('pending', 'failed') AND auditId = ?`, auditId);
        return { unsent: items.filter(({ seq }) => !round.taken.has(seq)), unstamped: waitingKeys() };
      });
    let { unsent, unstamped } = await look();
    // Edits made meanwhile wait for the next round, so that steady typing cannot keep this one going.
    const lastSeq = unsent.at(-1)?.seq ?? 0;
    const tried = new Set<number>();
    for (const stage of stages) {
      for (;;) {
        const ready = readyAt(stage, unsent, unstamped).filter(
          ({ seq }) => seq <= lastSeq && !tried.has(seq),
        );
        const items = this.nextRequest(stage, ready);
        const [first] = items;
        if (!first) break;
        items.forEach(({ seq }) => tried.add(seq));
        const others = unsent;
        await this.attempt(items, round, () =>
          stage === 'batch' ? this.sendBatch(auditId, items, round) : this.sendAlone(first, others, round),
        );
        ({ unsent, unstamped } = await look());
      }
    }
  }

  private nextRequest(stage: Stage, ready: Item[]): Item[] {
    if (stage !== 'batch') return ready.sort((a, b) => a.attempts - b.attempts).slice(0, 1);
    let characters = 0;
    return ready
      .slice(0, this.batchSize.value)
      .filter((item) => (characters += JSON.stringify(item.payload).length) <= BATCH_CHARACTERS);
  }

  /** If a verdict cannot be written, its items stay pending and are sent again. */
  private writeVerdict<Result>(
    round: Round,
    job: (sql: Sql) => Promise<Result>,
  ): Promise<Result | undefined> {
    return this.context.store.write(job).catch((error: Error) => void round.faults.push(error));
  }

  private async attempt(items: Item[], round: Round, send: () => Promise<unknown>): Promise<void> {
    try {
      await send();
    } catch (error) {
      if (error instanceof Refused) {
        const { code, detail, questionIds } = error.problem;
        return this.writeVerdict(round, (sql) => refuse(sql, items, { code, detail, questionIds }));
      }
      if (!(error instanceof LinkError)) throw error;
      if (error.code === 'timeout' && items.length > 1) this.batchSize.shrink(items.length);
      // The count only informs, so a full disk must not hide what is wrong with the link.
      await this.context.store
        .use((sql) => countAttempt(sql, items, { code: error.code, detail: error.message }))
        .catch(() => undefined);
      if (error.code !== 'fault') throw error;
      round.faults.push(error);
    }
  }

  private async sendBatch(auditId: string, items: Item[], round: Round): Promise<void> {
    const { store, clock } = this.context;
    const evidence = ofKind(items, 'evidence').map((item) => item.payload);
    const json: AnswerBatch = {
      deviceId: store.settings.deviceId,
      answers: ofKind(items, 'answer').map((item) => ({ seq: item.seq, ...item.payload })),
      ...(evidence.length > 0 && { evidence }),
    };
    const began = clock.elapsed();
    const result = await sendQueued(this.context, batchResult, {
      method: 'POST',
      path: `/audits/${auditId}/answers`,
      json,
    });
    this.batchSize.took(clock.elapsed() - began);
    await this.writeVerdict(round, (sql) => recordBatch(sql, auditId, items, result));
  }

  private async sendAlone(item: Item, unsent: Item[], round: Round): Promise<void> {
    const inSection =
      item.kind === 'section' ? unsent.filter((other) => other.sectionId === item.sectionId) : [];
    const questionIds = inSection.flatMap((other) => refusedQuestionOf(other) ?? []);
    if (questionIds.length > 0) {
      const error = { code: 'answers_refused', detail: describeProblem('answers_refused'), questionIds };
      return this.writeVerdict(round, (sql) => refuse(sql, [item], error));
    }
    await sendQueued(this.context, ...requestFor(item, unsent)).catch((error: unknown) => {
      const neverArrived = item.kind === 'deletion' && error instanceof Refused && error.status === 404;
      if (!neverArrived) throw error;
    });
    round.taken.add(item.seq);
    const deleted = await this.writeVerdict(round, (sql) => acknowledge(sql, item, carriedBy(item, unsent)));
    await removeFiles(this.context.media, deleted ?? []);
  }

  private async pushReadNotices(round: Round): Promise<void> {
    const { store } = this.context;
    const pending = await store.use((sql) => findItems(sql, `state = 'pending' AND auditId = ''`));
    const items = ofKind(pending, 'noticeRead').slice(0, this.batchSize.value);
    if (items.length === 0) return;
    await this.attempt(items, round, async () => {
      const json = { ids: items.map((item) => item.payload.id) };
      await sendQueued(this.context, noContent, { method: 'POST', path: '/notices/read', json });
      await this.writeVerdict(round, (sql) => conclude(sql, items, 'sent'));
    });
  }
}
