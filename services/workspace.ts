import type { User } from '@/domain/schemas/organisation';
import { ApiClient } from './api/client';
import type { Transport } from './api/transport';
import { Database } from './db/database';
import { migrations } from './db/migrations';
import { advanceSeq } from './db/outbox';
import { LocalStore } from './localStore';
import type { Clock, Locator, MediaFolder, SqlConnection, TokenStore } from './ports';
import { SyncEngine } from './sync/engine';
import { fetchAudit } from './sync/fetchAudit';
import { forgetOldWork, sweepOrphans } from './sync/sweep';
import { saveAnswer } from './work/answering';
import { respondToAssignment, startAudit, submitAudit, submitSection } from './work/auditActions';
import type { WorkContext } from './work/context';
import { discardDraft, readDraft, saveDraft } from './work/drafts';
import { addEvidence, deleteEvidence } from './work/evidence';
import { raiseIssue, respondToIssue } from './work/issues';
import { markNoticesRead } from './work/notices';
import { discardItems, retryItems } from './work/queue';
import { Stamper } from './work/stamper';

export interface WorkspaceParts {
  user: User;
  connection: SqlConnection;
  transport: Transport;
  tokens: TokenStore;
  media: MediaFolder;
  locator: Locator;
  clock: Clock;
  newId(): string;
}

/** Everything the user can do without a connection. Each resolves once it is safely in SQLite. */
function commandsFor(context: WorkContext) {
  const bound =
    <Args extends unknown[], Result>(command: (context: WorkContext, ...args: Args) => Result) =>
    (...args: Args) =>
      command(context, ...args);
  return {
    newId: context.newId,
    respondToAssignment: bound(respondToAssignment),
    startAudit: bound(startAudit),
    saveAnswer: bound(saveAnswer),
    submitSection: bound(submitSection),
    submitAudit: bound(submitAudit),
    addEvidence: bound(addEvidence),
    deleteEvidence: bound(deleteEvidence),
    raiseIssue: bound(raiseIssue),
    respondToIssue: bound(respondToIssue),
    readDraft: bound(readDraft),
    saveDraft: bound(saveDraft),
    discardDraft: bound(discardDraft),
    retryItems: bound(retryItems),
    discardItems: bound(discardItems),
    markNoticesRead: bound(markNoticesRead),
  };
}

/** One user's data, commands and sync on one device. It syncs by itself once `sync.start()` is called. */
export async function openWorkspace(parts: WorkspaceParts) {
  const { user, media, clock, newId } = parts;
  const store = await LocalStore.open(await Database.open(parts.connection, migrations), clock, user);
  const api = new ApiClient(parts.transport, parts.tokens, user.id);
  const onQueued = () => sync.afterWork();
  const stamper = new Stamper(store, parts.locator, clock, onQueued);
  const syncContext = { store, api, media, clock, waitingKeys: () => stamper.waitingKeys() };
  const sync: SyncEngine = new SyncEngine(syncContext);

  // Housekeeping writes, and a full disk must not stop the app from opening.
  await Promise.allSettled([
    store.use((sql) => advanceSeq(sql, clock.now())),
    sweepOrphans(syncContext),
    forgetOldWork(syncContext),
  ]);

  return {
    store,
    api,
    media,
    sync,
    work: commandsFor({ store, stamper, media, newId, onQueued }),
    fetchAudit: (auditId: string) => fetchAudit(syncContext, auditId),
    /** Waits for saves, not for the network: a reply that is still on its way is treated as lost. */
    async close(): Promise<void> {
      stamper.stop();
      sync.stop();
      await store.close();
    },
  };
}

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;
