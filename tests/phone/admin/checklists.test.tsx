import { screen } from '@testing-library/react-native';
import { choose, goBack, tap, typeInto } from '../setup';
import { openAs, worldPerTest } from '../world';

const here = worldPerTest();
const outlineOf = (template) =>
  template.sections.map(({ title, questions }) => [title, ...questions.map(({ text }) => text)]);

async function onlyChecklist() {
  const [{ id }] = await here.world.admin.get('/templates');
  return here.world.admin.get(`/templates/${id}`);
}

test('a checklist is written from nothing, with its own workflow', async () => {
  await openAs(here, 'admin', '/admin/checklists');
  await tap('Add checklist');
  await typeInto('Name', 'Kitchen');
  await tap('Add section');
  await typeInto('Title', 'Cold store');
  await tap('Done');
  await tap('Publish checklist');
  expect(await screen.findByText('Cold store: A section needs a question.')).toBeVisible();

  await tap('Add question');
  await typeInto('Question', 'How clean are the shelves?');
  await choose('Answer type', 'Rating 1–5');
  await choose('Risk', 'Critical');
  await typeInto('Weight', '2.5');
  await tap('Cancel');
  await tap('Keep editing');
  await tap('Evidence required', 'switch');
  await tap('Done');
  await screen.findByText('1. How clean are the shelves?');

  await tap('Workflow steps');
  await typeInto('Steps after submitting', 'review\nreview');
  await tap('Done');
  expect(await screen.findByText('Each step needs its own name.')).toBeVisible();
  await typeInto('Steps after submitting', 'review\n\n regional sign-off \napprove');
  await tap('Done');
  await screen.findByText('submit → review → regional sign-off → approve');
  await tap('Publish checklist');

  expect(await screen.findByText('Version 1')).toBeVisible();
  expect(await onlyChecklist()).toMatchObject({
    name: 'Kitchen',
    workflowSteps: ['submit', 'review', 'regional sign-off', 'approve'],
    sections: [
      {
        questions: [
          { type: 'rating', riskGrade: 'critical', weight: 2.5, mandatory: true, evidenceRequired: true },
        ],
      },
    ],
  });
});

test('moving and removing publish a new version, and a scheduled audit keeps the old one', async () => {
  const audit = await here.world.scheduled({ template: [[{}, {}, {}], [{}]] });
  await openAs(here, 'admin', '/admin/checklists');
  await tap('Branch checklist');
  await tap('3 questions');
  await tap('2. Question 1.2');
  await tap('Remove question');
  await tap(/^Remove$/);
  await tap('2. Question 1.3');
  await choose('Section', 'Section 2');
  await typeInto('Position', '1');
  await tap('Done');
  await screen.findByText('1. Question 1.3');
  await tap('Edit section Section 2');
  await typeInto('Position', '1');
  await tap('Done');

  goBack();
  await tap('Keep editing');
  await tap('Publish version 2');

  expect(await screen.findByText('Version 2')).toBeVisible();
  expect(outlineOf(await onlyChecklist())).toEqual([
    ['Section 2', 'Question 1.3', 'Question 2.1'],
    ['Section 1', 'Question 1.1'],
  ]);
  expect((await here.world.read(audit)).templateVersion).toBe(1);
  await tap('Branch checklist');
  expect(await screen.findByText('Publish version 3')).toBeVisible();
});

test('of 6,000 questions only a screenful is drawn, and a search reaches the last', async () => {
  await here.world.addTemplate([Array(3000).fill({}), Array(3000).fill({})]);
  await openAs(here, 'admin', '/admin/checklists');
  await tap('Branch checklist');
  await tap(/^Section 1$/);
  expect((await screen.findAllByText(/^\d+\. Question/)).length).toBeLessThan(30);

  await typeInto('Search questions', 'question 2.3000');
  await tap('3000. Question 2.3000');
  await typeInto('Question', 'Is the last door locked?');
  await tap('Done');
  await screen.findByText('No matches');
  await tap('Publish version 2');

  await screen.findByText('Version 2');
  const { sections } = await onlyChecklist();
  expect(sections.map(({ questions }) => questions.length)).toEqual([3000, 3000]);
  expect(sections[1].questions[2999].text).toBe('Is the last door locked?');
});
