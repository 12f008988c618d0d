import { MAX_PULL_LIMIT, pullPage, type Notice, type PullPage } from '@/domain/schemas/pull';
import { LinkError } from '../api/errors';
import { applyPage, dropUnconfirmed } from '../db/applyPage';
import { acknowledgedItems, settle } from '../db/outbox';
import type { Settings } from '../localStore';
import { AdaptiveSize, type SyncContext } from './context';

const hasNews = (page: PullPage) =>
  page.reset ||
  Boolean(page.organisation ?? page.me) ||
  [page.audits, page.removedAuditIds, page.units, page.users, page.issues, page.notices].some(
    (list) => list.length,
  );

export class Puller {
  private readonly pageSize = new AdaptiveSize(1, MAX_PULL_LIMIT);

  constructor(
    private readonly context: SyncContext,
    private readonly onNotice: (notice: Notice) => void,
  ) {}

  /** Pulls until level with the server, or until a reset, which has queued this user's work again. */
  async pull(): Promise<'level' | 'changed' | 'reset'> {
    const { store, clock } = this.context;
    // Only what was acknowledged before this pull began is sure to be in it.
    const acknowledged = await store.use(acknowledgedItems);
    let changed = false;
    for (;;) {
      const page = await this.fetchPage();
      const serverTime = Date.parse(page.serverTime);
      const resetting = page.reset || Boolean(store.settings.resetting);
      const settings: Partial<Settings> = {
        cursor: page.cursor,
        resetting: resetting && page.more,
        serverTime,
        clockOffset: serverTime - clock.now(),
        ...(page.organisation && { organisation: page.organisation }),
        ...(page.me && { me: page.me }),
        ...(!page.more && { lastSyncAt: serverTime }),
      };
      if (hasNews(page) || resetting || acknowledged.length > 0) {
        changed = true;
        // The page and its cursor commit together, or neither does.
        await store.write(async (sql) => {
          await applyPage(sql, page, store.settings.me.id);
          if (page.more) return;
          await settle(sql, acknowledged, serverTime);
          if (resetting) await dropUnconfirmed(sql);
        }, settings);
      } else {
        await store.saveSettings(settings);
      }
      page.notices.filter((notice) => !notice.read).forEach(this.onNotice);
      if (page.reset) return 'reset';
      if (!page.more) return changed ? 'changed' : 'level';
    }
  }

  private async fetchPage(): Promise<PullPage> {
    const { api, store, clock } = this.context;
    const limit = this.pageSize.value < MAX_PULL_LIMIT ? this.pageSize.value : undefined;
    const began = clock.elapsed();
    try {
      const page = await api.call(pullPage, {
        method: 'GET',
        path: '/audits',
        query: { since: store.settings.cursor, limit },
      });
      this.pageSize.took(clock.elapsed() - began);
      return page;
    } catch (error) {
      if (error instanceof LinkError && error.code === 'timeout') this.pageSize.shrink();
      throw error;
    }
  }
}
