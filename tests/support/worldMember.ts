import { createHash, randomUUID } from 'node:crypto';
import type { User } from '@/domain/schemas/organisation';
import { Client, type Reply } from './serverClient';

export const UNIT_PLACE = { lat: 52.52, lng: 13.405 };

type HasId = { id: string };

/** An evidence record for some bytes. Add `questionId` through `extra`. */
export const recordOf = (bytes: Buffer, extra: object = {}) => ({
  id: randomUUID() as string,
  kind: 'photo',
  mimeType: 'image/jpeg',
  sizeBytes: bytes.length,
  sha256: createHash('sha256').update(bytes).digest('hex'),
  capturedAt: new Date().toISOString(),
  locationSource: 'live',
  ...UNIT_PLACE,
  ...extra,
});

/** A signed-in user with a device of their own. */
export class Member extends Client {
  readonly id: string;
  readonly username: string;
  readonly user: User;
  readonly refreshToken: string;
  deviceId: string = randomUUID();
  private seq = 0;

  constructor(url: string, session: { accessToken: string; refreshToken: string; user: User }) {
    super(url, session.accessToken);
    this.user = session.user;
    this.id = session.user.id;
    this.username = session.user.username;
    this.refreshToken = session.refreshToken;
  }

  /** An answer as it is sent: this device's next edit, made now and on site. */
  edit(question: HasId, value: string | null, extra: object = {}) {
    const answeredAt = new Date().toISOString();
    return {
      questionId: question.id,
      seq: ++this.seq,
      value,
      answeredAt,
      locationSource: 'live',
      ...UNIT_PLACE,
      ...extra,
    };
  }

  /** Sends a batch, and gives the reply whatever its status. */
  push(audit: HasId, answers: unknown[], evidence?: unknown[]): Promise<Reply> {
    return this.send('POST', `/audits/${audit.id}/answers`, { deviceId: this.deviceId, answers, evidence });
  }

  /** Answers one question, and throws unless that was applied. */
  async answer(audit: HasId, question: HasId, value: string | null, extra?: object): Promise<void> {
    expectApplied(await this.push(audit, [this.edit(question, value, extra)]));
  }

  /** Records a photo on a question, and uploads it. */
  async attach(audit: HasId, question: HasId, bytes: Buffer, extra?: object) {
    const record = recordOf(bytes, { questionId: question.id, ...extra });
    expectApplied(await this.push(audit, [], [record]));
    await this.upload(record, bytes);
    return record;
  }

  upload = (record: HasId, bytes: Buffer) => this.put(`/evidence/${record.id}/file`, bytes);
  accept = (audit: HasId) => this.post(`/audits/${audit.id}/assignment-response`, { response: 'accepted' });
  start = (audit: HasId) => this.post(`/audits/${audit.id}/start`);
  submit = (audit: HasId, section: HasId) => this.post(`/audits/${audit.id}/sections/${section.id}/submit`);
  step = (audit: HasId, step: string, extra?: object) =>
    this.post(`/audits/${audit.id}/steps`, { step, ...extra });

  raise = (audit: HasId, extra?: object) =>
    this.post('/issues', {
      auditId: audit.id,
      title: 'Exit blocked',
      riskGrade: 'high',
      dueDate: '2099-01-01',
      ...extra,
    });
}

function expectApplied({ status, body }: Reply): void {
  if (status !== 200 || body.refused.length > 0)
    throw new Error(`Not applied: ${status} ${JSON.stringify(body)}`);
}

export async function signIn(url: string, code: string, username: string, password: string): Promise<Member> {
  const session = await new Client(url).post(`/auth/org/${code}/sign-in`, { username, password });
  return new Member(url, session);
}
