import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { issue as issueShape } from '@/domain/schemas/issue';
import { onEachEngine } from '../support/serverInProcess';
import { recordOf } from '../support/worldMember';
import { expectProblem } from './expectations';

const PHOTO = Buffer.from('a photo');

onEachEngine('issues', (contract) => {
  test('an issue goes from raised to closed, and a step that no longer fits only joins the timeline', async () => {
    const world = await contract.world();
    const { auditorA: a, auditee, lead } = world;
    const audit = await world.started();
    const [id, found, fixed] = [randomUUID(), recordOf(PHOTO), recordOf(PHOTO)];
    const raise = () => a.raise(audit, { id, ownerId: auditee.id, evidence: [found] });
    await Promise.all([raise(), raise()]);
    const path = `/issues/${id}/responses`;
    const comment = { id: randomUUID(), kind: 'comment', text: 'Cleared it', evidence: [fixed] };
    await auditee.post(path, comment);
    expect((await auditee.post(path, comment)).status).toBe('responded');
    await expectProblem(auditee.send('POST', path, { kind: 'closed' }), 403, 'forbidden');
    await expectProblem(lead.send('POST', path, { kind: 'complied' }), 403, 'forbidden');
    expect((await auditee.post(path, { kind: 'complied' })).status).toBe('complied');
    await lead.post(path, { kind: 'closed' });
    await auditee.post(path, { kind: 'complied' });
    await auditee.upload(fixed, PHOTO);

    const issue = await a.get(`/issues/${id}`);
    expect(issueShape.parse(issue)).toEqual(issue);
    expect(issue).toMatchObject({
      status: 'closed',
      evidence: [{ id: found.id, questionId: null, uploadState: 'pending' }],
      responses: [
        { kind: 'comment', evidence: [{ id: fixed.id, responseId: comment.id, uploadState: 'done' }] },
        { kind: 'complied', evidence: [] },
        { kind: 'closed' },
        { kind: 'complied' },
      ],
    });
    expect((await auditee.pull()).notices.map(({ kind }) => kind)).toEqual(['issue_raised', 'issue_closed']);
    await expectProblem(a.send('DELETE', `/evidence/${found.id}`), 422, 'evidence_locked');
  });

  test('an issue whose owner does not fit is taken without one, for a lead to fill in', async () => {
    const world = await contract.world();
    const { auditee, lead } = world;
    const stranger = await world.addUser('stranger', 'auditee');
    const issue = await world.auditorA.raise(await world.started(), { ownerId: stranger.id });
    expect(issue.ownerId).toBeNull();
    expect((await lead.pull()).notices).toMatchObject([{ text: expect.stringContaining('no owner') }]);
    await expectProblem(stranger.send('GET', `/issues/${issue.id}`), 404, 'not_found');
    await expectProblem(
      lead.send('PATCH', `/issues/${issue.id}`, { ownerId: stranger.id }),
      422,
      'invalid_value',
    );
    await lead.patch(`/issues/${issue.id}`, { ownerId: auditee.id });
    expect(await auditee.pull()).toMatchObject({
      issues: [{ ownerId: auditee.id }],
      notices: [{ issueId: issue.id }],
    });
  });

  test('one bad evidence record refuses the whole issue', async () => {
    const world = await contract.world();
    const a = world.auditorA;
    const audit = await world.started();
    const taken = await a.attach(audit, audit.questions[0], PHOTO);
    for (const record of [recordOf(PHOTO, { mimeType: 'text/html' }), taken]) {
      await expect(a.raise(audit, { evidence: [recordOf(PHOTO), record] })).rejects.toThrow(/422.*evidence/);
    }
    expect((await world.read(audit)).issues).toEqual([]);
  });
});
