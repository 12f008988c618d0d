import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Banner, IconButton } from '@/components/ui';
import type { Camera } from '@/services/device/capturing';
import { CameraPreview, hasTorch } from './CameraPreview';

interface Props {
  mode: 'photo' | 'video';
  withSound: boolean;
  /** Told of the camera once it is ready, and of undefined once it is gone. */
  onCamera: (camera: Camera | undefined) => void;
}

export function Viewfinder({ mode, withSound, onCamera }: Props) {
  const [isLit, setIsLit] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const fail = useCallback(() => {
    onCamera(undefined);
    setHasFailed(true);
  }, [onCamera]);
  useEffect(() => () => onCamera(undefined), [onCamera]);

  if (hasFailed) {
    return (
      <View className="p-3">
        <Banner
          tone="danger"
          message="The camera is not working. Another app may be using it."
          action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
        />
      </View>
    );
  }
  return (
    <>
      <CameraPreview mode={mode} withSound={withSound} isLit={isLit} onReady={onCamera} onFailure={fail} />
      {hasTorch && (
        <View className="absolute right-3 top-3 rounded-full bg-scrim">
          <IconButton
            color="inverse"
            icon={isLit ? 'flashlight' : 'flashlight-outline'}
            label={isLit ? 'Turn the light off' : 'Turn the light on'}
            onPress={() => setIsLit(!isLit)}
          />
        </View>
      )}
    </>
  );
}
