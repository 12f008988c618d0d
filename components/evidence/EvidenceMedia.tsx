import { View } from 'react-native';
import { EmptyState, ErrorState, Loading } from '@/components/ui';
import { useEvidenceSource } from '@/hooks/evidence/useEvidenceSource';
import type { EvidenceView } from '@/services/work/views';
import { Player } from './Player';
import { ZoomablePhoto } from './ZoomablePhoto';

export function EvidenceMedia({ item, label }: { item: EvidenceView; label: string }) {
  const { source, isAwaited, error, retry, reportFailure } = useEvidenceSource(item);
  if (source) {
    const props = { source, label, onFailure: reportFailure };
    return (
      <View className="flex-1 bg-night">
        {item.kind === 'photo' ? <ZoomablePhoto {...props} /> : <Player kind={item.kind} {...props} />}
      </View>
    );
  }
  return (
    <View className="flex-1 overflow-hidden bg-page">
      {isAwaited ? (
        <EmptyState
          icon="hourglass-outline"
          title="Not received yet"
          message="The file will be here once the device that captured it has uploaded it."
        />
      ) : error ? (
        <ErrorState title={`This ${item.kind} could not be opened`} error={error} onRetry={retry} />
      ) : (
        <Loading />
      )}
    </View>
  );
}
