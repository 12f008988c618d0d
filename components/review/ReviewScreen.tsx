import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { CardList } from '@/components/shell/CardList';
import type { HeldAudit } from '@/components/report/result';
import { ResultCard } from '@/components/report/ResultCard';
import { mixedRows } from '@/components/shell/mixedRows';
import { Button, Chip, EmptyState, ErrorState, Loading, optionsOf, Screen, Segmented } from '@/components/ui';
import { looseEndsOf } from '@/domain/gates';
import { describeReceipt } from '@/domain/wording';
import { useAuditLog } from '@/hooks/review/useReview';
import { LooseEndsNotice } from './LooseEndsNotice';
import { NextStep } from './NextStep';
import { logRowsOf, reviewRowsOf } from './reviewRows';
import { Workflow } from './Workflow';

const partLabels = { findings: 'Findings', answers: 'All answers', log: 'Log' };

export function ReviewScreen({ view }: { view: HeldAudit }) {
  const { audit } = view;
  const [part, setPart] = useState<keyof typeof partLabels>('findings');
  const log = useAuditLog(audit, part === 'log');
  const rows = useMemo(() => reviewRowsOf(view), [view]);
  const ends = useMemo(
    () =>
      looseEndsOf({ ...view, answers: Object.values(view.answers).filter((answer) => answer !== undefined) }),
    [view],
  );
  const awaitedLog = log.error ? <ErrorState error={log.error} onRetry={log.refetch} /> : <Loading />;

  return (
    <Screen
      scroll={false}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            label="Report"
            className="grow"
            onPress={() => router.push(`/report/${audit.id}`)}
          />
          <NextStep audit={audit} ends={ends} />
        </View>
      }
    >
      <CardList
        {...mixedRows}
        items={part === 'log' ? logRowsOf(log.data ?? []) : rows[part]}
        header={
          <>
            <ResultCard view={view}>
              <Workflow audit={audit} />
              {ends.filesExpected > 0 && ends.awaitedFiles.length === 0 && (
                <Chip tone="success" icon="cloud-done-outline" label={describeReceipt(ends)} />
              )}
            </ResultCard>
            <LooseEndsNotice ends={ends} />
            <Segmented
              label="Part of the review"
              options={optionsOf(partLabels)}
              value={part}
              onChange={setPart}
            />
          </>
        }
        empty={
          part === 'log' ? (
            awaitedLog
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              title="Nothing stands out"
              message="No failures, warnings, evidence or issues. The rest is under All answers."
            />
          )
        }
      />
    </Screen>
  );
}
