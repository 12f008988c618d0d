import type { Tone } from '@/components/ui';
import { checklistOf } from '@/domain/checklist';
import type { Template } from '@/domain/schemas/template';
import { resultOf, scoreOf } from '@/domain/scoring';
import { describeDates } from '@/domain/wording';
import type { AuditView } from '@/services/work/views';

/** An audit whose checklist and answers are on this device. */
export type HeldAudit = AuditView & { template: Template };

export const auditResultOf = ({ audit, template, answers }: HeldAudit) =>
  resultOf(audit, checklistOf(template).questions, answers);

export const sectionResultsOf = ({ audit, template, answers }: HeldAudit) =>
  template.sections.map(({ id, title, questions }) => ({ id, title, ...scoreOf(questions, answers, audit) }));

export const resultTone = ({ criticalFailures }: { criticalFailures: number | null }): Tone =>
  criticalFailures ? 'danger' : 'info';

export const describeChecklist = ({ audit }: Pick<AuditView, 'audit'>): string =>
  `${audit.templateName} · ${describeDates(audit.startDate, audit.endDate)}`;
