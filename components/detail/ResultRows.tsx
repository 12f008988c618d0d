import { router } from 'expo-router';
import { IconRow } from '@/components/ui';
import { manages } from '@/domain/access';
import { checklistOf } from '@/domain/checklist';
import { resultOf } from '@/domain/scoring';
import { allSectionsSubmitted } from '@/domain/status';
import { describeScore } from '@/domain/wording';
import { useSignedIn } from '@/hooks/useSession';
import type { AuditView } from '@/services/work/views';
import { Rows } from './Rows';

export function ResultRows({ view: { audit, template, answers } }: { view: AuditView }) {
  const { user } = useSignedIn();
  if (audit.sectionSubmissions.length === 0) return null;
  const result = resultOf(audit, template ? checklistOf(template).questions : [], answers);
  const isKnown = template !== null || !result.isProvisional;

  return (
    <Rows title="Result">
      {allSectionsSubmitted(audit) && isKnown && (
        <IconRow
          icon="ribbon-outline"
          tone={result.criticalFailures ? 'danger' : 'success'}
          title={describeScore(result)}
          detail={result.isProvisional ? 'Provisional score, until the server has every section' : 'Score'}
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
