import { router } from 'expo-router';
import { memo } from 'react';
import { AddEvidenceButton } from '@/components/evidence/AddEvidenceButton';
import { RowAction } from './RowAction';

export const openIssueForm = (auditId: string, questionId: string) =>
  router.push({ pathname: '/issue/new', params: { auditId, questionId } });

interface Props {
  auditId: string;
  unitId: string;
  questionId: string;
  issueId: string | undefined;
  /** Absent while the remark is open. */
  onOpenRemark?: (questionId: string) => void;
}

/** Apart from the card, since answering has no reason to draw them again. */
export const QuestionActions = memo(function QuestionActions({ issueId, onOpenRemark, ...target }: Props) {
  const { auditId, questionId } = target;
  return (
    <>
      {onOpenRemark && (
        <RowAction icon="create-outline" label="Remark" onPress={() => onOpenRemark(questionId)} />
      )}
      <AddEvidenceButton target={target} />
      <RowAction
        icon={issueId ? 'flag' : 'flag-outline'}
        label="Flag issue"
        isOn={issueId !== undefined}
        onPress={() => (issueId ? router.push(`/issue/${issueId}`) : openIssueForm(auditId, questionId))}
      />
    </>
  );
});
