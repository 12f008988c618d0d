import type { ResponseKind } from '@/domain/schemas/issue';
import { describeDate, issueStatusLabels, riskLabels } from '@/domain/wording';
import { NUMBER_WIDTH, printEvidence } from './evidence';
import { note, right, strong, type Flow } from './flow';
import type { Report } from './reportData';
import { riskColours } from './tones';

const responseLabels: Record<ResponseKind, string> = {
  comment: 'Comment',
  complied: 'Marked complied',
  closed: 'Closed',
  reopened: 'Reopened',
};

export async function printIssues(flow: Flow, report: Report): Promise<void> {
  const { issues } = report.audit;
  flow.heading('Issues');
  if (issues.length === 0) flow.row([{ content: ['No issues were raised.'] }]);

  for (const [index, issue] of issues.entries()) {
    const risk = riskColours[issue.riskGrade];
    const facts = [
      issue.questionId && `Question ${report.numberOf(issue.questionId)}`,
      issue.ownerId ? `Owner: ${report.nameOf(issue.ownerId)}` : 'No owner',
      `Due ${describeDate(issue.dueDate)}`,
    ];
    flow.row(
      [
        { width: NUMBER_WIDTH, content: [strong(`#${index + 1}`)] },
        {
          content: [
            strong(issue.title),
            issue.description,
            note(facts.filter(Boolean).join(' · ')),
            note(`Raised by ${report.byline(issue.raisedBy, issue.createdAt)}`),
          ],
        },
        {
          width: 76,
          content: [
            right(issueStatusLabels[issue.status], { bold: true }),
            right(`${riskLabels[issue.riskGrade]} risk`, { size: 8, color: risk.DEFAULT }),
          ],
        },
      ],
      { stripe: risk.mark },
    );
    await printEvidence(flow, report, issue.evidence);
    for (const { kind, text, byUserId, createdAt, evidence } of issue.responses) {
      const byline = note(`${responseLabels[kind]} by ${report.byline(byUserId, createdAt)}`);
      flow.row([{ width: NUMBER_WIDTH, content: [] }, { content: [byline, text] }], {
        ruled: false,
        padding: 3,
      });
      await printEvidence(flow, report, evidence);
    }
    flow.gap(4);
  }
}
