import { View } from 'react-native';
import { Banner, Card, Icon, Text, type IconName } from '@/components/ui';
import type { Audit } from '@/domain/schemas/audit';
import type { Unit } from '@/domain/schemas/organisation';
import { describeCoordinates, describeDates, describeDistance } from '@/domain/wording';
import { AuditChips, auditTone } from './AuditChips';

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={18} />
      <Text variant="small" color="muted" className="flex-1" selectable>
        {text}
      </Text>
    </View>
  );
}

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
