import { memo, useCallback, useState } from 'react';
import { View } from 'react-native';
import { EvidenceStrip } from '@/components/evidence/EvidenceStrip';
import { Banner, Card, riskTone, Text } from '@/components/ui';
import { isAnswered, isCriticalFailure } from '@/domain/answers';
import { awaitsIssueDecision } from '@/domain/gates';
import type { Question } from '@/domain/schemas/template';
import { useQuestion, useSaveAnswer } from '@/hooks/runner/useQuestion';
import { AnswerControl } from './AnswerControl';
import { AnswerHistory } from './AnswerHistory';
import { IssueProposal } from './IssueProposal';
import { openIssueForm, QuestionActions } from './QuestionActions';
import { QuestionHeading } from './QuestionHeading';
import { lacksOf, QuestionProblems } from './QuestionProblems';
import { SavingText } from './typedFields';

interface Props {
  auditId: string;
  unitId: string;
  userId: string;
  question: Question;
  number: number;
  readOnly: boolean;
  /** A submission was refused, so each question says what it lacks. */
  showsLacks: boolean;
  /** The runner has just led here. */
  isTarget: boolean;
}

export const QuestionCard = memo(function QuestionCard(props: Props) {
  const { auditId, unitId, userId, question, number, readOnly, showsLacks, isTarget } = props;
  const questionId = question.id;
  const row = useQuestion(auditId, question, userId);
  const { answer, evidence, issues, failure } = row;
  const save = useSaveAnswer(auditId, questionId);
  const saveValue = useCallback((value: string | null) => save({ value }), [save]);
  // An id and not a flag, because the list reuses this row for other questions.
  const [remarkOpenedFor, openRemarkFor] = useState<string>();

  const [issue] = issues;
  const remark = failure?.change.remark || answer?.remark;
  const showsRemark = Boolean(remark) || (remarkOpenedFor === questionId && !readOnly);
  const lacks = showsLacks && !readOnly ? lacksOf(question, row) : [];
  const isChoice = question.type === 'yesno' || question.type === 'rating';
  const mayClear = isChoice && !readOnly && isAnswered(answer) && row.isClearable;
  const outline = lacks.length > 0 ? 'border-danger' : isTarget ? 'border-primary' : 'border-transparent';

  return (
    <View testID={`question-${number}`} className={`mx-2 my-1 rounded-[14px] border-2 ${outline}`}>
      <Card stripe={riskTone[question.riskGrade]} flush className="gap-2 p-3 pb-1">
        <QuestionHeading
          question={question}
          number={number}
          state={answer && (answer.unsent ? 'saved' : 'sent')}
          onClear={mayClear ? saveValue : undefined}
        />
        {lacks.length > 0 && <Banner tone="danger" message={lacks.join(' ')} />}
        <AnswerControl
          question={question}
          number={number}
          value={answer?.value}
          unsavedValue={failure?.change.value}
          readOnly={readOnly}
          onSave={saveValue}
        />
        {(failure ?? row.refusal) && (
          <QuestionProblems
            question={question}
            failure={failure}
            refusal={row.refusal}
            onRetrySave={() => save({})}
          />
        )}
        {!readOnly && awaitsIssueDecision(question, answer, issue !== undefined) && (
          <IssueProposal
            onConfirm={() => openIssueForm(auditId, questionId)}
            onDismiss={() => save({ issueDismissed: true })}
          />
        )}
        {!issue && answer?.issueDismissed && isCriticalFailure(question, answer) && (
          <Text variant="small" color="muted">
            Issue dismissed. The lead will see this.
          </Text>
        )}
        {issue && <Text variant="small" color="danger">{`Issue raised: ${issue.title}`}</Text>}
        {showsRemark && (
          <SavingText
            key={questionId}
            label="Remark"
            saved={remark}
            readOnly={readOnly}
            autoFocus={!remark}
            onSave={(text) => {
              openRemarkFor(questionId);
              void save({ remark: text });
            }}
          />
        )}
        {answer && answer.history.length > 0 && (
          <AnswerHistory question={question} history={answer.history} />
        )}
        <EvidenceStrip items={evidence} canDelete={(item) => !readOnly && row.deletable.includes(item)} />
        <View className="-mt-1 min-h-[4px] flex-row flex-wrap justify-between">
          {!readOnly && (
            <QuestionActions
              auditId={auditId}
              unitId={unitId}
              questionId={questionId}
              issueId={issue?.id}
              onOpenRemark={showsRemark ? undefined : openRemarkFor}
            />
          )}
        </View>
      </Card>
    </View>
  );
});
