import { palette } from '@/constants/palette';
import { indexAnswers, isAnswered, isCriticalFailure, isFailure } from '@/domain/answers';
import { groupBy } from '@/domain/groupBy';
import type { Answer, HistoryEntry } from '@/domain/schemas/answer';
import type { Question } from '@/domain/schemas/template';
import { describePlace, describeValue, riskLabels } from '@/domain/wording';
import { NUMBER_WIDTH, printEvidence } from './evidence';
import { note, right, strong, type Content, type Flow } from './flow';
import type { Report } from './reportData';
import { placeColour, riskColours } from './tones';

const historyLabels = { conflict: 'Replaced answer', late: 'Late work, not applied' };

function describeHistory(report: Report, question: Question, entry: HistoryEntry): Content {
  const said = [describeValue(question, entry.value), entry.remark].filter(Boolean).join(' – ');
  const text = `${historyLabels[entry.why]}: ${said} (${report.byline(entry.answeredBy, entry.answeredAt)})`;
  return note(text, entry.why === 'late' ? palette.caution.DEFAULT : palette.muted);
}

function detailsOf(report: Report, question: Question, answer: Answer): Content[] {
  const hasContent = isAnswered(answer) || Boolean(answer.remark);
  const isDismissed = answer.issueDismissed && isCriticalFailure(question, answer);
  return [
    question.type === 'text' && isAnswered(answer) && strong(describeValue(question, answer.value)),
    answer.remark && `Remark: ${answer.remark}`,
    isDismissed && note('The proposed issue was dismissed.', palette.danger.DEFAULT),
    hasContent &&
      note(
        `${report.byline(answer.answeredBy, answer.answeredAt)} · ${describePlace(answer)}`,
        placeColour(answer),
      ),
    ...answer.history.map((entry) => describeHistory(report, question, entry)),
  ];
}

function printAnswer(flow: Flow, report: Report, question: Question, answer: Answer | undefined): void {
  const failed = isFailure(question, answer);
  const valueStyle = { bold: isAnswered(answer), color: failed ? palette.danger.DEFAULT : undefined };
  const isProse = question.type === 'text' && isAnswered(answer);
  const weight = question.weight === 1 ? '' : ` · weight ${question.weight}`;
  flow.row(
    [
      { width: NUMBER_WIDTH, content: [note(report.numberOf(question.id))] },
      { content: [question.text, ...(answer ? detailsOf(report, question, answer) : [])] },
      {
        width: 96,
        content: [
          !isProse && right(describeValue(question, answer?.value), valueStyle),
          right(`${riskLabels[question.riskGrade]} risk${weight}`, {
            size: 8,
            color: failed ? riskColours[question.riskGrade].DEFAULT : palette.muted,
          }),
        ],
      },
    ],
    { stripe: failed ? palette.danger.mark : undefined, padding: 4 },
  );
}

export async function printAnswers(flow: Flow, report: Report): Promise<void> {
  const answers = indexAnswers(report.audit.answers);
  const evidence = groupBy(report.audit.evidence, (item) => item.questionId);

  flow.heading('Answers');
  for (const [index, { title, questions }] of report.template.sections.entries()) {
    flow.reserve(80);
    flow.row([{ content: [[`${index + 1}. ${title}`, { size: 10, bold: true }]] }], {
      fill: palette.page,
      ruled: false,
    });
    for (const question of questions) {
      // A question stays on the page of its first photo.
      if (evidence.has(question.id)) flow.reserve(220);
      printAnswer(flow, report, question, answers[question.id]);
      await printEvidence(flow, report, evidence.get(question.id) ?? []);
    }
    flow.gap(10);
  }

  const general = evidence.get(null);
  if (general) {
    flow.heading('Evidence for the whole audit');
    await printEvidence(flow, report, general);
  }
}
