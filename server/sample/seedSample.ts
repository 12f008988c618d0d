import { checklistOf } from '@/domain/checklist';
import { dateIn, shiftDate } from '@/domain/dates';
import { SUBMIT_STEP } from '@/domain/schemas/template';
import { respondToAssignment, startAudit } from '../audits/fieldwork';
import { createAudit } from '../audits/schedule';
import { submitSection, takeStep } from '../audits/submission';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { raiseIssue, respondToIssue } from '../issues/service';
import { answerChecklist, findingFor } from './fieldwork';
import { history, type FinishedAudit } from './history';
import {
  createSampleOrganisation,
  type SampleAccess,
  type SampleOrganisation,
  type Site,
} from './organisation';

const HOUR_MS = 3_600_000;

interface Member {
  auditor: Caller;
  accepts: boolean;
  sections?: number[];
}

/** Schedules an audit from the server's today. The first of the team heads it. */
async function schedule(
  server: ServerContext,
  sample: SampleOrganisation,
  site: Site,
  team: Member[],
  days = { from: 0, to: 0 },
) {
  const today = dateIn(sample.timeZone, server.now());
  const audit = await createAudit(server, sample.lead, {
    unitId: site.unit.id,
    templateId: site.template.id,
    startDate: shiftDate(today, days.from),
    endDate: shiftDate(today, days.to),
    assignments: team.map(({ auditor, sections = [] }, position) => ({
      userId: auditor.id,
      isLead: position === 0,
      sectionIds: site.template.sections.filter((_, index) => sections.includes(index)).map(({ id }) => id),
    })),
  });
  for (const { auditor, accepts } of team) {
    if (accepts) await respondToAssignment(server, auditor, audit.id, { response: 'accepted' });
  }
  return audit;
}

/** Takes a past audit through the same services as a real one, with the clock set back. */
async function replay(
  present: ServerContext,
  sample: SampleOrganisation,
  plan: FinishedAudit,
): Promise<void> {
  const began = present.now() - plan.daysAgo * 24 * HOUR_MS;
  const after = (hours: number): ServerContext => ({ ...present, now: () => began + hours * HOUR_MS });
  const [site, auditor] = [sample.sites[plan.site], sample.auditors[plan.auditor]];

  const audit = await schedule(after(0), sample, site, [{ auditor, accepts: true }]);
  await startAudit(after(0), auditor, audit.id, {});
  await answerChecklist(after(1.5), auditor, audit.id, site, plan);
  for (const question of checklistOf(site.template).questions) {
    const finding = findingFor(plan, question);
    if (!finding?.issue) continue;
    const issue = await raiseIssue(after(1.5), auditor, {
      auditId: audit.id,
      questionId: question.id,
      title: finding.issue.title,
      description: finding.remark,
      riskGrade: question.riskGrade,
      ownerId: sample.auditee.id,
      dueDate: shiftDate(audit.endDate, finding.issue.dueInDays),
    });
    for (const [index, [kind, text]] of finding.issue.responses.entries()) {
      const author = kind === 'closed' || kind === 'reopened' ? sample.lead : sample.auditee;
      await respondToIssue(after(46 * (index + 1)), author, issue.id, { kind, text });
    }
  }
  for (const section of site.template.sections)
    await submitSection(after(1.75), auditor, audit.id, section.id, {});
  await takeStep(after(2), auditor, audit.id, { step: SUBMIT_STEP });
  if (plan.awaitsReview) return;
  for (const [index, step] of audit.workflowSteps.slice(1).entries()) {
    await takeStep(after(24 * (index + 1)), sample.lead, audit.id, { step });
  }
}

/** Creates an organisation with a user of every role, some history, and work to do today. */
export async function seedSample(server: ServerContext, access: SampleAccess): Promise<void> {
  const sample = await createSampleOrganisation(server, access);
  const { sites, auditors } = sample;
  for (const plan of history) await replay(server, sample, plan);

  await schedule(server, sample, sites.riversideShop, [{ auditor: auditors.a, accepts: true }]);
  await schedule(server, sample, sites.ringRoadFuel, [{ auditor: auditors.a, accepts: false }]);
  // Tomorrow's audit can already be started.
  const sharedTeam = [
    { auditor: auditors.a, accepts: true, sections: [0, 2, 4] },
    { auditor: auditors.b, accepts: true, sections: [1, 3, 5] },
  ];
  await schedule(server, sample, sites.harbourBranch, sharedTeam, { from: 1, to: 3 });
  await schedule(server, sample, sites.stationShop, [{ auditor: auditors.c, accepts: false }], {
    from: 7,
    to: 7,
  });
}
