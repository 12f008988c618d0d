import { useState } from 'react';
import { ErrorState, Loading, QueryState } from '@/components/ui';
import { checklistOf } from '@/domain/checklist';
import { Problem } from '@/domain/problems';
import { useOwnersOf } from '@/hooks/issues/useOwners';
import { useAudit } from '@/hooks/useAudit';
import { useDraft } from '@/hooks/useLists';
import { issueDraftKey } from '@/services/work/drafts';
import { IssueForm, type IssueSubject } from './IssueForm';

function DraftedIssue(subject: IssueSubject) {
  const { audit, question } = subject;
  const draftKey = issueDraftKey(audit.id, question?.id);
  const { data: draft, error, refetch } = useDraft(draftKey, audit.unitId);
  const owners = useOwnersOf(audit.unitId);
  return (
    <QueryState query={{ data: draft && owners && { draft, owners }, error, refetch }}>
      {(held) => <IssueForm key={draftKey} draftKey={draftKey} {...subject} {...held} />}
    </QueryState>
  );
}

export function NewIssueScreen({ auditId, questionId }: { auditId: string; questionId?: string }) {
  const { data, error, refetch } = useAudit(auditId);
  // The form outlives a reassignment that takes the audit away, since the issue is still taken.
  const [subject, setSubject] = useState<IssueSubject>();
  if (subject) return <DraftedIssue {...subject} />;
  if (!data?.template) return error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />;

  const question = questionId ? checklistOf(data.template).byId.get(questionId) : undefined;
  if (questionId && !question) return <ErrorState error={new Problem('unknown_question')} />;
  setSubject({ audit: data.audit, question });
  return null;
}
