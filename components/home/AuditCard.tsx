import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { AuditChips, auditTone } from '@/components/detail/AuditChips';
import { Fact } from '@/components/detail/Fact';
import { LocationDeniedBanner } from '@/components/location/LocationDeniedBanner';
import { Card, Chip, Text } from '@/components/ui';
import { assignmentOf } from '@/domain/access';
import { isPast } from '@/domain/status';
import { counted, describeDates, describeScore } from '@/domain/wording';
import { useSignedIn } from '@/hooks/useSession';
import { usePendingCount } from '@/hooks/useSync';
import type { AuditListing } from '@/services/work/views';

export const AuditCard = memo(function AuditCard({ audit, unitName, readyOffline }: AuditListing) {
  const pending = usePendingCount(audit.id);
  const mine = assignmentOf(audit, useSignedIn().user.id);
  const isMineToRun = mine !== undefined && !isPast(audit);
  const others = audit.assignments.length - 1;
  const team = mine
    ? others > 0
      ? counted(others, 'co-auditor')
      : 'No co-auditors'
    : counted(others + 1, 'auditor');

  return (
    <Card stripe={auditTone[audit.status]} onPress={() => router.push(`/audit/${audit.id}`)}>
      <View>
        <Text variant="heading">{unitName}</Text>
        <Text color="muted">{audit.templateName}</Text>
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <Fact icon="calendar-outline" text={describeDates(audit.startDate, audit.endDate)} />
        <Fact icon="people-outline" text={team} />
        {audit.score !== null && <Fact icon="ribbon-outline" text={describeScore(audit)} />}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <AuditChips audit={audit} />
        {isMineToRun && mine.response === 'pending' && <Chip label="Awaits your reply" tone="warning" />}
        {isMineToRun && readyOffline && <Chip label="Ready offline" tone="success" icon="download-outline" />}
        {pending > 0 && <Chip label={`${pending} pending`} tone="warning" icon="cloud-upload-outline" />}
      </View>
      {isMineToRun && <LocationDeniedBanner />}
    </Card>
  );
});
