import { useEffect, useState } from 'react';
import { useWorkspace } from '@/hooks/useWork';
import { openServerFile, releaseSource } from '@/services/device/media';
import type { MediaSource } from '@/services/device/mediaSource';
import type { EvidenceView } from '@/services/work/views';

const UNREADABLE = { message: 'The connection broke, or this device cannot show this format.' };

/** An evidence file to show: this device's own copy if it has one, and otherwise the server's. */
export function useEvidenceSource({ id, localPath, mimeType, uploadState }: EvidenceView) {
  const { media, api } = useWorkspace();
  const [attempt, setAttempt] = useState(0);
  const [opened, setOpened] = useState<{ source?: MediaSource; error?: unknown }>({});
  const isAwaited = localPath === null && uploadState !== 'done';

  useEffect(() => {
    if (isAwaited) return;
    let isShown = true;
    const open = async (): Promise<MediaSource> =>
      localPath !== null && (await media.sizeOf(localPath))
        ? { uri: await media.uriOf(localPath, mimeType) }
        : openServerFile(await api.evidenceSource(id));
    const opening = open();
    opening.then(
      (source) => isShown && setOpened({ source }),
      (error: unknown) => isShown && setOpened({ error }),
    );
    return () => {
      isShown = false;
      setOpened({});
      opening.then(
        ({ uri }) => releaseSource(uri),
        () => undefined,
      );
    };
  }, [media, api, id, localPath, mimeType, isAwaited, attempt]);

  return {
    ...opened,
    isAwaited,
    retry: () => setAttempt(attempt + 1),
    reportFailure: () => setOpened({ error: UNREADABLE }),
  };
}
