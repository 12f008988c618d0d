import { createHash } from 'node:crypto';
import { sectionLockOf } from '@/domain/access';
import { blockersOf } from '@/domain/gates';
import { permittedResponses } from '@/domain/issues';
import type { Question } from '@/domain/schemas/template';
import { issueDraftKey, responseDraftKey } from '@/services/work/drafts';
import { listIssues } from '@/services/work/lists';
import { listUnreadNotices } from '@/services/work/notices';
import type { AuditView } from '@/services/work/views';
import type { Phone } from './phone';
import type { Random } from './random';
import type { Scene } from './scene';

export const ISSUE_STATUSES = ['open', 'responded', 'complied', 'closed', 'reopened'] as const;
export const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

const VALUES = {
  yesno: ['yes', 'yes', 'no', 'no', 'na'],
  rating: ['1', '2', '3', '4', '5'],
  number: ['0', '3.5', '-12'],
  text: ['Clean', 'نظيف 🙂'],
};

/** Does to one phone what its screens would let a person do. */
export class User {
  constructor(
    private readonly phone: Phone,
    private readonly scene: Scene,
    private readonly random: Random,
  ) {}

  private get work() {
    return this.phone.device.work;
  }

  async doSomething(): Promise<unknown> {
    const { phone, random } = this;
    const view = phone.role === 'auditor' && random.chance(0.9) ? await phone.view() : undefined;
    if (!view?.template) return random.chance(0.85) ? this.respond() : this.readNotices();
    if (await this.open(view)) return;
    const open = this.scene.model.questions.filter(({ sectionId }) => this.mayEdit(view, sectionId));
    if (open.length === 0) return view.audit.status === 'submitted' ? this.submitAudit() : this.retry();
    const question = random.pick(open);
    return random.weighted<() => Promise<unknown>>([
      [50, () => this.answer(question, random.pick(VALUES[question.type]))],
      [8, () => this.answer(question, null)],
      [10, () => this.photograph(question)],
      [8, () => this.deletePhoto(view)],
      [6, () => this.raise(random.chance(0.7) ? question.id : null)],
      [6, () => this.completeSection(question.sectionId)],
      [5, () => this.retry()],
      [1, () => this.reply('rejected')],
    ])();
  }

  /** Does all that is left to this user, having first given up on what was refused. */
  async finish(): Promise<void> {
    await this.work.discardItems();
    while (await this.open((await this.phone.view())!));
    for (const { id } of this.scene.template.sections) {
      if (this.mayEdit((await this.phone.view())!, id)) await this.completeSection(id);
    }
    await this.submitAudit();
  }

  private mayEdit = (view: AuditView, sectionId: string) =>
    !sectionLockOf(view.audit, sectionId, this.phone.userId);

  private async open({ audit }: AuditView): Promise<boolean> {
    const mine = audit.assignments.find(({ userId }) => userId === this.phone.userId);
    if (mine?.response !== 'accepted') return this.reply('accepted');
    return audit.startedAt === null && this.phone.save('start', () => this.work.startAudit(audit.id));
  }

  private reply(response: 'accepted' | 'rejected') {
    const input = { response, reason: response === 'rejected' ? 'On leave' : undefined };
    return this.phone.save(`assignment ${response}`, () =>
      this.work.respondToAssignment(this.scene.audit.id, input),
    );
  }

  private answer({ id }: Question, value: string | null, issueDismissed = false) {
    const remark = this.random.chance(0.7) ? `${this.phone.name} ${this.phone.deeds.length}` : null;
    const change = { value, remark, issueDismissed };
    return this.phone.save(
      `answer ${id}`,
      () => this.work.saveAnswer(this.scene.audit.id, id, change),
      change,
    );
  }

  /** A photo on a form is owed to the server only once the form is saved, so its deed is confirmed then. */
  private async photograph(place: Question | string) {
    const bytes = this.random.bytes(this.random.chance(0.1) ? 300_000 : this.random.between(2, 3_000));
    const content = { sha256: sha256(bytes), id: '' };
    const attach = async () => (content.id = await this.phone.device.attach(this.scene.audit, place, bytes));
    const isSaved = await this.phone.save('evidence', attach, content);
    const deed = this.phone.deeds.at(-1)!;
    deed.isConfirmed = isSaved && typeof place !== 'string';
    return isSaved ? deed : undefined;
  }

  private async saveForm(draftKey: string, subject: string, command: () => Promise<unknown>, text: string) {
    const photo = this.random.chance(0.4) ? await this.photograph(draftKey) : undefined;
    if ((await this.phone.save(subject, command, text)) && photo) photo.isConfirmed = true;
  }

  private async deletePhoto({ audit, evidence }: AuditView) {
    const own = evidence.filter(({ localPath }) => localPath !== null);
    if (own.length === 0) return;
    const { id } = own.reduce((a, b) => (a.sha256 < b.sha256 ? a : b));
    await this.phone.save(`deletion ${id}`, () => this.work.deleteEvidence(audit.id, id));
  }

  private raise(questionId: string | null) {
    const { audit, auditee } = this.scene;
    const id = this.random.id();
    const fields = { id, questionId, title: `Issue ${id}`, ownerId: auditee.id };
    const raise = () => this.phone.device.raise(audit, fields);
    return this.saveForm(issueDraftKey(audit.id, questionId), `issue ${id}`, raise, fields.title);
  }

  private async respond() {
    const { store } = this.phone.device.workspace;
    const { me } = store.settings;
    const issues = await this.phone.unlessCutShort(() =>
      store.use((sql) => listIssues(sql, me, ISSUE_STATUSES)),
    );
    const answerable = (issues ?? []).filter((issue) => permittedResponses(issue, me).length > 0);
    if (answerable.length === 0) return;
    const issue = this.random.pick(answerable.sort((a, b) => a.id.localeCompare(b.id)));
    const id = this.random.id();
    const response = {
      id,
      issueId: issue.id,
      kind: this.random.pick(permittedResponses(issue, me)),
      text: `Response ${id}`,
    };
    await this.saveForm(
      responseDraftKey(issue.id),
      `response ${id}`,
      () => this.work.respondToIssue(response),
      response.text,
    );
  }

  private async completeSection(sectionId: string) {
    const questions = this.scene.model.questions.filter((question) => question.sectionId === sectionId);
    const blockers = async () => {
      const view = await this.phone.view();
      return blockersOf(view ? questions : [], view ?? { answers: {}, evidence: [], issues: [] });
    };
    for (const question of (await blockers()).mandatory_unanswered) {
      await this.answer(question, this.random.pick(VALUES[question.type]));
    }
    const { evidence_missing, issue_undecided } = await blockers();
    for (const question of evidence_missing) await this.photograph(question);
    for (const question of issue_undecided) {
      await (this.random.chance(0.5) ? this.raise(question.id) : this.answer(question, 'no', true));
    }
    await this.phone.save(`section ${sectionId}`, () =>
      this.work.submitSection(this.scene.audit.id, sectionId),
    );
  }

  private submitAudit = () => this.phone.save('submit', () => this.work.submitAudit(this.scene.audit.id));
  private retry = () => this.phone.unlessCutShort(() => this.work.retryItems());

  private readNotices() {
    return this.phone.unlessCutShort(async () => {
      const unread = await this.phone.device.workspace.store.use(listUnreadNotices);
      await this.work.markNoticesRead(unread.map(({ id }) => id));
    });
  }
}
