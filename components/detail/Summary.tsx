import { View } from 'react-native';
import { Banner, Card, Text } from '@/components/ui';
import type { Audit } from '@/domain/schemas/audit';
import type { Unit } from '@/domain/schemas/organisation';
import { describeCoordinates, describeDates, describeDistance } from '@/domain/wording';
import { AuditChips, auditTone } from './AuditChips';
import { Fact } from './Fact';

export function Summary({ audit, unit }: { audit: Audit; unit: Unit | undefined }) {
  return (
    <Card stripe={auditTone[audit.status]}>
      <Text role="heading" aria-level={2} variant="title">
        {unit?.name ?? audit.templateName}
      </Text>
      <View className="mb-1 flex-row flex-wrap gap-2">
        <AuditChips audit={audit} />
      </View>
      <Fact icon="clipboard-outline" text={`${audit.templateName} · version ${audit.templateVersion}`} />
      <Fact icon="calendar-outline" text={describeDates(audit.startDate, audit.endDate)} />
      {unit && (
        <Fact
          icon="location-outline"
          text={`${describeCoordinates(unit.lat, unit.lng)} · on site within ${describeDistance(unit.radiusM)}`}
        />
      )}
      {audit.calledOffReason !== null && (
        <Banner tone="neutral" message={`Called off: “${audit.calledOffReason}”`} />
      )}
    </Card>
  );
}
