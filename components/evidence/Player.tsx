import { ResizeMode, Video, type AVPlaybackStatus, type AVPlaybackStatusToSet } from 'expo-av';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, ProgressBar, Text } from '@/components/ui';
import { preparePlayback } from '@/services/device/audio';
import type { PlayerProps } from './playerProps';
import { describeSeconds } from './wording';

const SKIP_MS = 10_000;

/** The controls are the app's own, because the system's hide themselves and leave audio a blank screen. */
export function Player({ kind, source, label, onFailure }: PlayerProps) {
  const player = useRef<Video>(null);
  const [status, setStatus] = useState<AVPlaybackStatus>();
  const loaded = status?.isLoaded ? status : undefined;
  const { isPlaying = false, positionMillis = 0, durationMillis = 0 } = loaded ?? {};

  const change = (wanted: AVPlaybackStatusToSet) =>
    preparePlayback()
      .then(() => player.current?.setStatusAsync(wanted))
      .catch(onFailure);
  const skip = (ms: number) =>
    change({ positionMillis: Math.min(durationMillis, Math.max(0, positionMillis + ms)) });
  const isAtEnd = durationMillis > 0 && positionMillis >= durationMillis;
  const play = () => change({ shouldPlay: true, ...(isAtEnd && { positionMillis: 0 }) });
  const control = { color: 'inverse', disabled: !loaded } as const;

  return (
    <View className="flex-1">
      <View accessible aria-label={label} className="flex-1 items-center justify-center">
        <Video
          ref={player}
          source={source}
          style={StyleSheet.absoluteFill}
          resizeMode={ResizeMode.CONTAIN}
          onPlaybackStatusUpdate={setStatus}
          onError={onFailure}
        />
        {kind === 'audio' && <Icon name="mic-outline" size={72} color="inverse" />}
      </View>
      <View className="gap-1 px-4 pt-2">
        <ProgressBar label="Played" value={positionMillis / durationMillis} />
        <View className="flex-row items-center">
          <Text variant="small" color="inverse" className="flex-1">
            {describeSeconds(positionMillis / 1000)}
          </Text>
          <IconButton {...control} icon="play-back" label="Back 10 seconds" onPress={() => skip(-SKIP_MS)} />
          <IconButton
            {...control}
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause' : 'Play'}
            onPress={isPlaying ? () => change({ shouldPlay: false }) : play}
          />
          <IconButton
            {...control}
            icon="play-forward"
            label="Forward 10 seconds"
            onPress={() => skip(SKIP_MS)}
          />
          <Text variant="small" color="inverse" className="flex-1 text-right">
            {describeSeconds(durationMillis / 1000)}
          </Text>
        </View>
      </View>
    </View>
  );
}
