import { router } from 'expo-router';
import { IconRow } from '@/components/ui';
import { manages } from '@/domain/access';
import { checklistOf } from '@/domain/checklist';
import { scoreOf } from '@/domain/scoring';
import { allSectionsSubmitted } from '@/domain/status';
import { describeScore } from '@/domain/wording';
import { useSignedIn } from '@/hooks/useSession';
import type { AuditView } from '@/services/work/views';
import { Rows } from './Rows';

export function ResultRows({ view: { audit, template, answers } }: { view: AuditView }) {
  const { user } = useSignedIn();
  if (audit.sectionSubmissions.length === 0) return null;
  // The server counts critical failures even when nothing is scored, so this tells whether it has the result.
  const isFinal = audit.criticalFailures !== null;
  const result = isFinal ? audit : template && scoreOf(checklistOf(template).questions, answers, audit);

  return (
    <Rows title="Result">
      {allSectionsSubmitted(audit) && result && (
        <IconRow
          icon="ribbon-outline"
          tone={result.criticalFailures ? 'danger' : 'success'}
          title={describeScore(result)}
          detail={isFinal ? 'Score' : 'Provisional score, until the server has every section'}
        />
      )}
      <IconRow
        icon="document-text-outline"
        title="Report"
        onPress={() => router.push(`/report/${audit.id}`)}
      />
      {manages(user.role) && (
        <IconRow
          icon="eye-outline"
          title="Review answers"
          onPress={() => router.push(`/review/${audit.id}`)}
        />
      )}
    </Rows>
  );
}
