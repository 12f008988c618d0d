import { format } from 'date-fns/format';
import { View } from 'react-native';
import { Chip, Text, ValueRow } from '@/components/ui';
import { describeCoordinates, describePlace } from '@/domain/wording';
import { useUploadProgress } from '@/hooks/useSync';
import { usePersonName } from '@/hooks/useNames';
import type { EvidenceView } from '@/services/work/views';
import { uploadMarkOf, warningsOf } from './marks';
import { describeSeconds, describeSize } from './wording';

const describeTime = (instant: string) => format(instant, 'd MMM yyyy, HH:mm:ss');

/** When, where and by whom a file was captured, and the hash that proves it is the same file. */
export function EvidenceFacts({ item }: { item: EvidenceView }) {
  const marks = [uploadMarkOf(item, useUploadProgress(item.id)), ...warningsOf(item)];
  const author = usePersonName()(item.capturedBy);
  const { lat, lng, fixedAt, durationS } = item;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {marks.map((mark) => (
          <Chip key={mark.label} {...mark} />
        ))}
      </View>
      <ValueRow label="Captured" value={describeTime(item.capturedAt)} />
      <ValueRow label="By" value={author} />
      <ValueRow label="Place" value={describePlace(item)} />
      {lat !== null && lng !== null && <ValueRow label="Coordinates" value={describeCoordinates(lat, lng)} />}
      {fixedAt !== null && item.locationSource === 'cached' && (
        <ValueRow label="Time of the fix" value={describeTime(fixedAt)} />
      )}
      {durationS !== null && <ValueRow label="Length" value={describeSeconds(durationS)} />}
      <ValueRow label="Size" value={describeSize(item.sizeBytes)} />
      <Text variant="small" color="muted">
        SHA-256
      </Text>
      <Text selectable variant="caption">
        {item.sha256}
      </Text>
    </>
  );
}
