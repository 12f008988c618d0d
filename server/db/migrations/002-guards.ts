import type { Engine } from '../tables';

/** The database refuses `event` on `table` for every row where `when` holds. */
type Guard = [table: string, event: 'insert' | 'update' | 'delete', when: string];

const ALWAYS = '1 = 1';
const MESSAGE = 'submitted data cannot be changed or deleted';

const changes = (columns: string) =>
  `(${columns
    .split(/\s+/)
    .map((column) => `new.${column} is distinct from old.${column}`)
    .join(' or ')})`;

const inSubmittedSection = (row: 'old' | 'new') => `exists (
  select 1 from section_submissions s where s.audit_id = ${row}.audit_id and s.section_id = ${row}.section_id)`;

// An audit has its count of critical failures from the moment its last section is submitted.
const inSubmittedAudit = (row: 'old' | 'new') =>
  `exists (select 1 from audits a where a.id = ${row}.audit_id and a.critical_failures is not null)`;

const isSealedEvidence = (row: 'old' | 'new') =>
  `(${row}.issue_id is null and ${row}.late = 0 and (${inSubmittedSection(row)} or ${inSubmittedAudit(row)}))`;
const isKeptEvidence = `(old.issue_id is not null or old.late = 1 or ${isSealedEvidence('old')})`;

const evidenceRecord = `id org_id audit_id section_id question_id issue_id response_id kind mime_type size_bytes
  sha256 duration_s captured_at captured_by place`;
const issueRecord = `id org_id audit_id unit_id question_id title description risk_grade due_date raised_by
  created_at`;
const auditResult = `id org_id unit_id template_id template_version risk_multipliers grade_bands score grade
  critical_failures`;

const appendOnly = ['section_submissions', 'audit_steps', 'issue_responses', 'log_entries', 'templates'];

const guards: Guard[] = [
  ...appendOnly.flatMap((table): Guard[] => [
    [table, 'update', ALWAYS],
    [table, 'delete', ALWAYS],
  ]),
  ['answers', 'insert', inSubmittedSection('new')],
  ['answers', 'update', `${inSubmittedSection('old')} or ${inSubmittedSection('new')}`],
  ['answers', 'delete', inSubmittedSection('old')],
  ['answer_history', 'update', ALWAYS],
  ['answer_history', 'delete', "old.why = 'conflict'"],
  ['evidence', 'insert', isSealedEvidence('new')],
  [
    'evidence',
    'update',
    `${changes(evidenceRecord)}
      or (${changes('late')} and (${isSealedEvidence('old')} or ${isSealedEvidence('new')}))
      or (new.uploaded < old.uploaded and ${isKeptEvidence})`,
  ],
  ['evidence', 'delete', isKeptEvidence],
  ['issues', 'update', changes(issueRecord)],
  ['issues', 'delete', ALWAYS],
  ['audits', 'update', `old.critical_failures is not null and ${changes(auditResult)}`],
  ['audits', 'delete', ALWAYS],
];

const sqliteTrigger = ([table, event, when]: Guard) =>
  `create trigger guard_${table}_${event} before ${event} on ${table} for each row when ${when}
    begin select raise(abort, '${MESSAGE}'); end`;

const postgresTrigger = ([table, event, when]: Guard) => [
  `create function guard_${table}_${event}() returns trigger language plpgsql as $$ begin
    if ${when} then raise exception '${MESSAGE}'; end if;
    return ${event === 'delete' ? 'old' : 'new'};
  end $$`,
  `create trigger guard_${event} before ${event} on ${table} for each row
    execute function guard_${table}_${event}()`,
];

export function createGuards(engine: Engine): string[] {
  if (engine === 'sqlite') return guards.map(sqliteTrigger);
  return [
    ...guards.flatMap(postgresTrigger),
    // TRUNCATE fires no row trigger.
    `create function guard_truncate() returns trigger language plpgsql as $$ begin
      raise exception '${MESSAGE}';
    end $$`,
    ...[...new Set(guards.map(([table]) => table))].map(
      (table) =>
        `create trigger guard_truncate before truncate on ${table} execute function guard_truncate()`,
    ),
  ];
}
