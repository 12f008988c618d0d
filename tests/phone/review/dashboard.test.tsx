import { screen, waitFor } from '@testing-library/react-native';
import { openAs, worldPerTest } from '../world';
import { goTo, phone, restartApp, setAirplaneMode } from '../setup';
import { approved } from './audits';

const here = worldPerTest();

test('the dashboard shows the month, and offline the last figures with their time', async () => {
  const { world } = here;
  await world.addUnit('Hill branch');
  await approved(world, {}, ['yes', 'yes']);
  const audit = await approved(world, { template: [[{ riskGrade: 'critical' }]] }, [
    ['no', { issueDismissed: true }],
  ]);
  await world.auditorA.raise(audit, { dueDate: world.day(-1) });
  await world.auditorA.raise(audit, { riskGrade: 'low' });

  async function showsFigures() {
    expect(await screen.findByLabelText(/^Audits completed in \w+: 2$/)).toBeVisible();
    expect(screen.getByLabelText('Overdue issues: 1')).toBeVisible();
    expect(screen.getByLabelText('Open issues by risk: Low 1, Medium 0, High 1, Critical 0')).toBeVisible();
    expect(await screen.findByText('50.0 · Grade C · 1 critical failure')).toBeVisible();
    expect(screen.getByText(/from only 2 audits/)).toBeVisible();
    expect(screen.getByText('No approved, scored audit yet')).toBeVisible();
  }
  await openAs(here, 'lead', '/dashboard');
  await showsFigures();
  const time = screen.getByText(/^Updated /).props.children.replace('Updated ', '');
  await waitFor(() => expect([...phone.asyncStorage.values()].join()).toContain('generatedAt'));

  setAirplaneMode(true);
  restartApp({ at: '/dashboard' });
  await showsFigures();
  expect(await screen.findByText(`Not up to date. These figures are from ${time}.`)).toBeVisible();

  await world.auditorA.raise(audit, { dueDate: world.day(-1) });
  setAirplaneMode(false);
  expect(await screen.findByLabelText('Overdue issues: 2')).toBeVisible();
  expect(await screen.findByText(/^Updated /)).toBeVisible();
});

test('offline with no figures yet, the dashboard says what is wrong', async () => {
  await openAs(here, 'lead', '/issues');
  await screen.findByText('No open issues');
  setAirplaneMode(true);
  goTo('/dashboard');
  expect(await screen.findByText(/server cannot be reached/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
});
