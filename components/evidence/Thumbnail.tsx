import { Image } from 'expo-image';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, softFills, Text } from '@/components/ui';
import { useEvidenceSource } from '@/hooks/evidence/useEvidenceSource';
import { useUploadProgress } from '@/hooks/useSync';
import type { EvidenceView } from '@/services/work/views';
import { uploadMarkOf, warningsOf } from './marks';
import { describeSeconds, kindIcons } from './wording';

function Picture({ item }: { item: EvidenceView }) {
  const { source } = useEvidenceSource(item);
  if (!source) return null;
  return <Image source={source} accessibilityLabel="" cachePolicy="memory" style={StyleSheet.absoluteFill} />;
}

interface Props {
  item: EvidenceView;
  /** Such as "photo 2". */
  name: string;
  onOpen: () => void;
  onDelete?: () => void;
}

export function Thumbnail({ item, name, onOpen, onDelete }: Props) {
  const marks = [uploadMarkOf(item, useUploadProgress(item.id)), ...warningsOf(item)];
  const length = item.durationS === null ? undefined : describeSeconds(item.durationS);
  return (
    <View className="w-[6.25rem]">
      <Pressable
        role="button"
        aria-label={[`Open ${name}`, length, ...marks.map(({ label }) => label)].filter(Boolean).join(', ')}
        onPress={onOpen}
        className="overflow-hidden rounded-control border border-line bg-card active:opacity-70"
      >
        <View className="h-[76px] items-center justify-center bg-ink">
          <Icon name={kindIcons[item.kind]} size={26} color="inverse" />
          {length && (
            <Text variant="tag" color="inverse">
              {length}
            </Text>
          )}
          {item.kind === 'photo' && <Picture item={item} />}
        </View>
        {marks.map(({ label, tone, icon }) => (
          <View key={icon + tone} className={`flex-row items-center gap-1 px-1.5 py-0.5 ${softFills[tone]}`}>
            <Icon name={icon} size={14} color={tone} />
            <Text variant="tag" color={tone} className="shrink">
              {label}
            </Text>
          </View>
        ))}
      </Pressable>
      {onDelete && (
        <Pressable
          role="button"
          aria-label={`Delete ${name}`}
          onPress={onDelete}
          className="absolute right-0 top-0 size-target items-end p-1 active:opacity-70"
        >
          <View className="size-7 items-center justify-center rounded-full bg-card">
            <Icon name="trash-outline" size={16} color="danger" />
          </View>
        </Pressable>
      )}
    </View>
  );
}
