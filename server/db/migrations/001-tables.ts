import type { Engine } from '../tables';

export function createTables(engine: Engine): string[] {
  // Keeps the rows of one audit side by side on disk.
  const clustered = engine === 'sqlite' ? 'without rowid' : '';
  const org = 'org_id text not null references organisations (id)';
  const audit = 'audit_id text not null references audits (id)';
  const followed = `id text not null primary key, ${org}, revision bigint not null`;
  const edit = `${audit}, question_id text not null, user_id text not null, device_id text not null,
    seq bigint not null`;

  return [
    `create table organisations (
      id text not null primary key, code text not null unique, name text not null,
      subscription_active integer not null, time_zone text not null, grade_bands text not null,
      risk_multipliers text not null, revision bigint not null, settings_revision bigint not null)`,
    `create table revisions (
      ${org}, revision bigint not null, nonce text not null, primary key (org_id, revision)) ${clustered}`,

    `create table users (
      ${followed}, username text not null, display_name text not null, role text not null,
      unit_ids text not null, active integer not null, password_hash text not null,
      access_revision bigint not null, unique (org_id, username))`,
    'create index users_by_revision on users (org_id, revision, id)',
    'create index users_by_role on users (org_id, role)',
    `create table session_tokens (
      access_hash text not null primary key, refresh_hash text not null unique, session_id text not null,
      generation integer not null, user_id text not null references users (id),
      access_expires_at bigint not null, refresh_expires_at bigint not null)`,
    'create index session_tokens_by_user on session_tokens (user_id, session_id)',
    `create table failed_sign_ins (
      ${org}, username text not null, failures integer not null, expires_at bigint not null,
      primary key (org_id, username))`,
    `create table api_keys (
      id text not null primary key, ${org}, name text not null, created_at text not null, revoked_at text)`,
    `create table api_key_secrets (
      hash text not null primary key, key_id text not null references api_keys (id))`,

    `create table units (
      ${followed}, name text not null, lat double precision not null, lng double precision not null,
      radius_m integer not null)`,
    'create index units_by_revision on units (org_id, revision, id)',
    `create table templates (
      id text not null, version integer not null, ${org}, name text not null, workflow_steps text not null,
      section_count integer not null, question_count integer not null, sections text not null,
      primary key (id, version))`,
    'create index templates_by_organisation on templates (org_id, id, version)',

    `create table audits (
      ${followed}, unit_id text not null references units (id), template_id text not null,
      template_version integer not null, template_name text not null, section_count integer not null,
      start_date text not null, end_date text not null, earlier_dates text not null, status text not null,
      started_at text, started_by text, called_off_reason text, workflow_steps text not null,
      risk_multipliers text not null, grade_bands text not null, score double precision, grade text,
      critical_failures integer, approved_at text, updated_at text not null, answer_count integer not null,
      team_revision bigint not null, evidence_revision bigint not null,
      foreign key (template_id, template_version) references templates (id, version))`,
    'create index audits_by_revision on audits (org_id, revision, id)',
    `create index audits_by_result on audits (
      org_id, status, unit_id, end_date, approved_at, score, critical_failures)`,
    `create table assignments (
      ${audit}, user_id text not null references users (id), position integer not null,
      is_lead integer not null, response text not null, reason text, section_ids text not null,
      replaced_user_ids text not null, removed_revision bigint, primary key (audit_id, user_id)) ${clustered}`,
    'create index assignments_by_user on assignments (user_id, removed_revision, audit_id)',
    `create table assignment_receipts (
      ${audit}, user_id text not null, id text not null, primary key (audit_id, user_id, id)) ${clustered}`,
    `create table reschedule_requests (
      id text not null, ${audit}, by_user_id text not null references users (id),
      proposed_start text not null, proposed_end text not null, reason text not null, status text not null,
      revision bigint not null, primary key (audit_id, id))`,
    `create table section_submissions (
      ${audit}, section_id text not null, submitted_by text not null references users (id),
      submitted_at text not null, revision bigint not null, primary key (audit_id, section_id)) ${clustered}`,
    `create table audit_steps (
      ${audit}, position integer not null, step text not null, by_user_id text not null references users (id),
      taken_at text not null, note text, override_reason text, primary key (audit_id, position))`,

    `create table answers (
      ${edit}, section_id text not null, revision bigint not null, line text not null,
      primary key (audit_id, question_id)) ${clustered}`,
    `create table answer_history (
      ${edit}, why text not null, revision bigint not null, line text not null,
      primary key (audit_id, question_id, user_id, device_id, seq))`,
    `create table answer_receipts (
      ${edit}, lost integer not null, primary key (audit_id, question_id, user_id, device_id)) ${clustered}`,

    `create table issues (
      ${followed}, ${audit}, unit_id text not null references units (id), question_id text,
      title text not null, description text not null, risk_grade text not null,
      owner_id text references users (id), due_date text not null, status text not null,
      raised_by text not null references users (id), created_at text not null)`,
    'create index issues_by_revision on issues (org_id, revision, id)',
    'create index issues_by_audit on issues (audit_id)',
    'create index issues_by_unit on issues (unit_id)',
    'create index issues_by_status on issues (org_id, status, risk_grade, due_date)',
    `create table issue_responses (
      id text not null primary key, issue_id text not null references issues (id),
      by_user_id text not null references users (id), kind text not null, text text not null,
      created_at text not null, revision bigint not null)`,
    'create index issue_responses_by_issue on issue_responses (issue_id, revision)',

    `create table evidence (
      id text not null primary key, ${org}, ${audit}, section_id text, question_id text,
      issue_id text references issues (id), response_id text references issue_responses (id),
      kind text not null, mime_type text not null, size_bytes integer not null, sha256 text not null,
      duration_s double precision, captured_at text not null, captured_by text not null references users (id),
      place text not null, late integer not null, uploaded integer not null)`,
    'create index evidence_by_audit on evidence (audit_id)',
    'create index evidence_by_issue on evidence (issue_id) where issue_id is not null',
    `create table evidence_tombstones (
      id text not null, user_id text not null references users (id), remote_key text,
      primary key (id, user_id))`,

    `create table notices (
      ${followed}, user_id text not null references users (id), kind text not null, text text not null,
      audit_id text, issue_id text, created_at text not null, read integer not null)`,
    'create index notices_by_user on notices (user_id, revision, id)',
    `create table log_entries (
      ${org}, revision bigint not null, audit_id text, at text not null, actor_id text not null,
      actor_name text not null, action text not null, detail text not null, primary key (org_id, revision))`,
    'create index log_entries_by_audit on log_entries (audit_id, revision)',
  ];
}
