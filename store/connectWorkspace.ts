import { requestDurableStorage } from '@/services/device/storage';
import type { Unsubscribe } from '@/services/ports';
import { profileKeyOf, type Profile } from '@/services/session';
import { readQueue } from '@/services/work/queue';
import type { Workspace } from '@/services/workspace';
import { store } from './index';
import { localApi } from './localApi';
import { answerSaved, auditShown } from './openAudits';
import { persistFor } from './persistence';
import { queueRead } from './queue';
import { sessionOpened } from './session';
import { dataChanged, linkChanged, noticeShown, uploadMoved } from './sync';

// Long enough that counting the queue is never part of a tap's frame.
const RECOUNT_AFTER_TAP_MS = 250;

/** Feeds the store from a workspace, and starts its sync. */
export async function connectWorkspace(
  { store: local, sync }: Workspace,
  profile: Profile,
): Promise<Unsubscribe> {
  const { dispatch } = store;
  const stopPersisting = await persistFor(profileKeyOf(profile));
  let isConnected = true;
  let isDurable = true;
  let recountTimer: ReturnType<typeof setTimeout> | undefined;

  async function recount(): Promise<void> {
    clearTimeout(recountTimer);
    recountTimer = undefined;
    const queue = await local.readAside(readQueue).catch(() => null);
    if (queue && isConnected) dispatch(queueRead({ ...queue, atRisk: !isDurable && queue.total > 0 }));
  }

  function showIdentity(): void {
    const { me: user, organisation } = local.settings;
    const { status, signedIn } = store.getState().session;
    const isShown =
      signedIn?.profile === profile && signedIn.user === user && signedIn.organisation === organisation;
    if (status !== 'signedIn' || !isShown) dispatch(sessionOpened({ profile, user, organisation }));
  }

  const { people, units } = localApi.endpoints;
  const subscriptions = [
    dispatch(people.initiate(undefined)).unsubscribe,
    dispatch(units.initiate(undefined)).unsubscribe,
    local.changes.subscribe((change) => {
      if (change.type === 'answer') {
        dispatch(answerSaved(change));
        recountTimer ??= setTimeout(recount, RECOUNT_AFTER_TAP_MS);
      } else if (change.type === 'view') {
        dispatch(auditShown(change));
      } else {
        showIdentity();
        dispatch(dataChanged());
        dispatch(localApi.util.invalidateTags(['data']));
        void recount();
      }
    }),
    sync.link.subscribe((link) => {
      dispatch(linkChanged(link));
      if (!link.syncing && link.failure) void recount();
    }),
    sync.uploads.subscribe((upload) => dispatch(uploadMoved(upload))),
    sync.notifier.onMessage((notice) => dispatch(noticeShown(notice))),
  ];

  dispatch(linkChanged(sync.state));
  await Promise.all([recount(), sync.notifier.register()]);
  showIdentity();
  sync.start();
  void requestDurableStorage().then((granted) => {
    isDurable = granted;
    return recount();
  });

  return () => {
    isConnected = false;
    clearTimeout(recountTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    stopPersisting();
  };
}
