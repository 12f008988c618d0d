import { createHash } from 'node:crypto';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { spawnServer, type TestServer } from '../../support/server';
import { createWorld, type PlannedAudit, type World } from '../../support/world';
import { UNIT_PLACE } from '../../support/worldMember';
import { hardware } from '../fakes';
import { goTo, tap } from '../setup';
import { signIn } from '../signIn';
import { Link } from './link';

export const MB = 1024 * 1024;
export const sha256 = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');

/** For each test: a new organisation with a started audit of two sections, reached through a link of its own. */
export function fieldwork() {
  let server: TestServer;
  const field = {
    world: undefined as unknown as World,
    audit: undefined as unknown as PlannedAudit,
    link: undefined as unknown as Link,

    async signIn(username = 'auditor-a') {
      await signIn({ ...field.world, url: field.link.url }, username);
    },

    async openRunner() {
      goTo(`/audit/${field.audit.id}/run` as never);
      await screen.findByText(/Question 1\.1/);
    },

    /** From the runner or a form. */
    async openCamera(questionIndex = 0) {
      const buttons = await screen.findAllByText('Add evidence');
      fireEvent.press(buttons[questionIndex]);
      await screen.findByLabelText('Kind of evidence');
    },

    async answerFirstQuestion() {
      const row = within(await screen.findByTestId('question-1'));
      fireEvent.press(row.getByRole('radio', { name: 'Yes' }));
      await screen.findByText('1 of 2 answered');
    },

    async reachCamera() {
      await field.signIn();
      await field.openRunner();
      await field.openCamera();
    },

    /** The audit's evidence as the lead gets it. */
    records: async () => (await field.world.read(field.audit)).evidence,

    /** Waits until the server holds `count` verified files, and gives their records. */
    received: (count: number) =>
      waitFor(
        async () => {
          const done = (await field.records()).filter((record) => record.uploadState === 'done');
          expect(done).toHaveLength(count);
          return done;
        },
        { timeout: 90_000, interval: 250 },
      ),

    fileOf: async ({ id }: { id: string }) =>
      (await field.world.lead.send('GET', `/evidence/${id}/file`)).bytes,
  };

  beforeAll(async () => void (server = await spawnServer()));
  afterAll(() => server.stop());
  beforeEach(async () => {
    field.world = await createWorld(server);
    field.audit = await field.world.started({ template: [[{}, {}], [{ mandatory: false }]] });
    field.link = await Link.to(server);
    hardware.gps.setFix(UNIT_PLACE);
  });
  afterEach(() => field.link.close());
  return field;
}

/** `position` is its place among the question's files. */
export async function takePhoto(position = 1) {
  await tap('Take photo');
  await screen.findByLabelText(new RegExp(`^Open photo ${position},`));
  await screen.findByText('Photo saved');
}

export async function startRecording(kind: 'Video' | 'Audio') {
  await tap(kind, 'tab');
  await tap(`Record ${kind.toLowerCase()}`);
  await screen.findByText(/^Recording · /);
}

export async function record(kind: 'Video' | 'Audio', bytes: Buffer) {
  hardware.recording.nextClip(bytes);
  await startRecording(kind);
  await tap('Stop recording');
  await screen.findByText(`${kind} saved`, {}, { timeout: 60_000 });
}
