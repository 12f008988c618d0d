import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useWork } from '@/hooks/useWork';
import { CaptureSession } from '@/services/device/captureSession';
import type { EvidenceTarget } from '@/services/work/views';

/** The target is fixed for the life of the screen. */
export function useCaptureSession(target: EvidenceTarget) {
  const work = useWork();
  const [session] = useState(() => new CaptureSession((capture) => work.addEvidence(target, capture)));
  const subscribe = useCallback((listener: () => void) => session.changes.subscribe(listener), [session]);
  const state = useSyncExternalStore(subscribe, () => session.state);

  // A screen can be taken away without asking, and the microphone must not stay open behind it.
  useEffect(() => () => session.stop(), [session]);

  return { session, state };
}
