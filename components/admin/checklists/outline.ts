import { z } from 'zod';
import { matchesSearch } from '@/components/ui';
import type { QuestionInput, TemplateInput } from '@/domain/schemas/template';

// A checklist being edited. Each change copies only what it touches, so 10,000 questions stay quick.

export type Sections = TemplateInput['sections'];

/** Where a question stands, counted from 0. */
export interface Spot {
  section: number;
  index: number;
}

/** A place in a list as people count it. Any number past the end puts the item last. */
export const position = z.int('Enter a whole number.').min(1, 'Use 1 or more.');

const without = <Item>(items: Item[], index?: number) => items.filter((_, other) => other !== index);
const inserted = <Item>(items: Item[], index: number, item: Item) => [
  ...items.slice(0, index),
  item,
  ...items.slice(index),
];

const withQuestions = (
  sections: Sections,
  at: number,
  change: (questions: QuestionInput[]) => QuestionInput[],
) =>
  sections.map((section, index) =>
    index === at ? { ...section, questions: change(section.questions) } : section,
  );

export const removeSection = (sections: Sections, index: number): Sections => without(sections, index);

/** Renames and moves the section at `from`, or adds one when there is none. */
export const putSection = (sections: Sections, from: number, to: number, title: string): Sections =>
  inserted(without(sections, from), to, { title, questions: sections[from]?.questions ?? [] });

export const removeQuestion = (sections: Sections, spot: Spot): Sections =>
  withQuestions(sections, spot.section, (questions) => without(questions, spot.index));

/** Changes and moves the question at `from`, or adds one when there is none. */
export const putQuestion = (sections: Sections, from: Spot, to: Spot, question: QuestionInput): Sections =>
  withQuestions(removeQuestion(sections, from), to.section, (questions) =>
    inserted(questions, to.index, question),
  );

export type Row =
  | { kind: 'section'; section: number; title: string; count: number; isOpen: boolean }
  | ({ kind: 'question'; question: QuestionInput } & Spot)
  | ({ kind: 'add' } & Spot);

/** Every section, with the open one's questions. A search shows its matches from all sections instead. */
export function rowsOf(sections: Sections, openSection: number | undefined, search: string): Row[] {
  const isSearching = search.trim() !== '';
  return sections.flatMap(({ title, questions }, section): Row[] => {
    const isOpen = isSearching || section === openSection;
    const heading: Row = { kind: 'section', section, title, count: questions.length, isOpen };
    if (!isOpen) return [heading];
    const matches = questions
      .map((question, index) => ({ kind: 'question' as const, question, section, index }))
      .filter(({ question }) => matchesSearch(search, question.text));
    if (isSearching) return matches.length > 0 ? [heading, ...matches] : [];
    return [heading, ...matches, { kind: 'add', section, index: questions.length }];
  });
}
