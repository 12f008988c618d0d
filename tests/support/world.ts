import { randomBytes } from 'node:crypto';
import { dateIn, shiftDate } from '@/domain/dates';
import type { AuditDetail } from '@/domain/schemas/audit';
import type { Role } from '@/domain/schemas/common';
import type { Unit } from '@/domain/schemas/organisation';
import type { Question, QuestionInput, Template } from '@/domain/schemas/template';
import { type Member, signIn, UNIT_PLACE } from './worldMember';

export const PASSWORD = 'correct horse';

/** A server on which organisations can be made: `spawnServer()` gives one. */
export interface Host {
  url: string;
  createOrganisation(code: string, timeZone: string, password: string): Promise<void>;
}

/** Each section's questions. What is left out takes the server's default: yes/no, medium, weight 1, mandatory. */
export type Outline = Partial<QuestionInput>[][];

export interface Plan {
  template?: Template | Outline;
  /** The first heads the audit. By default, auditor A alone. */
  auditors?: Member[];
  /** For each auditor, the positions of the sections that are theirs. */
  sections?: number[][];
  unitId?: string;
  startDate?: string;
  endDate?: string;
}

export type PlannedAudit = AuditDetail & { template: Template; questions: Question[] };

/** A new organisation with one user of each role, two auditors and a unit. */
export class World {
  admin!: Member;
  lead!: Member;
  auditorA!: Member;
  auditorB!: Member;
  auditee!: Member;
  unit!: Unit;
  readonly password = PASSWORD;

  constructor(
    readonly url: string,
    readonly code: string,
    readonly timeZone: string,
  ) {}

  /** The organisation's date, today or some days from it. */
  day = (offset = 0): string => shiftDate(dateIn(this.timeZone, Date.now()), offset);

  signIn = (username: string): Promise<Member> => signIn(this.url, this.code, username, PASSWORD);

  /** `auditor-c` is shown as "Auditor C". */
  async addUser(username: string, role: Role = 'auditor', unitIds: string[] = []): Promise<Member> {
    const displayName = username.replaceAll('-', ' ').replace(/\b\w/g, (letter) => letter.toUpperCase());
    await this.admin.post('/users', { username, displayName, role, unitIds, password: PASSWORD });
    return this.signIn(username);
  }

  addUnit = (name: string, extra?: object): Promise<Unit> =>
    this.admin.post('/units', { name, ...UNIT_PLACE, radiusM: 200, ...extra });

  /** Sections are titled "Section 1", and questions read "Question 1.2" unless they have a text. */
  addTemplate = (outline: Outline, extra?: { name?: string; workflowSteps?: string[] }): Promise<Template> =>
    this.admin.post('/templates', {
      name: 'Branch checklist',
      sections: outline.map((questions, section) => ({
        title: `Section ${section + 1}`,
        questions: questions.map((question, at) => ({
          text: `Question ${section + 1}.${at + 1}`,
          ...question,
        })),
      })),
      ...extra,
    });

  async scheduled(plan: Plan = {}): Promise<PlannedAudit> {
    const {
      template: given = [[{}, {}]],
      auditors = [this.auditorA],
      sections = [],
      startDate = this.day(),
    } = plan;
    const template = Array.isArray(given) ? await this.addTemplate(given) : given;
    const audit = await this.lead.post('/audits', {
      unitId: plan.unitId ?? this.unit.id,
      templateId: template.id,
      startDate,
      endDate: plan.endDate ?? startDate,
      assignments: auditors.map(({ id }, at) => ({
        userId: id,
        isLead: at === 0,
        sectionIds: (sections[at] ?? []).map((position) => template.sections[position].id),
      })),
    });
    return { ...audit, template, questions: template.sections.flatMap((section) => section.questions) };
  }

  async accepted(plan: Plan = {}): Promise<PlannedAudit> {
    const audit = await this.scheduled(plan);
    for (const auditor of plan.auditors ?? [this.auditorA]) Object.assign(audit, await auditor.accept(audit));
    return audit;
  }

  async started(plan: Plan = {}): Promise<PlannedAudit> {
    const audit = await this.accepted(plan);
    return { ...audit, ...(await (plan.auditors?.[0] ?? this.auditorA).start(audit)) };
  }

  /** The audit as the lead now sees it. */
  read = (audit: { id: string }): Promise<AuditDetail> => this.lead.get(`/audits/${audit.id}`);
}

export async function createWorld(host: Host, { timeZone = 'UTC' } = {}): Promise<World> {
  const world = new World(host.url, `ORG${randomBytes(4).toString('hex').toUpperCase()}`, timeZone);
  await host.createOrganisation(world.code, timeZone, PASSWORD);
  world.admin = await world.signIn('admin');
  world.unit = await world.addUnit('Harbour branch');
  [world.lead, world.auditorA, world.auditorB, world.auditee] = await Promise.all([
    world.addUser('lead', 'lead'),
    world.addUser('auditor-a'),
    world.addUser('auditor-b'),
    world.addUser('auditee', 'auditee', [world.unit.id]),
  ]);
  return world;
}
