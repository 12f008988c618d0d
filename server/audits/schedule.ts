import { randomUUID } from 'node:crypto';
import { assignmentOf } from '@/domain/access';
import { Problem } from '@/domain/problems';
import type { Audit, AuditDetail, ScheduleInput } from '@/domain/schemas/audit';
import type { Template } from '@/domain/schemas/template';
import { canCallOff } from '@/domain/status';
import { describeDates } from '@/domain/wording';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { type Change, write } from '../db/change';
import { isRepeat } from '../db/rows';
import { log } from '../log/log';
import { notify } from '../notices/notifier';
import { latestVersion } from '../templates/service';
import { unitsById } from '../units/store';
import { managedAudit, refuseIfPast } from './access';
import { detailOf } from './detail';
import { loadAudits, movedTo, settleAudit } from './store';
import { announceSchedule, namesOf, newAssignment, saveTeam, userIdsOf } from './team';

async function latestTemplate({ db, caller, server }: Change, id: string): Promise<Template> {
  const version = await latestVersion(db, caller.orgId, id);
  if (!version) throw new Problem('invalid_value', 'templateId: This checklist does not exist.');
  return server.templates.get(db, version);
}

const templateColumns = (template: Template) => ({
  templateId: template.id,
  templateVersion: template.version,
  templateName: template.name,
  sectionCount: template.sections.length,
  workflowSteps: JSON.stringify(template.workflowSteps),
});

async function checkSchedule(
  { db, caller }: Change,
  schedule: ScheduleInput,
  template: Template,
): Promise<void> {
  if (schedule.endDate < schedule.startDate) {
    throw new Problem('invalid_value', 'endDate: The end date cannot be before the start date.');
  }
  if ((await unitsById(db, caller.orgId, [schedule.unitId])).length === 0) {
    throw new Problem('invalid_value', 'unitId: This unit does not exist.');
  }
  const sectionIds = new Set(template.sections.map(({ id }) => id));
  if (!schedule.assignments.every((member) => member.sectionIds.every((id) => sectionIds.has(id)))) {
    throw new Problem(
      'invalid_value',
      `sectionIds: A section is not in version ${template.version} of the checklist.`,
    );
  }
}

async function describeSchedule(change: Change, audit: Audit): Promise<string> {
  const team = await namesOf(change, userIdsOf(audit.assignments));
  return `${audit.templateName}, ${describeDates(audit.startDate, audit.endDate)}, with ${team}`;
}

export const createAudit = (
  server: ServerContext,
  caller: Caller,
  input: ScheduleInput,
): Promise<AuditDetail> =>
  write(server, caller, async (change) => {
    const { db, organisation, revision, at } = change;
    const { id = randomUUID(), unitId, startDate, endDate } = input;
    const [stored] = await loadAudits(db, [id]);
    if (isRepeat(stored, ({ audit }) => audit.orgId === caller.orgId)) return detailOf(change, stored.audit);

    const template = await latestTemplate(change, input.templateId);
    await checkSchedule(change, input, template);
    await db
      .insertInto('audits')
      .values({
        ...{ id, orgId: caller.orgId, unitId, startDate, endDate },
        ...templateColumns(template),
        riskMultipliers: JSON.stringify(organisation.riskMultipliers),
        gradeBands: JSON.stringify(organisation.gradeBands),
        status: 'scheduled',
        earlierDates: '[]',
        answerCount: 0,
        updatedAt: at,
        revision,
        teamRevision: revision,
        evidenceRevision: 0,
      })
      .execute();
    await saveTeam(
      change,
      id,
      [],
      input.assignments.map((member) => ({ ...newAssignment(id, member.userId), ...member })),
    );
    const audit = await settleAudit(change, id);
    await announceSchedule(change, undefined, audit);
    await log(change, 'scheduled', `Scheduled ${await describeSchedule(change, audit)}.`, id);
    return detailOf(change, audit);
  });

/** Work that came before the start did belongs to the unit and checklist that it was done on. */
async function hasBegun(change: Change, audit: Audit): Promise<boolean> {
  if (audit.startedAt !== null) return true;
  const { answers, evidence, issues } = await detailOf(change, audit);
  return answers.length + evidence.length + issues.length > 0;
}

export const editAudit = (
  server: ServerContext,
  caller: Caller,
  id: string,
  patch: Partial<Omit<ScheduleInput, 'id'>>,
): Promise<AuditDetail> =>
  write(server, caller, async (change) => {
    const stored = await managedAudit(change.db, caller, id);
    const before = stored.audit;
    refuseIfPast(before);
    const { unitId, templateId, startDate, endDate } = { ...before, ...patch };
    const isNewTemplate = templateId !== before.templateId;
    if ((isNewTemplate || unitId !== before.unitId) && (await hasBegun(change, before))) {
      throw new Problem('wrong_status', 'The unit and the checklist cannot change once work has begun.');
    }

    const template = await (isNewTemplate
      ? latestTemplate(change, templateId)
      : server.templates.get(change.db, before));
    const wanted =
      patch.assignments ??
      before.assignments.map((member) => (isNewTemplate ? { ...member, sectionIds: [] } : member));
    const assignments = wanted.map((member) => ({
      ...(assignmentOf(before, member.userId) ?? newAssignment(id, member.userId)),
      ...member,
    }));
    await checkSchedule(change, { unitId, templateId, startDate, endDate, assignments }, template);
    await saveTeam(change, id, before.assignments, assignments);
    const audit = await settleAudit(change, id, {
      unitId,
      ...movedTo(stored, startDate, endDate),
      ...(isNewTemplate && { ...templateColumns(template), teamRevision: change.revision }),
    });
    await announceSchedule(change, before, audit);
    await log(
      change,
      'schedule_changed',
      `Set the schedule to ${await describeSchedule(change, audit)}.`,
      id,
    );
    return detailOf(change, audit);
  });

export const callOff = (
  server: ServerContext,
  caller: Caller,
  id: string,
  reason: string,
): Promise<AuditDetail> =>
  write(server, caller, async (change) => {
    const { audit: before } = await managedAudit(change.db, caller, id);
    if (before.calledOffReason !== null) return detailOf(change, before);
    if (!canCallOff(before)) {
      throw new Problem('wrong_status', 'An audit cannot be called off once a section has been submitted.');
    }
    const audit = await settleAudit(change, id, { calledOffReason: reason });
    await notify(change, audit, {
      kind: 'called_off',
      to: userIdsOf(audit.assignments),
      text: (name) => `${caller.name} called off ${name}: “${reason}”`,
    });
    await log(change, 'called_off', `Called off the audit: “${reason}”`, id);
    return detailOf(change, audit);
  });
