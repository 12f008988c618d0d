import { Problem } from '@/domain/problems';
import { uploadProgress, uploadTarget } from '@/domain/schemas/evidence';
import { sameOriginUrl } from '../api/address';
import { LinkError, Refused } from '../api/errors';
import { readReply, type Reply } from '../api/reply';
import { REQUEST_TIMEOUT_MS } from '../api/transport';
import { conclude, countAttempt, findItems } from '../db/outbox';
import { ofKind, type ItemError, type ItemOf } from '../db/outboxItem';
import type { Piece } from '../ports';
import { AdaptiveSize, sendQueued, type SyncContext } from './context';

type File = ItemOf<'evidence'>;
export type OnProgress = (evidenceId: string, fraction: number | null) => void;

const LEAST_PIECE = 256 * 1024;
const MOST_PIECE = 1024 * 1024;
const AWAITING_UPLOAD = `state = 'pending' AND kind = 'evidence' AND recorded AND NOT EXISTS (
  SELECT 1 FROM outbox AS other
  WHERE other.key = 'deletion:' || json_extract(outbox.payload, '$.id') AND other.state = 'pending')`;

/** Sends evidence files in pieces, each from where the server says it is. */
export class Uploader {
  private readonly pieceSize = new AdaptiveSize(LEAST_PIECE, MOST_PIECE, LEAST_PIECE);
  private sending?: AbortController;
  private stopped = false;

  constructor(
    private readonly context: SyncContext,
    private readonly onProgress: OnProgress,
    private readonly onUploaded: () => void,
  ) {}

  /** Resolves with the server fault that left a file pending, if any. Rejects when the link is down. */
  async uploadAll(): Promise<LinkError | null> {
    const { store } = this.context;
    const files = ofKind(await store.use((sql) => findItems(sql, AWAITING_UPLOAD)), 'evidence');
    let fault: LinkError | null = null;
    for (const file of files.sort((a, b) => a.attempts - b.attempts)) {
      try {
        if (!(await this.isAwaited(file))) continue;
        await this.upload(file);
        // Late evidence stays listed, with what happened to it, until the user retries or dismisses it.
        await this.finish(file, file.error?.kept ? file.error : null);
        this.onUploaded();
      } catch (error) {
        if (error instanceof Refused || error instanceof Problem) {
          await this.finish(file, { code: error.code, detail: error.message });
        } else if (error instanceof LinkError) {
          await store.use((sql) => countAttempt(sql, [file], { code: error.code, detail: error.message }));
          if (error.code !== 'fault') throw error;
          fault = error;
        } else {
          throw error;
        }
      } finally {
        this.onProgress(file.payload.id, null);
      }
    }
    return fault;
  }

  stop(): void {
    this.stopped = true;
    this.sending?.abort();
  }

  private async isAwaited(file: File): Promise<boolean> {
    const found = await this.context.store.use((sql) =>
      findItems(sql, `seq = ? AND ${AWAITING_UPLOAD}`, file.seq),
    );
    return found.length > 0;
  }

  /** A reset may have queued the record again meanwhile, and then this verdict no longer counts. */
  private finish(file: File, error: ItemError | null): Promise<unknown> {
    return this.context.store.write(async (sql) =>
      conclude(sql, await findItems(sql, 'seq = ? AND recorded', file.seq), error ? 'failed' : 'sent', error),
    );
  }

  private askTarget(file: File) {
    const json = { evidenceId: file.payload.id };
    return sendQueued(this.context, uploadTarget, { method: 'POST', path: '/evidence/upload-url', json });
  }

  /** Goes on at once after a break, for as long as each try gets further than the last. */
  private async upload(file: File): Promise<void> {
    let furthest = -1;
    let lastBreak: unknown;
    let hasMismatched = false;
    for (;;) {
      const { url, offset, done } = await this.askTarget(file);
      if (done) return;
      if (offset <= furthest) throw lastBreak;
      furthest = offset;
      try {
        return await this.sendFrom(file, sameOriginUrl(this.context.api.transport.baseUrl, url), offset);
      } catch (error) {
        const mayBeDamageInTransit =
          error instanceof Refused && error.code === 'hash_mismatch' && !hasMismatched;
        if (this.stopped || !(error instanceof LinkError || mayBeDamageInTransit)) throw error;
        if (mayBeDamageInTransit) [hasMismatched, furthest] = [true, -1];
        this.pieceSize.shrink(LEAST_PIECE);
        lastBreak = error;
      }
    }
  }

  private async sendFrom(file: File, url: string, offset: number): Promise<void> {
    const { api, media, clock } = this.context;
    const { localPath, payload } = file;
    const total = payload.sizeBytes;
    if (!localPath || (await media.sizeOf(localPath)) !== total) {
      throw new Problem('not_found', 'The file is no longer on this device, or has been damaged.');
    }
    for (let start = offset; ;) {
      const end = Math.min(total, start + this.pieceSize.value);
      const range = {
        'content-type': 'application/octet-stream',
        'content-range': `bytes ${start}-${end - 1}/${total}`,
      };
      const began = clock.elapsed();
      this.onProgress(payload.id, start / total);
      const reply = await api.authorised((headers) =>
        this.sendWhileMoving(file, { localPath, start, end, url, headers: { ...headers, ...range } }),
      );
      const progress = readReply(uploadProgress, reply);
      if (progress.done) return;
      if (progress.offset === start || progress.offset >= total) throw new LinkError('fault');
      this.pieceSize.took(clock.elapsed() - began);
      start = progress.offset;
    }
  }

  /**
   * Gives up on a piece only when it has stalled. The phone reports bytes as sent once they are in its
   * socket's buffer, so when it falls silent the server is asked whether they are still arriving.
   */
  private async sendWhileMoving(file: File, piece: Omit<Piece, 'signal' | 'onProgress'>): Promise<Reply> {
    if (this.stopped) throw new LinkError('offline');
    const { media, clock } = this.context;
    const sending = (this.sending = new AbortController());
    let arrived = piece.start;
    let isOver = false;
    let cancelWatch = () => {};
    const watch = () => {
      cancelWatch();
      if (!isOver) cancelWatch = clock.after(REQUEST_TIMEOUT_MS, () => void checkArrivals());
    };
    const checkArrivals = async () => {
      const offset = (await this.askTarget(file).catch(() => null))?.offset ?? arrived;
      if (isOver) return;
      if (offset <= arrived) return sending.abort();
      arrived = offset;
      watch();
    };
    const onProgress = (bytesSent: number) => {
      this.onProgress(file.payload.id, (piece.start + bytesSent) / file.payload.sizeBytes);
      watch();
    };
    watch();
    try {
      return await media.sendPiece({ ...piece, signal: sending.signal, onProgress });
    } catch {
      throw new LinkError(sending.signal.aborted ? 'timeout' : 'offline');
    } finally {
      isOver = true;
      cancelWatch();
    }
  }
}
