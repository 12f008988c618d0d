import { screen, waitFor } from '@testing-library/react-native';
import { Client } from '../../support/serverClient';
import { currentPath, tap, typeInto } from '../setup';
import { openAs, worldPerTest } from '../world';

const here = worldPerTest();

async function saved() {
  await tap('Save');
  await waitFor(() => expect(currentPath()).toBe('/admin'));
  return here.world.admin.get('/organisation');
}

test('risk weights must be positive, and reopen as they were saved', async () => {
  await openAs(here, 'admin', '/admin');
  await tap('Risk weights');
  await typeInto('Critical', '0');
  await tap('Save');
  expect(await screen.findByText('Use a number above 0.')).toBeVisible();

  await typeInto('Critical', '7.5');
  expect((await saved()).riskMultipliers).toEqual({ low: 1, medium: 2, high: 3, critical: 7.5 });
  await tap('Risk weights');
  expect(await screen.findByLabelText('Critical')).toHaveDisplayValue('7.5');
});

test('grade bands must reach 0', async () => {
  await openAs(here, 'admin', '/admin');
  await tap('Grade bands');
  await tap('Remove grade 4');
  await tap('Save');
  expect(await screen.findByText('The lowest grade must start at 0.')).toBeVisible();

  await tap('Add grade');
  await typeInto('Grade 4', 'Fail');
  await typeInto('Minimum of grade 4', '0');
  expect((await saved()).gradeBands).toEqual([
    { grade: 'A', min: 85 },
    { grade: 'B', min: 70 },
    { grade: 'C', min: 50 },
    { grade: 'Fail', min: 0 },
  ]);
});

test('only a real time zone is taken', async () => {
  await openAs(here, 'admin', '/admin');
  await tap('Time zone');
  await typeInto('Time zone name', 'Mumbai');
  await tap('Save');
  expect(await screen.findByText('Use a time zone name such as Europe/Berlin.')).toBeVisible();

  await typeInto('Time zone name', 'Asia/Kolkata');
  expect((await saved()).timeZone).toBe('Asia/Kolkata');
});

test('an API key is shown once, works, and stops working when revoked', async () => {
  await openAs(here, 'admin', '/admin');
  await tap('API keys');
  expect(await screen.findByText('No API keys yet')).toBeVisible();
  await tap('New API key');
  await typeInto('Name', 'Head office');
  await tap('Create key');
  const key = (await screen.findByTestId('api-key')).props.children;
  const system = new Client(here.world.url, key);
  expect((await system.send('GET', '/units')).status).toBe(200);

  await tap('I have copied it');
  await tap('Revoke Head office');
  expect(screen.queryByText(key)).toBeNull();
  await tap('Revoke key');
  expect(await screen.findByText(/^Revoked /)).toBeVisible();
  expect((await system.send('GET', '/units')).status).toBe(401);
});
