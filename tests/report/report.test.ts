import { randomUUID } from 'node:crypto';
import { inflateSync } from 'node:zlib';
import { Jimp } from 'jimp';
import { extractText, getDocumentProxy } from 'unpdf';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { expectProblem } from '../server/expectations';
import { spawnServer, type TestServer } from '../support/server';
import { createWorld, type World } from '../support/world';
import { recordOf } from '../support/worldMember';

let server: TestServer;
let world: World;
beforeAll(async () => {
  server = await spawnServer();
  world = await createWorld(server, { timeZone: 'Asia/Kolkata' });
});
afterAll(() => server?.stop());

async function reportOf(audit: { id: string }) {
  const { status, headers, bytes } = await world.lead.send('GET', `/audits/${audit.id}/report.pdf`);
  expect([status, headers['content-type']]).toEqual([200, 'application/pdf']);
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = (await extractText(pdf)).text.map((page) => page.replace(/\s+/g, ' '));
  return { source: bytes.toString('latin1'), pages, text: pages.join(' ') };
}

const picture = (type: 'image/jpeg' | 'image/png') =>
  new Jimp({ width: 80, height: 40, color: 0x2e78b7ff }).getBuffer(type);

test('a report holds the result, the answers, the issues and who took each step', async () => {
  const { auditorA: a, lead } = world;
  const audit = await world.started({
    template: [[{ riskGrade: 'low' }, { riskGrade: 'critical' }], [{ type: 'text' }]],
  });
  const [low, critical, prose] = audit.questions;
  await a.answer(audit, low, 'yes', { answeredAt: '2024-03-09T20:00:00Z', lat: 52.53, mocked: true });
  await a.answer(audit, critical, 'no', { remark: 'Door <b>ajar</b>', issueDismissed: true });
  await a.answer(audit, prose, 'All calm');
  const photo = await a.attach(audit, low, await picture('image/jpeg'));
  await a.attach(audit, low, Buffer.from('clip'), { kind: 'video', mimeType: 'video/mp4', durationS: 12 });
  const issue = await a.raise(audit);
  await world.auditee.post(`/issues/${issue.id}/responses`, { kind: 'complied', text: 'Boxes moved' });
  for (const section of audit.template.sections) await a.submit(audit, section);
  await a.step(audit, 'submit');
  await lead.step(audit, 'review', { note: 'Seen it' });
  expect((await reportOf(audit)).pages.every((page) => page.includes('DRAFT'))).toBe(true);

  await lead.step(audit, 'approve');
  const { text } = await reportOf(audit);
  expect(text).not.toContain('DRAFT');
  for (const expected of [
    'Harbour branch Branch checklist, version 1',
    'Score 16.7 Grade D Critical failures 1',
    '1. Section 1 16.7 D 1 2. Section 2 Not scored',
    'Auditor A (lead)',
    'Step: review Note: Seen it Lead',
    'Auditor A · 10 Mar 2024, 01:30 · Off site · 1.1 km from the unit · mocked location',
    'Remark: Door <b>ajar</b> The proposed issue was dismissed.',
    'All calm',
    `52.52000, 13.40500 SHA-256 ${photo.sha256}`,
    'Video, 12 s',
    'Exit blocked',
    'Marked complied by Auditee',
    'Boxes moved',
  ]) {
    expect(text).toContain(expected);
  }
});

test('an override is printed with the missing file, the late work and the replaced answer', async () => {
  const { auditorA: a, auditorB: b, lead } = world;
  const audit = await world.started({ template: [[{ type: 'rating' }]], auditors: [a, b] });
  const [question] = audit.questions;
  const missing = recordOf(Buffer.from('never sent'), { questionId: question.id });
  await b.answer(audit, question, '4', { answeredAt: '2024-01-01T00:00:00Z' });
  await a.push(audit, [a.edit(question, '5')], [missing]);
  await a.submit(audit, audit.template.sections[0]);
  await b.push(audit, [b.edit(question, '1', { remark: 'Found a leak' })]);
  await a.step(audit, 'submit');
  await lead.step(audit, 'review');
  await lead.step(audit, 'approve', { overrideReason: 'The phone was lost' });

  const { text } = await reportOf(audit);
  expect(text).toContain('Score 100.0 Grade A');
  expect(text).toContain('Override reason: The phone was lost');
  expect(text).toMatch(new RegExp(`0 of 1 file received.*Missing file Question 1.1.*${missing.sha256}`));
  expect(text).toContain('Late answer 1.1 Question 1.1 1 of 5 Remark: Found a leak Auditor B');
  expect(text).toContain('Replaced answer: 4 of 5 (Auditor B');
});

test('with nothing scorable answered, the report says "Not scored"', async () => {
  const audit = await world.started({ template: [[{}]] });
  await world.auditorA.answer(audit, audit.questions[0], 'na');
  expect((await reportOf(audit)).text).toContain('Provisional score Not scored');
  await world.auditorA.submit(audit, audit.template.sections[0]);
  expect((await reportOf(audit)).text).toContain('Score Not scored');
});

test('Latin, Cyrillic, Greek, Devanagari and signs are printed, and other scripts are marked', async () => {
  const readable = ['Łódź café ığ', 'Касса закрыта', 'Ταμείο κλειστό', 'ताला बंद है', 'x≥5°C ≤ ± → ✓ ₹ €'];
  const { text } = await reportOf(await world.scheduled({ template: [readable.map((text) => ({ text }))] }));
  for (const words of readable) expect(text.replaceAll(' ', '')).toContain(words.replaceAll(' ', ''));
  expect(text).not.toContain('cannot print');

  const other = await reportOf(await world.scheduled({ template: [[{ text: 'Safe 金庫 خزنة' }]] }));
  expect(other.text).toMatch(/Safe ▯▯ ▯▯▯▯.*cannot print/);
});

test('the longest remarks run over pages whole, each marked DRAFT', async () => {
  const audit = await world.started({ template: [[{}, {}, {}]] });
  const remarks = ['Ж'.repeat(10_000), 'word '.repeat(2_000), 'Ω\n'.repeat(300)];
  for (const [at, remark] of remarks.entries())
    await world.auditorA.answer(audit, audit.questions[at], 'yes', { remark });
  const { text, pages } = await reportOf(audit);
  expect([/Ж/g, /word/g, /Ω/g].map((pattern) => text.match(pattern)?.length)).toEqual([10_000, 2_000, 300]);
  pages.forEach((page, at) => expect(page).toMatch(new RegExp(`DRAFT.*Page ${at + 1} of ${pages.length}`)));
});

test('broken and unsupported photos are listed, and the sound ones printed', async () => {
  const audit = await world.started({ template: [[{}]] });
  const [jpeg, png] = [await picture('image/jpeg'), await picture('image/png')];
  const tooTall = Buffer.from(png);
  tooTall.writeUInt32BE(2_000_000_000, 20);
  const scrambled = Buffer.from(png).fill(7, 45, 60);
  const broken = [
    Buffer.from('RIFF....WEBP'),
    jpeg.subarray(0, -20),
    png.subarray(0, 50),
    tooTall,
    scrambled,
  ];
  for (const bytes of [...broken, jpeg, png]) await world.auditorA.attach(audit, audit.questions[0], bytes);

  const { source, text } = await reportOf(audit);
  expect(text.match(/This photo cannot be printed/g)).toHaveLength(broken.length);
  expect(source.match(/\/Filter \/DCTDecode|\/SMask \d/g)).toHaveLength(2);
});

test('a photo with a rotation tag is turned upright', async () => {
  const audit = await world.started({ template: [[{}]] });
  const jpeg = await picture('image/jpeg');
  const quarterTurn = Buffer.from(
    'ffe10022457869660000' + '4d4d002a00000008' + '0001011200030000000100060000' + '00000000',
    'hex',
  );
  await world.auditorA.attach(
    audit,
    audit.questions[0],
    Buffer.concat([jpeg.subarray(0, 2), quarterTurn, jpeg.subarray(2)]),
  );
  const { source } = await reportOf(audit);
  const drawing = [...source.matchAll(/\/FlateDecode\n>>\nstream\n(.*?)\nendstream/gs)]
    .map(([, stream]) => inflateSync(Buffer.from(stream, 'latin1')).toString('latin1'))
    .join('');
  // A quarter turn, and then the picture at 150 by 75 points.
  expect(drawing).toMatch(/\n0 1 -1 0 \S+ \S+ cm\n150 0 0 -75 /);
});

test('only those who may see an audit get its report', async () => {
  const audit = await world.scheduled();
  const path = `/audits/${audit.id}/report.pdf`;
  const stranger = (await createWorld(server)).lead;
  for (const member of [world.auditorB, world.auditee, stranger])
    await expectProblem(member.send('GET', path), 404, 'not_found');
  await expectProblem(world.lead.send('GET', `/audits/${randomUUID()}/report.pdf`), 404, 'not_found');
  const replies = await Promise.all(
    [world.auditorA, world.lead, world.admin].map((member) => member.send('GET', path)),
  );
  expect(replies.map(({ bytes }) => bytes.toString('latin1', 0, 5))).toEqual(['%PDF-', '%PDF-', '%PDF-']);
});
