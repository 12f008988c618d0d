import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { templateInput } from '@/domain/schemas/template';
import { operatorOf } from '@/server/auth/caller';
import { type Change, write } from '@/server/db/change';
import { publishVersion } from '@/server/templates/service';
import { onEachEngine } from '../support/serverInProcess';

const outlineAsking = (text: string) =>
  templateInput.parse({ name: 'Safety', sections: [{ title: 'Doors', questions: [{ text }] }] });

const statusesOf = async (writes: Promise<unknown>[]) =>
  (await Promise.allSettled(writes)).map(({ status }) => status);

onEachEngine('writes that share a commit', (contract) => {
  const run = (statement: string) => sql.raw(statement).execute(contract.server.context.db);
  const note =
    (name: string, parent: string | null = null) =>
    ({ db }: Change) =>
      sql`insert into notes values (${name}, ${parent})`.execute(db);
  const names = async () => (await run('select name from notes order by name')).rows.map(({ name }) => name);

  async function organisation() {
    await run('delete from notes');
    const world = await contract.world();
    const { id, orgId } = await world.addTemplate([[{}]]);
    const [{ context }, caller] = [contract.server, operatorOf(orgId)];
    return {
      make: (work: (change: Change) => Promise<unknown>) => write(context, caller, work),
      publish: (text: string) => publishVersion(context, caller, id, outlineAsking(text)),
      readSecondVersion: ({ db } = context) =>
        context.templates.get(db, { templateId: id, templateVersion: 2 }),
    };
  }

  // A note whose parent is missing is refused only by the commit.
  beforeAll(() =>
    run(
      'create table notes (name text primary key, parent text references notes deferrable initially deferred)',
    ),
  );

  test('one that is refused, by a rule or by the database, is undone alone', async () => {
    const { make } = await organisation();
    const statuses = await statusesOf([
      make(note('a')),
      make((change) => note('b')(change).then(() => Promise.reject(new Error('Against the rules')))),
      make(note('c')),
      make((change) => note('d')(change).then(() => note('a')(change))),
      make(note('e')),
    ]);
    expect(statuses).toEqual(['fulfilled', 'rejected', 'fulfilled', 'rejected', 'fulfilled']);
    expect(await names()).toEqual(['a', 'c', 'e']);
  });

  test('one that ignores a failed statement cannot lose the others', async () => {
    const { make } = await organisation();
    const [first] = await statusesOf([make(note('a')), make((change) => note('a')(change).catch(() => {}))]);
    expect([first, await names()]).toEqual(['fulfilled', ['a']]);
  });

  test('each has its own revision, in the order of arrival, however many arrive', async () => {
    const { make } = await organisation();
    const revisions = await Promise.all(
      Array.from({ length: 50 }, () => make(async ({ revision }) => revision)),
    );
    expect(revisions).toEqual(revisions.map((_, at) => revisions[0] + at));
  });

  test('none is acknowledged if the commit fails, and nothing of them is remembered', async () => {
    const { make, publish, readSecondVersion } = await organisation();
    const statuses = await statusesOf([
      make(note('a')),
      publish('Never stored?'),
      make(readSecondVersion),
      make(note('b', 'missing')),
    ]);
    expect(statuses).toEqual(Array(4).fill('rejected'));
    expect(await names()).toEqual([]);

    await publish('Stored?');
    expect((await readSecondVersion()).sections[0].questions[0].text).toBe('Stored?');
  });
});
