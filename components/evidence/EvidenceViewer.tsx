import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, IconButton, Text } from '@/components/ui';
import { evidenceKindLabels } from '@/domain/wording';
import type { EvidenceView } from '@/services/work/views';
import { EvidenceFacts } from './EvidenceFacts';
import { EvidenceMedia } from './EvidenceMedia';

interface Props {
  items: readonly EvidenceView[];
  openId: string;
  /** Undefined closes the viewer. */
  onOpen: (id: string | undefined) => void;
}

export function EvidenceViewer({ items, openId, onOpen }: Props) {
  const insets = useSafeAreaInsets();
  const index = items.findIndex(({ id }) => id === openId);
  const [previous, item, next] = [items[index - 1], items[index], items[index + 1]];
  if (!item) return null;
  const title = `${evidenceKindLabels[item.kind]} ${index + 1} of ${items.length}`;
  const close = () => onOpen(undefined);

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={close}>
      <View className="flex-1 bg-card" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <View className="flex-row items-center gap-1 px-2 py-1">
          <IconButton icon="close" label="Close" onPress={close} />
          <Text role="heading" aria-level={2} variant="heading" className="flex-1">
            {title}
          </Text>
          <IconButton
            icon="chevron-back"
            label="Previous"
            disabled={!previous}
            onPress={() => onOpen(previous?.id)}
          />
          <IconButton icon="chevron-forward" label="Next" disabled={!next} onPress={() => onOpen(next?.id)} />
        </View>
        <EvidenceMedia key={item.id} item={item} label={title} />
        <View className="max-h-[40%]">
          <ScrollView tabIndex={0} contentContainerClassName={`${column} gap-2 p-4`}>
            <EvidenceFacts item={item} />
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
