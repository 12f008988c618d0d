import { checklistOf } from '@/domain/checklist';
import type { AuditDetail } from '@/domain/schemas/audit';
import type { Organisation, Unit } from '@/domain/schemas/organisation';
import type { Template } from '@/domain/schemas/template';

/** All that a report is made from. It crosses to the worker, so it is plain data. */
export interface ReportData {
  organisation: Pick<Organisation, 'name' | 'timeZone'>;
  unit: Unit;
  template: Template;
  audit: AuditDetail;
  /** Display names by user id. */
  names: Record<string, string>;
  /** Where the photos that have arrived are stored, by evidence id. */
  photoPaths: Record<string, string>;
  generatedAt: string;
}

export function reportOf(data: ReportData) {
  const clock = new Intl.DateTimeFormat('en-US', {
    timeZone: data.organisation.timeZone,
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  const numbers = new Map(
    data.template.sections.flatMap((section, s) =>
      section.questions.map(({ id }, q) => [id, `${s + 1}.${q + 1}`]),
    ),
  );
  const nameOf = (userId: string) => data.names[userId] ?? 'Unknown user';
  const timeOf = (instant: string) => {
    const parts = Object.fromEntries(
      clock.formatToParts(new Date(instant)).map(({ type, value }) => [type, value]),
    );
    return `${parts.day} ${parts.month} ${parts.year}, ${parts.hour}:${parts.minute}`;
  };
  return {
    ...data,
    questions: checklistOf(data.template).questions,
    nameOf,
    timeOf,
    byline: (userId: string, instant: string) => `${nameOf(userId)} · ${timeOf(instant)}`,
    /** A question's number, such as 2.14. */
    numberOf: (questionId: string) => numbers.get(questionId) ?? '',
  };
}

export type Report = ReturnType<typeof reportOf>;
