import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import type { Audit } from '@/domain/schemas/audit';
import { describeMoment } from '@/components/shell/moment';
import { usePersonName } from '@/hooks/useNames';

export const stepTitle = (step: string) => step.charAt(0).toUpperCase() + step.slice(1);

/** The steps that have been taken, with who took each and what they wrote. */
export function Workflow({ audit }: { audit: Audit }) {
  const nameOf = usePersonName();
  return audit.steps.map(({ step, byUserId, takenAt, note, overrideReason }) => (
    <View key={step} className="flex-row gap-2">
      <Icon name="checkmark-circle-outline" color="success" />
      <View className="flex-1">
        <Text variant="small">{`${stepTitle(step)} · ${nameOf(byUserId)} · ${describeMoment(takenAt)}`}</Text>
        {note !== null && <Text variant="small" color="muted">{`Note: ${note}`}</Text>}
        {overrideReason !== null && (
          <Text variant="small" color="caution">{`Reason to approve anyway: ${overrideReason}`}</Text>
        )}
      </View>
    </View>
  ));
}
