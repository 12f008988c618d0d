import { useEffect, useState } from 'react';
import type { EvidenceKind } from '@/domain/schemas/evidence';
import type { Access } from '@/services/device/access';
import { onReturnToApp } from '@/services/device/foreground';
import { askForAccess, readAccess } from '@/services/device/permissions';
import { checkRoom, type Room } from '@/services/device/room';

type Sensor = 'camera' | 'microphone';

export interface CaptureAccess {
  camera: Access['state'];
  microphone: Access['state'];
  room: Room;
}

const sensorsOf: Record<EvidenceKind, Sensor[]> = {
  photo: ['camera'],
  video: ['camera', 'microphone'],
  audio: ['microphone'],
};

/** Prompts for each sensor once, when a kind that uses it is first chosen. */
async function settle(kind: EvidenceKind, asked: Set<Sensor>): Promise<CaptureAccess> {
  const stateOf = async (sensor: Sensor) => {
    const access = await readAccess(sensor);
    if (!access.canAsk || !sensorsOf[kind].includes(sensor) || asked.has(sensor)) return access.state;
    asked.add(sensor);
    return (await askForAccess(sensor)).state;
  };
  return {
    camera: await stateOf('camera'),
    microphone: await stateOf('microphone'),
    room: await checkRoom(),
  };
}

const unavailable: CaptureAccess = { camera: 'absent', microphone: 'absent', room: 'enough' };

/** What may be captured now; undefined while a prompt is open. Read again on coming back from the settings. */
export function useCaptureAccess(kind: EvidenceKind): CaptureAccess | undefined {
  const [asked] = useState(() => new Set<Sensor>());
  const [settled, setSettled] = useState<{ kind: EvidenceKind; access: CaptureAccess }>();

  useEffect(() => {
    let isCurrent = true;
    // One after another: Android reports a return to the app as each of its own prompts closes.
    let reading: Promise<unknown> = Promise.resolve();
    const read = () => {
      reading = reading
        .then(() => settle(kind, asked))
        .catch(() => unavailable)
        .then((access) => isCurrent && setSettled({ kind, access }));
    };
    read();
    const unsubscribe = onReturnToApp(read);
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [kind, asked]);

  return settled?.kind === kind ? settled.access : undefined;
}
