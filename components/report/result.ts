import type { Tone } from '@/components/ui';
import { checklistOf } from '@/domain/checklist';
import type { Template } from '@/domain/schemas/template';
import { scoreOf, type Score } from '@/domain/scoring';
import { allSectionsSubmitted } from '@/domain/status';
import { describeDates } from '@/domain/wording';
import type { AuditView } from '@/services/work/views';

/** An audit whose checklist and answers are on this device. */
export type HeldAudit = AuditView & { template: Template };

/** The stored result, or until there is one, the result of the answers so far. */
export function resultOf({ audit, template, answers }: HeldAudit): Score & { isProvisional: boolean } {
  const { score, grade, criticalFailures } = audit;
  return allSectionsSubmitted(audit) && criticalFailures !== null
    ? { score, grade, criticalFailures, isProvisional: false }
    : { ...scoreOf(checklistOf(template).questions, answers, audit), isProvisional: true };
}

export const sectionResultsOf = ({ audit, template, answers }: HeldAudit) =>
  template.sections.map(({ id, title, questions }) => ({ id, title, ...scoreOf(questions, answers, audit) }));

export const resultTone = ({ criticalFailures }: { criticalFailures: number | null }): Tone =>
  criticalFailures ? 'danger' : 'info';

export const describeChecklist = ({ audit }: Pick<AuditView, 'audit'>): string =>
  `${audit.templateName} · ${describeDates(audit.startDate, audit.endDate)}`;
