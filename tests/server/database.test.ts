import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { migrate, migrations } from '@/server/db/migrate';
import { onEachEngine } from '../support/serverInProcess';
import { recordOf } from '../support/worldMember';
import { minutesAgo } from './expectations';

const PHOTO = Buffer.from('a photo');

onEachEngine('the database', (contract) => {
  const run = (statement: string) => sql.raw(statement).execute(contract.server.context.db);

  beforeAll(async () => {
    const world = await contract.world();
    const { auditorA: a, auditorB: b } = world;
    const audit = await world.started({ template: [[{}]], auditors: [a, b] });
    await b.answer(audit, audit.questions[0], 'yes', { answeredAt: minutesAgo(1) });
    await a.answer(audit, audit.questions[0], 'no');
    await a.attach(audit, audit.questions[0], PHOTO);
    const issue = await a.raise(audit, { evidence: [recordOf(PHOTO)] });
    await world.auditee.post(`/issues/${issue.id}/responses`, { kind: 'comment', text: 'Seen' });
    await a.submit(audit, audit.template.sections[0]);
    await a.step(audit, 'submit');
  });

  test.each([
    `update answers set line = replace(line, '"no"', '"yes"')`,
    "update answers set section_id = 'elsewhere'",
    'delete from answers',
    "insert into answers select audit_id, 'other', user_id, device_id, seq, section_id, revision, line from answers",
    "update answer_history set line = '[]'",
    'delete from answer_history',
    "update evidence set sha256 = 'other'",
    'update evidence set late = 1 where issue_id is null',
    'update evidence set uploaded = 0',
    'delete from evidence where issue_id is null',
    'delete from evidence where issue_id is not null',
    "update section_submissions set submitted_at = 'never'",
    'delete from section_submissions',
    "update audit_steps set note = 'forged'",
    'delete from audit_steps',
    'update audits set score = 100',
    'delete from audits',
    "update issues set title = 'Nothing'",
    'delete from issues',
    "update issue_responses set text = 'forged'",
    'delete from issue_responses',
    "update log_entries set detail = 'forged'",
    'delete from log_entries',
    "update templates set sections = '[]'",
    contract.engine === 'postgres'
      ? 'truncate answers'
      : 'insert or replace into log_entries select * from log_entries',
  ])('itself refuses: %s', async (statement) => {
    await expect(run(statement)).rejects.toThrow('submitted data cannot be changed or deleted');
  });

  test('a migration that fails leaves nothing behind, and a good one runs once and keeps the data', async () => {
    const { db } = contract.server.context;
    const addColumn = 'alter table units add column region text';
    const broken = { ...migrations, '999-next': () => [addColumn, 'not sql'] };
    await expect(migrate(db, contract.engine, broken)).rejects.toThrow('syntax error');
    await expect(run('select region from units')).rejects.toThrow('region');

    const mended = { ...migrations, '999-next': () => [addColumn] };
    await migrate(db, contract.engine, mended);
    await migrate(db, contract.engine, mended);
    expect((await run('select name, region from units')).rows).toEqual([
      { name: 'Harbour branch', region: null },
    ]);
    await expect(migrate(db, contract.engine), 'an older program').rejects.toThrow('999-next');
  });
});
