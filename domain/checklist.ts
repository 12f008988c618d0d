import type { Question, Template } from './schemas/template';

export interface Checklist {
  /** Every question, in the order of the sections. */
  questions: readonly Question[];
  byId: ReadonlyMap<string, Question>;
  positionOf: ReadonlyMap<string, number>;
}

const indexed = new WeakMap<Template, Checklist>();

/** Look-ups into a template version, built once for each. */
export function checklistOf(template: Template): Checklist {
  let checklist = indexed.get(template);
  if (!checklist) {
    const questions = template.sections.flatMap((section) => section.questions);
    checklist = {
      questions,
      byId: new Map(questions.map((question) => [question.id, question])),
      positionOf: new Map(questions.map((question, position) => [question.id, position])),
    };
    indexed.set(template, checklist);
  }
  return checklist;
}
