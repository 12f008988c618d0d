import { Card, ProgressBar, Text, ValueRow } from '@/components/ui';
import type { Dashboard } from '@/domain/schemas/dashboard';
import { AUDITS_IN_UNIT_GRADE } from '@/domain/scoring';
import { counted, describeScore } from '@/domain/wording';

export function UnitCard({ name, averageScore, scoredAudits, unitGrade }: Dashboard['units'][number]) {
  const basis =
    unitGrade.auditCount < AUDITS_IN_UNIT_GRADE
      ? `Unit grade, from only ${counted(unitGrade.auditCount, 'audit')} of the usual ${AUDITS_IN_UNIT_GRADE}`
      : `Unit grade, from the last ${AUDITS_IN_UNIT_GRADE} audits`;
  return (
    <Card>
      <Text variant="strong">{name}</Text>
      {averageScore === null ? (
        <Text variant="small" color="muted">
          No approved, scored audit yet
        </Text>
      ) : (
        <>
          <ValueRow label={`Average of ${counted(scoredAudits, 'audit')}`} value={averageScore.toFixed(1)} />
          <ProgressBar label={`Average score of ${name}`} value={averageScore / 100} />
          <Text variant="caption" color="muted" className="-mb-2 mt-1">
            {basis}
          </Text>
          <Text variant="label" color={unitGrade.criticalFailures > 0 ? 'danger' : 'ink'}>
            {describeScore(unitGrade)}
          </Text>
        </>
      )}
    </Card>
  );
}
