import { screen, waitFor } from '@testing-library/react-native';
import { openAs, worldPerTest } from '../world';
import { currentPath, goTo, setAirplaneMode, tap } from '../setup';

const here = worldPerTest();
const sectionRow = (title: string) => screen.findByRole('button', { name: new RegExp(`^${title}`) });

test('it shows the place, the team, how far each section is and the issues raised', async () => {
  const { world } = here;
  const { auditorA, auditorB } = world;
  const audit = await world.started({
    template: [[{}], [{}, {}, {}], [{}]],
    auditors: [auditorA, auditorB],
    sections: [[0], [1]],
  });
  await auditorA.answer(audit, audit.questions[0], 'yes');
  await auditorA.submit(audit, audit.template.sections[0]);
  await auditorB.answer(audit, audit.questions[1], 'no');
  await auditorB.answer(audit, audit.questions[2], 'na');
  await auditorA.raise(audit);
  await openAs(here, 'auditor-a', `/audit/${audit.id}`);

  await screen.findByText('Auditor B');
  expect(await sectionRow('Section 1')).toHaveTextContent(/100%.*Auditor A.*Submitted/);
  expect(await sectionRow('Section 2')).toHaveTextContent(/66%2 of 3 answered · Auditor B/);
  expect(await sectionRow('Section 3')).toHaveTextContent(/0%.*Open to all/);
  expect(screen.getByText(/52\.52000, 13\.40500/)).toBeVisible();
  expect(screen.getByText('Partially submitted')).toBeVisible();
  expect(screen.getByRole('button', { name: /Exit blocked/ })).toBeVisible();
  await tap('Continue');
  await waitFor(() => expect(currentPath()).toBe(`/audit/${audit.id}/run`));
});

async function submitOffline() {
  const { world } = here;
  const audit = await world.started({ template: [[{ riskGrade: 'low' }, { riskGrade: 'high' }]] });
  await world.auditorA.answer(audit, audit.questions[0], 'no');
  await world.auditorA.answer(audit, audit.questions[1], 'yes');
  await openAs(here, 'auditor-a', `/audit/${audit.id}`);
  await screen.findByText('100%');
  setAirplaneMode(true);
  goTo(`/audit/${audit.id}/submit-section?sectionId=${audit.template.sections[0].id}`);
  await tap('Submit section');
  await waitFor(() => expect(currentPath()).not.toMatch(/submit-section/));
  goTo(`/audit/${audit.id}`);
  expect(await screen.findByText('Submitted, waiting to send')).toBeVisible();
  return audit;
}

test('the score is provisional until the server has every section', async () => {
  await submitOffline();
  expect(screen.getByText('75.0 · Grade B · 0 critical failures')).toBeVisible();
  expect(screen.getByText(/^Provisional score/)).toBeVisible();

  setAirplaneMode(false);
  await screen.findByText('Score');
  expect(screen.queryByText(/^Provisional score/)).toBeNull();
  expect(screen.getByText('75.0 · Grade B · 0 critical failures')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Submit audit' })).toBeEnabled();
});

test('a submission that the server refuses is shown with its reason, and the section reopens', async () => {
  const audit = await submitOffline();
  await here.world.auditorA.answer(audit, audit.questions[0], null);
  setAirplaneMode(false);
  expect(
    await screen.findByText(/refused the submission of “Section 1”. Answer every mandatory/),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});
