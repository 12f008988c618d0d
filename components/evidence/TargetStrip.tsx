import { deletionLockOf } from '@/domain/access';
import { checklistOf } from '@/domain/checklist';
import { useAudit } from '@/hooks/useAudit';
import { useDraft } from '@/hooks/useLists';
import { useSignedIn } from '@/hooks/useSession';
import type { EvidenceTarget } from '@/services/work/views';
import { Text } from '@/components/ui';
import { EvidenceStrip } from './EvidenceStrip';

function QuestionStrip({ auditId, questionId }: { auditId: string; questionId: string }) {
  const { user } = useSignedIn();
  const { data: view } = useAudit(auditId);
  const question = view?.template && checklistOf(view.template).byId.get(questionId);
  if (!view || !question) return null;
  return (
    <>
      <Text variant="small" color="inverse" numberOfLines={2} className="pb-1">
        {question.text}
      </Text>
      <EvidenceStrip
        inLine
        items={view.evidence.filter((item) => item.questionId === questionId)}
        canDelete={(item) => !deletionLockOf(view.audit, item, question.sectionId, user.id)}
      />
    </>
  );
}

function DraftStrip({ draftKey, unitId }: { draftKey: string; unitId: string }) {
  const { data: draft } = useDraft(draftKey, unitId);
  return <EvidenceStrip inLine items={draft?.evidence ?? []} canDelete={() => true} />;
}

/** What the open camera is for, and what has been captured for it so far. */
export function TargetStrip({ target }: { target: EvidenceTarget }) {
  return 'questionId' in target ? <QuestionStrip {...target} /> : <DraftStrip {...target} />;
}
