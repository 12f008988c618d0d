import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { describeSeconds } from './wording';

const TICK_MS = 250;
const AWAKE_TAG = 'recording';

/** Shown while recording. It also keeps the screen on, because a locked phone ends the recording. */
export function Countdown({ startedAt, limitS }: { startedAt: number; limitS: number }) {
  const [leftS, setLeftS] = useState(limitS);

  useEffect(() => {
    // A browser may refuse, as it does to save the battery. The recording goes on regardless.
    const ignore = () => undefined;
    const awake = activateKeepAwakeAsync(AWAKE_TAG);
    awake.catch(ignore);
    return () => void awake.then(() => deactivateKeepAwake(AWAKE_TAG)).catch(ignore);
  }, []);

  useEffect(() => {
    const tick = () => setLeftS(Math.ceil(limitS - (performance.now() - startedAt) / 1000));
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, [startedAt, limitS]);

  return (
    <View role="timer" className="flex-row items-center gap-2 self-center rounded-full bg-danger px-4 py-2">
      <View className="size-2.5 rounded-full bg-inverse" />
      <Text variant="strong" color="inverse" style={{ fontVariant: ['tabular-nums'] }}>
        {`Recording · ${describeSeconds(leftS)} left`}
      </Text>
    </View>
  );
}
