import { palette } from '@/constants/palette';
import { countAnswered, indexAnswers } from '@/domain/answers';
import type { Assignment } from '@/domain/schemas/audit';
import { resultOf, scoreOf, type Score } from '@/domain/scoring';
import { auditStatusLabels, counted, describeCoordinates, describeDates } from '@/domain/wording';
import { note, right, strong, type Cell, type Flow } from './flow';
import type { Report } from './reportData';
import type { Line } from './typesetter';

const NOT_SCORED = 'Not scored';
const BAR_WIDTH = 80;

function printTitle(flow: Flow, { unit, audit }: Report): void {
  const subtitle = `${audit.templateName}, version ${audit.templateVersion} · ${describeDates(audit.startDate, audit.endDate)}`;
  flow.row(
    [
      {
        content: [
          strong('AUDIT REPORT', palette.primary.dark),
          [unit.name, { size: 22, bold: true }],
          [subtitle, { size: 11, color: palette.muted }],
        ],
      },
    ],
    { ruled: false, padding: 10 },
  );
}

function printResult(flow: Flow, { audit, questions }: Report): void {
  const { score, grade, criticalFailures, isProvisional } = resultOf(
    audit,
    questions,
    indexAnswers(audit.answers),
  );
  const figure = (label: string, value: string, color?: string): Cell => ({
    content: [note(label), [value, { size: 19, bold: true, color }]],
  });
  flow.row(
    [
      figure(isProvisional ? 'Provisional score' : 'Score', score?.toFixed(1) ?? NOT_SCORED),
      figure(isProvisional ? 'Provisional grade' : 'Grade', grade ?? '–'),
      figure(
        'Critical failures',
        String(criticalFailures),
        criticalFailures ? palette.danger.DEFAULT : undefined,
      ),
      figure('Issues raised', String(audit.issues.length)),
    ],
    { fill: palette.info.soft, stripe: palette.info.mark, ruled: false, padding: 12 },
  );
  flow.gap(12);
}

function printFacts(flow: Flow, { audit, unit, organisation, questions, nameOf }: Report): void {
  const describeMember = ({ userId, isLead, response }: Assignment) => {
    const remarks = [isLead && 'lead', response !== 'accepted' && response].filter(Boolean);
    return remarks.length > 0 ? `${nameOf(userId)} (${remarks.join(', ')})` : nameOf(userId);
  };
  const bands = [...audit.gradeBands].sort((a, b) => b.min - a.min);
  const answered = countAnswered(questions, indexAnswers(audit.answers));
  const facts = {
    Status: [auditStatusLabels[audit.status], audit.calledOffReason].filter(Boolean).join(': '),
    Team: audit.assignments.map(describeMember).join(', '),
    Answered: `${answered.toLocaleString('en')} of ${counted(questions.length, 'question')}`,
    'Unit location': `${describeCoordinates(unit.lat, unit.lng)}, within ${unit.radiusM} m`,
    'Grade bands': bands.map(({ grade, min }) => `${grade} from ${min}`).join(', '),
    'Time zone': organisation.timeZone,
  };
  for (const [label, value] of Object.entries(facts)) {
    flow.row([{ width: 108, content: [[label, { color: palette.muted }]] }, { content: [value] }], {
      ruled: false,
      padding: 2,
    });
  }
}

const barOf = ({ doc }: Flow, score: number): Line => ({
  height: 12,
  draw(x, y) {
    doc.rect(x, y + 4, BAR_WIDTH, 5).fill(palette.line);
    doc.rect(x, y + 4, (BAR_WIDTH * score) / 100, 5).fill(palette.primary.DEFAULT);
  },
});

function printSectionScores(flow: Flow, { audit, template }: Report): void {
  const answers = indexAnswers(audit.answers);
  const widths = [undefined, BAR_WIDTH, 56, 44, 76];
  const cellsOf = (contents: Cell['content']) =>
    contents.map((item, i) => ({ width: widths[i], content: [item] }));
  const figuresOf = ({ score, grade, criticalFailures }: Score) => [
    score !== null && barOf(flow, score),
    right(score?.toFixed(1) ?? NOT_SCORED, { bold: score !== null }),
    right(grade ?? '–'),
    right(
      String(criticalFailures),
      criticalFailures > 0 ? { bold: true, color: palette.danger.DEFAULT } : {},
    ),
  ];
  const labels = ['Score', 'Grade', 'Critical failures'].map((label) =>
    right(label, { size: 8, color: palette.muted }),
  );

  flow.heading('Section scores');
  flow.row(cellsOf([note('Section'), null, ...labels]), { fill: palette.page, ruled: false });
  template.sections.forEach(({ title, questions }, index) => {
    flow.row(cellsOf([`${index + 1}. ${title}`, ...figuresOf(scoreOf(questions, answers, audit))]));
  });
}

export function printSummary(flow: Flow, report: Report): void {
  printTitle(flow, report);
  printResult(flow, report);
  printFacts(flow, report);
  printSectionScores(flow, report);
}
