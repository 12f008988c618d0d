import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AuditChips } from '@/components/detail/AuditChips';
import { Card, Text, type Foreground } from '@/components/ui';
import { auditResultOf, describeChecklist, resultTone, type HeldAudit } from './result';

function Figure({ label, value, color }: { label: string; value: string; color?: Foreground }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} className="shrink grow items-center px-2">
      <Text variant="title" color={color}>
        {value}
      </Text>
      <Text variant="caption" color="muted" className="text-center">
        {label}
      </Text>
    </View>
  );
}

export function ResultCard({ view, children }: { view: HeldAudit; children?: ReactNode }) {
  const result = useMemo(() => auditResultOf(view), [view]);
  const { score, grade, criticalFailures, isProvisional } = result;
  return (
    <Card stripe={resultTone(result)}>
      <Text role="heading" aria-level={2} variant="heading">
        {view.unit?.name}
      </Text>
      <Text variant="small" color="muted">
        {describeChecklist(view)}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <AuditChips audit={view.audit} />
      </View>
      <View className="flex-row flex-wrap gap-y-2 rounded-control bg-page py-3">
        <Figure
          label={isProvisional ? 'Provisional score' : 'Score'}
          value={score?.toFixed(1) ?? 'Not scored'}
        />
        {grade !== null && <Figure label="Grade" value={grade} />}
        <Figure
          label="Critical failures"
          value={String(criticalFailures)}
          color={criticalFailures > 0 ? 'danger' : 'ink'}
        />
      </View>
      {children}
    </Card>
  );
}
