import { randomUUID } from 'node:crypto';
import { scheduleInput } from '@/domain/schemas/audit';
import { riskGrades, type Role } from '@/domain/schemas/common';
import { templateInput } from '@/domain/schemas/template';
import { readAudit } from '@/server/audits/detail';
import { createAudit } from '@/server/audits/schedule';
import { callerOf } from '@/server/auth/caller';
import { createOrganisation } from '@/server/organisation/service';
import { createTemplate } from '@/server/templates/service';
import { createUnit } from '@/server/units/service';
import { createUser } from '@/server/users/service';
import { UNIT_PLACE } from '../support/worldMember';
import type { Host } from './host';
import { Model } from './model';
import type { Random } from './random';

const someOf = <Item>(count: number, make: (at: number) => Item) =>
  Array.from({ length: count }, (_, at) => make(at));

const checklistFrom = (random: Random) =>
  templateInput.parse({
    name: 'Branch checklist',
    sections: someOf(random.between(2, 3), (section) => ({
      title: `Section ${section + 1}`,
      questions: someOf(random.between(1, 3), (at) => ({
        text: `Question ${section + 1}.${at + 1}`,
        type: random.pick(['yesno', 'yesno', 'yesno', 'rating', 'rating', 'number', 'text']),
        riskGrade: random.pick([...riskGrades, 'critical']),
        weight: random.between(1, 40) / 10,
        mandatory: random.chance(0.8),
        evidenceRequired: random.chance(0.2),
      })),
    })),
  });

/** A new organisation, with an audit for auditors A and B. Auditor C is in reserve. */
export async function setScene({ context, clock }: Host, random: Random) {
  clock.now = Date.UTC(2027, 2, 10, 8);
  const login = { code: `S${randomUUID().slice(0, 8)}`, password: 'correct horse' };
  const person = (username: string) => ({ username, displayName: username, password: login.password });
  const founded = await createOrganisation(context, {
    ...login,
    name: 'Simulated',
    timeZone: 'UTC',
    admin: person('admin'),
  });
  const admin = callerOf(founded.admin);
  const unit = await createUnit(context, admin, { name: 'Harbour branch', ...UNIT_PLACE, radiusM: 200 });
  const add = (username: string, role: Role, unitIds: string[] = []) =>
    createUser(context, admin, { ...person(username), role, unitIds, active: true });
  const [lead, auditee] = [await add('lead', 'lead'), await add('auditee', 'auditee', [unit.id])];
  const auditors = [
    await add('auditor-a', 'auditor'),
    await add('auditor-b', 'auditor'),
    await add('auditor-c', 'auditor'),
  ];

  const template = await createTemplate(context, admin, checklistFrom(random));
  const owners = template.sections.map(() => random.pick([0, 1, null, null]));
  const assignments = auditors.slice(0, 2).map(({ id }, at) => ({
    userId: id,
    isLead: at === 0,
    sectionIds: template.sections
      .filter((_, position) => owners[position] === at)
      .map((section) => section.id),
  }));
  const dates = { startDate: '2027-03-10', endDate: '2027-03-31' };
  const schedule = scheduleInput.parse({ unitId: unit.id, templateId: template.id, ...dates, assignments });
  const audit = await createAudit(context, callerOf(lead), schedule);

  const model = new Model(template.sections.flatMap((section) => section.questions));
  for (const { userId, sectionIds } of assignments)
    model.team.set(userId, { response: 'pending', sectionIds, replaced: [] });
  const read = () => readAudit(context, callerOf(lead), audit.id);
  return { login, lead, auditee, auditors, template, audit, model, read };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
