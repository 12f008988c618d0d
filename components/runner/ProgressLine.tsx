import { View } from 'react-native';
import { LocationBadge } from '@/components/location/LocationBadge';
import { Chip, ProgressBar, Text } from '@/components/ui';
import type { Section } from '@/domain/schemas/template';
import { useProgress } from '@/hooks/runner/useRunner';
import { usePendingCount } from '@/hooks/useSync';

function SentBadge({ auditId }: { auditId: string }) {
  const pending = usePendingCount(auditId);
  return (
    <View>
      {pending > 0 ? (
        <Chip label={`${pending} to send`} tone="warning" icon="cloud-upload-outline" />
      ) : (
        <Chip label="All sent" tone="success" icon="cloud-done-outline" />
      )}
    </View>
  );
}

// Apart from the badges, which a tap has no reason to draw again.
function Figures({ auditId, section }: { auditId: string; section: Section }) {
  const { answered, score } = useProgress(auditId, section);
  const total = section.questions.length;
  return (
    <>
      <ProgressBar label="Section progress" value={answered / total} />
      <Text variant="label">{`${answered} of ${total} answered`}</Text>
      <Text variant="caption" color="muted">
        {score}
      </Text>
    </>
  );
}

export function ProgressLine({ auditId, section }: { auditId: string; section: Section }) {
  return (
    <View testID="progress-line" className="flex-row flex-wrap items-center gap-x-3 gap-y-1 px-3 pb-2">
      <View className="shrink grow basis-[12rem] gap-1">
        <Figures auditId={auditId} section={section} />
      </View>
      <View className="max-w-full items-end gap-1">
        <SentBadge auditId={auditId} />
        <LocationBadge />
      </View>
    </View>
  );
}
