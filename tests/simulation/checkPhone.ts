import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import type { AuditDetail } from '@/domain/schemas/audit';
import { findItems } from '@/services/db/outbox';
import type { Item } from '@/services/db/outboxItem';
import { listIssues } from '@/services/work/lists';
import { allEvidenceOf } from './checkServer';
import { type Model, OK } from './model';
import type { Deed, Phone } from './phone';
import { ISSUE_STATUSES } from './user';

function subjectOf(item: Item): string {
  const { questionId, id, evidenceId, response } = item.payload as any;
  const which = { answer: questionId, deletion: evidenceId, assignment: response, section: item.sectionId };
  return [item.kind, which[item.kind] ?? id].filter(Boolean).join(' ');
}

const isRefusal = (verdict: string) => ![OK, 'applied', 'lost'].includes(verdict);

/** Whether the server has refused one of this phone's answers or records in a section. */
const hadRefusalIn = (phone: Phone, model: Model, sectionId: string) =>
  [...phone.verdicts].some(([subject, verdicts]) => {
    const [kind, id] = subject.split(' ');
    const questionId = kind === 'answer' ? id : kind === 'evidence' && model.evidence.get(id)?.questionId;
    return questionId && model.sectionOf(questionId) === sectionId && verdicts.some(isRefusal);
  });

/** Whether the last deed on a subject has reached the server, or else is listed on the phone as refused. */
function isAccountedFor(deeds: Deed[], phone: Phone, audit: AuditDetail, model: Model, refused: Set<string>) {
  const [{ subject, content }] = deeds;
  const [kind, id] = subject.split(' ');
  const wasTaken = phone.verdicts.get(subject)?.includes(OK);
  switch (kind) {
    case 'answer': {
      const question = model.answers.get(id)!;
      const { value, remark, issueDismissed } = question.newestSeen.get(phone.deviceId) ?? {};
      const wasSent = deeds.some((deed) =>
        isDeepStrictEqual(deed.content, { value, remark, issueDismissed }),
      );
      return wasSent && (question.hasTakenNewest(phone.deviceId) || refused.has(subject));
    }
    case 'evidence': {
      const held = allEvidenceOf(audit).find((item) => item.id === content.id);
      if (!held) return phone.deeds.some((deed) => deed.subject === `deletion ${content.id}`);
      return held.sha256 === content.sha256 && (!held.late || refused.has(`evidence ${content.id}`));
    }
    case 'issue':
      return audit.issues.some((issue) => issue.id === id && issue.title === content);
    case 'response':
      return audit.issues.some(({ responses }) =>
        responses.some((one) => one.id === id && one.text === content),
      );
    case 'assignment':
      return deeds.some(
        (deed) => phone.verdicts.get(deed.subject)?.includes(OK) || refused.has(deed.subject),
      );
    case 'start':
      return Boolean(model.startedBy) || refused.has(subject);
    case 'section':
      return model.sealed.get(id) === phone.userId || refused.has(subject);
    case 'submit': {
      const isWithdrawn = [...model.questions].some(
        ({ sectionId }) =>
          phone.verdicts.get(`section ${sectionId}`)?.some(isRefusal) ||
          hadRefusalIn(phone, model, sectionId),
      );
      return model.isSubmitted || refused.has(subject) || isWithdrawn;
    }
    default:
      return wasTaken || refused.has(subject);
  }
}

/** Nothing is left to send, each refusal was predicted, and every deed that the app confirmed is accounted for. */
export async function checkDeeds(phone: Phone, audit: AuditDetail, model: Model): Promise<void> {
  const items = await phone.device.workspace.store.use((sql) =>
    findItems(sql, `state NOT IN ('settled', 'draft')`),
  );
  for (const item of items) {
    const subject = subjectOf(item);
    assert.equal(item.state, 'failed', `${phone.name}'s ${subject} is still ${item.state}`);
    const { code } = item.error!;
    const isPredicted =
      code === 'answers_refused'
        ? hadRefusalIn(phone, model, item.sectionId!)
        : phone.verdicts.get(subject)?.includes(code);
    assert.ok(isPredicted, `${phone.name}'s ${subject} was refused as ${code}, which was not predicted`);
  }

  const refused = new Set(items.map(subjectOf));
  const topicOf = ({ subject, content }: Deed) =>
    content?.sha256 ?? subject.replace(/^assignment.*/, 'assignment');
  phone.deeds.forEach((deed, at) => {
    const later = phone.deeds.slice(at + 1).filter((other) => topicOf(other) === topicOf(deed));
    if (!deed.isConfirmed || later.some((other) => other.isConfirmed)) return;
    assert.ok(
      isAccountedFor([deed, ...later], phone, audit, model, refused),
      `${phone.name}'s ${deed.subject} is lost`,
    );
  });
}

const withoutPaths = (shown: unknown) =>
  JSON.parse(JSON.stringify(shown, (key, value) => (key === 'localPath' ? undefined : value)));
const byId = <Entry extends { id: string }>(entries: Entry[]) =>
  Object.fromEntries(entries.map((entry) => [entry.id, entry]));

/** The phone shows what the server holds, as far as its user may see it. */
export async function checkAgreement(phone: Phone, detail: AuditDetail, model: Model): Promise<void> {
  const { answers, evidence, issues, ...audit } = detail;
  const { store } = phone.device.workspace;
  const agree = (what: string, shown: unknown, held: unknown) =>
    assert.deepEqual(withoutPaths(shown), held, `${phone.name} and the server disagree on ${what}`);
  const isOnTeam = model.team.has(phone.userId);
  const visible = issues.filter(
    ({ raisedBy }) => phone.role !== 'auditor' || isOnTeam || raisedBy === phone.userId,
  );
  agree(
    'the issues',
    byId(await store.use((sql) => listIssues(sql, store.settings.me, ISSUE_STATUSES))),
    byId(visible),
  );

  const view = await phone.view();
  if (!isOnTeam && phone.role !== 'lead') return agree('who is on the audit', view ?? null, null);
  agree('the audit', view?.audit ?? null, audit);
  const held = answers.map(({ id: _id, auditId: _auditId, ...answer }) => [answer.questionId, answer]);
  agree('the answers', view!.answers, Object.fromEntries(held));
  agree('the evidence', byId(view!.evidence), byId(evidence));
}
