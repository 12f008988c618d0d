import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui';
import type { MediaSource } from '@/services/device/mediaSource';

const ZOOM = 3;

interface Props {
  source: MediaSource;
  label: string;
  onFailure: () => void;
}

/** Fits the screen, or is enlarged and scrolls both ways so that a document can be read. */
export function ZoomablePhoto({ source, label, onFailure }: Props) {
  const [isZoomed, setIsZoomed] = useState(false);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
  const size = { width: frame.width * ZOOM, height: frame.height * ZOOM };

  const photo = (
    <Image
      source={source}
      accessibilityLabel={label}
      contentFit="contain"
      cachePolicy="memory"
      allowDownscaling={!isZoomed}
      onError={onFailure}
      style={isZoomed ? size : StyleSheet.absoluteFill}
    />
  );

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      {isZoomed ? (
        <ScrollView
          ref={down}
          tabIndex={0}
          onContentSizeChange={() =>
            down.current?.scrollTo({ y: (size.height - frame.height) / 2, animated: false })
          }
        >
          <ScrollView
            ref={across}
            horizontal
            tabIndex={0}
            onContentSizeChange={() =>
              across.current?.scrollTo({ x: (size.width - frame.width) / 2, animated: false })
            }
          >
            {photo}
          </ScrollView>
        </ScrollView>
      ) : (
        photo
      )}
      <View className="absolute bottom-2 right-2 rounded-full bg-ink">
        <IconButton
          color="inverse"
          icon={isZoomed ? 'contract-outline' : 'expand-outline'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </View>
    </View>
  );
}
