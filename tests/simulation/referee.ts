import assert from 'node:assert/strict';
import { type DeviceRequest, jsonOf } from '../support/deviceNetwork';
import { type Model, OK } from './model';
import type { Phone } from './phone';

/** Says what one request must come to, item by item, and moves the model on. */
function predict(model: Model, phone: Phone, request: DeviceRequest, now: number): [string, string][] {
  const [, area, id, action, sectionId] = request.path.split('/');
  const body = request.method === 'POST' ? jsonOf(request) : undefined;
  if (request.method === 'DELETE') return [[`deletion ${id}`, model.remove(id)]];
  if (area === 'evidence') {
    const evidenceId = body?.evidenceId ?? id;
    return [[`file ${evidenceId}`, model.evidence.has(evidenceId) ? OK : 'not_found']];
  }
  if (area === 'issues' && id) return [[`response ${body.id}`, model.respond(phone, id, body)]];
  if (area === 'issues') return [[`issue ${body.id}`, model.raise(body)]];
  if (action === 'assignment-response') return [[`assignment ${body.response}`, model.reply(phone, body)]];
  if (action === 'start') return [['start', model.start(phone)]];
  if (action === 'sections') return [[`section ${sectionId}`, model.submitSection(phone, sectionId)]];
  if (action === 'steps') return [['submit', model.submitAudit(phone)]];
  if (action !== 'answers') return [['other', OK]];
  return [
    ...body.answers.map((sent) => [
      `answer ${sent.questionId}`,
      model.answer(phone, body.deviceId, sent, now),
    ]),
    ...(body.evidence ?? []).map((sent) => [`evidence ${sent.id}`, model.record(phone, sent)]),
  ];
}

function observed(subject: string, status: number, reply: any): string {
  const [kind, id] = subject.split(' ');
  if (kind === 'deletion' && status === 404) return OK;
  if (kind !== 'answer' && kind !== 'evidence') return status < 300 ? OK : reply.code;
  const refusal = reply.refused.find(({ questionId, evidenceId }) => (evidenceId ?? questionId) === id);
  if (refusal || kind === 'evidence') return refusal?.code ?? OK;
  return reply.conflicts.some(({ questionId }) => questionId === id) ? 'lost' : 'applied';
}

/** Holds each reply that the server gives against the model's prediction. Gives the verdicts. */
export function judge(
  model: Model,
  phone: Phone,
  request: DeviceRequest,
  status: number,
  body: string,
  now: number,
) {
  assert.ok(status < 500, `${request.method} ${request.path} was answered with ${status}`);
  if (status === 401) return [];
  return predict(model, phone, request, now).map(([subject, expected]) => {
    const actual = observed(
      subject,
      status,
      subject === 'other' && status < 300 ? {} : JSON.parse(body || '{}'),
    );
    assert.equal(
      actual,
      expected,
      `For ${phone.name}'s ${subject} the server said ${actual}, not ${expected}`,
    );
    phone.verdicts.set(subject, [...(phone.verdicts.get(subject) ?? []), expected]);
    return expected;
  });
}
