import { router } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import type { SectionStanding } from '@/hooks/runner/useRunner';

interface Props {
  auditId: string;
  sectionId: string;
  standing: SectionStanding;
  onNextUnanswered: () => void;
  /** Absent when this user has no other section to work on. */
  onCarryOn?: () => void;
}

export function RunnerActions({ auditId, sectionId, standing, onNextUnanswered, onCarryOn }: Props) {
  if (standing.awaitsAuditSubmission) {
    return <Button label="Submit audit" onPress={() => router.push(`/audit/${auditId}/submit`)} />;
  }
  if (standing.lock !== null) {
    if (onCarryOn) return <Button label="Go to my next section" onPress={onCarryOn} />;
    return (
      <Button
        label="Back to the audit"
        variant="secondary"
        onPress={() => router.dismissTo(`/audit/${auditId}`)}
      />
    );
  }
  const openSummary = () =>
    router.push({ pathname: `/audit/${auditId}/submit-section`, params: { sectionId } });
  return (
    <View className="flex-row gap-2">
      <Button
        label="Next unanswered"
        variant="secondary"
        className="flex-1 !px-1"
        onPress={onNextUnanswered}
      />
      <Button label="Submit section" className="flex-1 !px-1" onPress={openSummary} />
    </View>
  );
}
