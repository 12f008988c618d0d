/** A user's database. Released migrations never change: add one. */
export const migrations: readonly string[] = [
  `
  CREATE TABLE settings (key TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID;
  INSERT INTO settings VALUES ('deviceId', json_quote(lower(hex(randomblob(16)))));

  -- The server's copy. Only a pull changes it. "unconfirmed" marks rows that a reset has not sent again yet.
  CREATE TABLE audits (
    id TEXT PRIMARY KEY, status TEXT NOT NULL, past INTEGER NOT NULL, end_date TEXT NOT NULL,
    unconfirmed INTEGER NOT NULL DEFAULT 0, json TEXT NOT NULL
  );
  CREATE INDEX audits_by_date ON audits (past, end_date, id);
  CREATE INDEX audits_by_status ON audits (status);
  CREATE TABLE audit_work (audit_id TEXT PRIMARY KEY, answers TEXT NOT NULL, evidence TEXT NOT NULL);
  CREATE TABLE work_freshness (audit_id TEXT PRIMARY KEY, freshness TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE templates (id TEXT, version INTEGER, json TEXT NOT NULL, PRIMARY KEY (id, version));
  CREATE TABLE issues (
    id TEXT PRIMARY KEY, audit_id TEXT NOT NULL, raised_by TEXT NOT NULL, status TEXT NOT NULL,
    unconfirmed INTEGER NOT NULL DEFAULT 0, json TEXT NOT NULL
  );
  CREATE INDEX issues_by_audit ON issues (audit_id);
  CREATE INDEX issues_by_status ON issues (status);
  CREATE TABLE units (id TEXT PRIMARY KEY, unconfirmed INTEGER NOT NULL DEFAULT 0, json TEXT NOT NULL);
  CREATE TABLE people (id TEXT PRIMARY KEY, unconfirmed INTEGER NOT NULL DEFAULT 0, json TEXT NOT NULL);
  CREATE TABLE notices (id TEXT PRIMARY KEY, unconfirmed INTEGER NOT NULL DEFAULT 0, json TEXT NOT NULL);

  -- The user's work. A row is the change and its pending flag at once; editing it gives it a new seq.
  CREATE TABLE outbox (
    seq INTEGER PRIMARY KEY AUTOINCREMENT, key TEXT NOT NULL UNIQUE, kind TEXT NOT NULL,
    state TEXT NOT NULL, auditId TEXT NOT NULL, sectionId TEXT, issueId TEXT, parent TEXT,
    recorded INTEGER NOT NULL DEFAULT 0, attempts INTEGER NOT NULL DEFAULT 0, settledAt INTEGER,
    localPath TEXT, title TEXT NOT NULL, unitName TEXT NOT NULL, error TEXT, payload TEXT NOT NULL
  );
  CREATE INDEX outbox_by_state ON outbox (state, auditId, kind);
  CREATE TABLE drafts (key TEXT PRIMARY KEY, json TEXT NOT NULL);
  `,
];
