import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { spawnServer, type TestServer } from '../support/server';
import { createWorld } from '../support/world';
import { User } from './user';

let server: TestServer;
beforeAll(async () => void (server = await spawnServer()));
afterEach(User.allLeave);
afterAll(() => server?.stop());

/** Rows of uneven height, whose places the list can only estimate. */
const unevenQuestions = (count: number) =>
  Array.from({ length: count }, (_, at) => ({ text: 'Is the store in order? '.repeat(1 + ((at * 7) % 9)) }));

async function expectInView(user: User, number: number) {
  const choice = user.question(number).getByRole('radio', { name: 'Yes', exact: true });
  const isUncovered = (element: Element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  };
  // The list goes on measuring and scrolling for a moment after it first draws.
  await choice.waitFor();
  await user.page.waitForTimeout(500);
  expect(await choice.evaluate(isUncovered), `question ${number} is in view`).toBe(true);
}

test.each([
  [50, 21],
  [2_000, 1_200],
])('a section of %i questions resumes with question %i in view', async (count, open) => {
  const world = await createWorld(server);
  const audit = await world.started({ template: [unevenQuestions(count)] });
  const skipped = audit.questions[4];
  const answered = audit.questions.slice(0, open - 1).filter((question) => question !== skipped);
  await world.auditorA.push(
    audit,
    answered.map((question) => world.auditorA.edit(question, 'yes')),
  );
  const user = await User.signedIn(world, 'auditor-a');

  await user.page.goto(`${server.url}/audit/${audit.id}/run`);
  await expectInView(user, open);
  await user.tap('Next unanswered');
  await expectInView(user, open + 1);

  await user.page.goto(`${server.url}/audit/${audit.id}/run?questionId=${skipped.id}`);
  await expectInView(user, 5);
  await user.tap('Next unanswered');
  await expectInView(user, open);
});

test('under another screen a long section draws few rows, and keeps its place', async () => {
  const world = await createWorld(server);
  const audit = await world.started({ template: [unevenQuestions(2_000)] });
  const user = await User.signedIn(world, 'auditor-a');
  await user.page.goto(`${server.url}/audit/${audit.id}/run?questionId=${audit.questions[899].id}`);
  await user.answer(900, 'Yes');

  await user.question(900).getByRole('button', { name: 'Add evidence' }).click();
  await user.tap('Take photo');
  await user.sees('Photo saved');
  expect(await user.page.getByTestId(/^question-/).count()).toBeLessThan(50);
  await user.tap('Done');
  await expectInView(user, 900);
});
