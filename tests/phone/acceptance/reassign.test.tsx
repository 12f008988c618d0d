import { screen } from '@testing-library/react-native';
import { worldPerTest } from '../world';
import { choose, goBack, tap } from '../setup';
import { openTab, signIn } from '../signIn';

const here = worldPerTest();
const CARD = /^Harbour branch/;

// All take turns at one phone, which keeps each user's audits, so C's card is there to be lost.
async function handPhoneTo(username: string) {
  await openTab('Settings');
  await tap('Sign out');
  await screen.findByText('Sign out?');
  await tap('Sign out');
  await signIn(here.world, username);
}

test('Reassign', async () => {
  const { world } = here;
  await world.addUser('auditor-d');
  await world.accepted({ auditors: [await world.addUser('auditor-c')] });
  await signIn(world, 'auditor-c');
  await screen.findByRole('button', { name: CARD });

  await handPhoneTo('lead');
  await tap(CARD);
  await tap('Reassign');
  await choose('To', 'Auditor D');
  await tap('Reassign audit');
  expect(await screen.findByText('Response pending')).toBeVisible();
  goBack();

  await handPhoneTo('auditor-c');
  expect(await screen.findByText('No audits scheduled')).toBeVisible();

  await handPhoneTo('auditor-d');
  await tap(CARD);
  expect(await screen.findByText('Auditor D')).toBeVisible();
  expect(screen.getByText('Response pending')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
});
