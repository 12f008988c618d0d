import { palette } from '@/constants/palette';
import { checklistOf } from '@/domain/checklist';
import { approvalHoldOf, looseEndsOf } from '@/domain/gates';
import type { Evidence } from '@/domain/schemas/evidence';
import { describeReceipt, describeValue } from '@/domain/wording';
import { describeFile } from './evidence';
import { note, right, strong, type Content, type Flow } from './flow';
import type { Report } from './reportData';

export function printWorkflow(flow: Flow, { audit, template, nameOf, timeOf }: Report): void {
  const print = (what: Content[], who: string, when: string) =>
    flow.row(
      [
        { content: what },
        { width: 110, content: [who] },
        { width: 100, content: [right(when, { color: palette.muted })] },
      ],
      { padding: 3.5 },
    );
  const titles = new Map(template.sections.map(({ id, title }) => [id, title]));
  const submissions = [...audit.sectionSubmissions].sort((a, b) =>
    a.submittedAt.localeCompare(b.submittedAt),
  );

  flow.heading('Workflow');
  print(['Started'], '', audit.startedAt ? timeOf(audit.startedAt) : 'Not started');
  for (const { sectionId, submittedBy, submittedAt } of submissions) {
    print([`Section submitted: ${titles.get(sectionId)}`], nameOf(submittedBy), timeOf(submittedAt));
  }
  for (const name of audit.workflowSteps) {
    const step = audit.steps.find((taken) => taken.step === name);
    print(
      [
        strong(`Step: ${name}`),
        step?.note && `Note: ${step.note}`,
        step?.overrideReason && [
          `Override reason: ${step.overrideReason}`,
          { color: palette.danger.DEFAULT },
        ],
      ],
      step ? nameOf(step.byUserId) : '',
      step ? timeOf(step.takenAt) : 'Not taken',
    );
  }
}

/** What an approver had to account for, as it stands now. */
export function printLooseEnds(flow: Flow, report: Report): void {
  const ends = looseEndsOf(report.audit);
  if (!approvalHoldOf(ends)) return;

  const print = (label: string, content: Content[]) =>
    flow.row([{ width: 108, content: [strong(label, palette.caution.DEFAULT)] }, { content }], {
      stripe: palette.caution.mark,
    });
  const printFile = (label: string, item: Evidence) => {
    const issue = report.audit.issues.find(({ id }) => id === item.issueId);
    const question = item.questionId && `Question ${report.numberOf(item.questionId)}`;
    print(label, [issue ? `Issue: ${issue.title}` : question, ...describeFile(report, item)]);
  };

  flow.heading('Missing files and late work');
  const lateWork = 'Late work could not be applied and does not count towards the score.';
  flow.row([{ content: [note(`${describeReceipt(ends)}. ${lateWork}`)] }], { ruled: false });
  for (const item of ends.awaitedFiles) printFile('Missing file', item);
  for (const { questionId, history } of ends.lateAnswers) {
    const question = checklistOf(report.template).byId.get(questionId);
    for (const entry of history) {
      if (!question || entry.why !== 'late') continue;
      print('Late answer', [
        `${report.numberOf(questionId)} ${question.text}`,
        strong(describeValue(question, entry.value)),
        entry.remark && `Remark: ${entry.remark}`,
        note(report.byline(entry.answeredBy, entry.answeredAt)),
      ]);
    }
  }
  for (const item of ends.lateEvidence) printFile('Late evidence', item);
}
