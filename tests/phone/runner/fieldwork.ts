import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import type { Plan, World } from '../../support/world';
import { UNIT_PLACE } from '../../support/worldMember';
import { hardware } from '../fakes';
import { tap } from '../setup';
import { signIn } from '../signIn';

export async function continueFromHome(world: World) {
  await tap(new RegExp(world.unit.name));
  await tap('Continue');
  await screen.findByTestId('progress-line');
}

/** Auditor A, standing in the unit, with a started audit open in the runner. */
export async function inRunner(world: World, plan?: Plan) {
  const audit = await world.started(plan);
  hardware.gps.setFix(UNIT_PLACE);
  await signIn(world, 'auditor-a');
  await continueFromHome(world);
  return audit;
}

export const question = (number: number) => within(screen.getByTestId(`question-${number}`));

/** The list takes no tap until it has scrolled to where it opens. */
const untilShown = (number: number) =>
  waitFor(() => expect(screen.getByTestId(`question-${number}`)).toBeVisible());

export async function answer(number: number, choice: string) {
  await untilShown(number);
  fireEvent.press(question(number).getByRole('radio', { name: choice }));
  await question(number).findByRole('radio', { name: choice, checked: true });
}

export async function addPhoto(number: number) {
  fireEvent.press(question(number).getByRole('button', { name: 'Add evidence' }));
  await tap('Take photo');
  await screen.findByText('Photo saved');
  await tap('Done');
  await screen.findByTestId(`question-${number}`);
}

export async function openSummary() {
  await tap('Submit section');
  await screen.findByText('Provisional audit score');
}

export async function submitSection() {
  await openSummary();
  await tap('Submit section');
}
