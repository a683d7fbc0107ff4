/** Part of migration 1: adds (`+`) or subtracts (`-`) a trigger's `row` in its bump's totals. */
const buildTotalsUpdate = (operator, row) => `
    UPDATE bumps SET
      scan_count = scan_count ${operator} 1,
      mild_count = mild_count ${operator} (${row}.severity IS 'mild'),
      moderate_count = moderate_count ${operator} (${row}.severity IS 'moderate'),
      severe_count = severe_count ${operator} (${row}.severity IS 'severe'),
      last_scan_at = (SELECT ifnull(max(taken_at), '') FROM scans WHERE bump_id = ${row}.bump_id)
    WHERE id = ${row}.bump_id`;

/**
 * Migration N (1-based) takes the schema from `user_version` N - 1 to N. A released migration is
 * never edited: append a new one. Timestamps are ISO 8601 strings in UTC, so they sort as text.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE bumps (
    id TEXT PRIMARY KEY NOT NULL,
    label TEXT CHECK (length(label) <= 40),
    body_area TEXT NOT NULL,
    created_at TEXT NOT NULL,
    archived INTEGER NOT NULL DEFAULT 0,
    -- Maintained by the triggers on scans, so that History reads one page from an index.
    scan_count INTEGER NOT NULL DEFAULT 0,
    mild_count INTEGER NOT NULL DEFAULT 0,
    moderate_count INTEGER NOT NULL DEFAULT 0,
    severe_count INTEGER NOT NULL DEFAULT 0,
    last_scan_at TEXT NOT NULL DEFAULT ''
  );
  -- SQLite takes a join's order from these only because they are UNIQUE over NOT NULL columns.
  CREATE UNIQUE INDEX bumps_by_recency ON bumps (archived, last_scan_at DESC, id);
  CREATE UNIQUE INDEX bumps_with_mild ON bumps (archived, last_scan_at DESC, id)
    WHERE mild_count > 0;
  CREATE UNIQUE INDEX bumps_with_moderate ON bumps (archived, last_scan_at DESC, id)
    WHERE moderate_count > 0;
  CREATE UNIQUE INDEX bumps_with_severe ON bumps (archived, last_scan_at DESC, id)
    WHERE severe_count > 0;

  CREATE TABLE scans (
    id TEXT PRIMARY KEY NOT NULL,
    bump_id TEXT NOT NULL REFERENCES bumps (id) ON DELETE CASCADE,
    photo_file_name TEXT NOT NULL UNIQUE,
    taken_at TEXT NOT NULL,
    created_at TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('pending', 'analyzing', 'done', 'failed')),
    note TEXT NOT NULL DEFAULT '' CHECK (length(note) <= 500),
    attempts INTEGER NOT NULL DEFAULT 0,
    failure_reason TEXT,
    next_attempt_at TEXT,
    -- Copied from the analysis by a trigger.
    severity TEXT
  );
  CREATE INDEX scans_by_bump ON scans (bump_id, taken_at DESC, id);
  CREATE INDEX scans_by_severity ON scans (bump_id, severity, taken_at DESC, id);
  CREATE INDEX scans_by_creation ON scans (created_at);
  CREATE INDEX scans_by_status ON scans (status, created_at);

  CREATE TABLE analyses (
    id TEXT PRIMARY KEY NOT NULL,
    scan_id TEXT NOT NULL UNIQUE REFERENCES scans (id) ON DELETE CASCADE,
    created_at TEXT NOT NULL,
    severity TEXT NOT NULL CHECK (severity IN ('mild', 'moderate', 'severe')),
    fields_json TEXT NOT NULL
  );
  CREATE INDEX analyses_by_creation ON analyses (created_at, id);

  CREATE TABLE chat_messages (
    id TEXT PRIMARY KEY NOT NULL,
    role TEXT NOT NULL CHECK (role IN ('user', 'assistant')),
    text TEXT NOT NULL,
    scan_id TEXT REFERENCES scans (id) ON DELETE SET NULL,
    created_at TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('sending', 'sent', 'failed'))
  );
  CREATE INDEX chat_messages_by_creation ON chat_messages (created_at, id);
  CREATE INDEX chat_messages_by_scan ON chat_messages (scan_id);
  CREATE INDEX chat_messages_sending ON chat_messages (status) WHERE status = 'sending';

  CREATE TABLE usage_counters (
    week_start TEXT PRIMARY KEY NOT NULL,
    scans_used INTEGER NOT NULL
  );

  -- The photo on the Capture preview, which survives termination. At most one row.
  CREATE TABLE scan_draft (
    id TEXT PRIMARY KEY NOT NULL,
    bump_id TEXT REFERENCES bumps (id) ON DELETE SET NULL,
    photo_file_name TEXT NOT NULL,
    taken_at TEXT NOT NULL
  );

  -- Photo files that no row refers to. A name is listed before its file is written and when its
  -- row is deleted, so an interruption at any step leaves a record of what to remove.
  CREATE TABLE unreferenced_photos (file_name TEXT PRIMARY KEY NOT NULL);

  CREATE TRIGGER scan_inserted AFTER INSERT ON scans BEGIN
    DELETE FROM unreferenced_photos WHERE file_name = new.photo_file_name;
    ${buildTotalsUpdate('+', 'new')};
  END;

  CREATE TRIGGER scan_deleted AFTER DELETE ON scans BEGIN
    INSERT OR IGNORE INTO unreferenced_photos VALUES (old.photo_file_name);
    ${buildTotalsUpdate('-', 'old')};
    DELETE FROM bumps WHERE id = old.bump_id AND scan_count = 0;
  END;

  CREATE TRIGGER scan_updated AFTER UPDATE OF bump_id, severity ON scans BEGIN
    ${buildTotalsUpdate('-', 'old')};
    ${buildTotalsUpdate('+', 'new')};
    DELETE FROM bumps WHERE id = old.bump_id AND scan_count = 0;
  END;

  CREATE TRIGGER analysis_inserted AFTER INSERT ON analyses BEGIN
    UPDATE scans SET severity = new.severity WHERE id = new.scan_id;
  END;

  CREATE TRIGGER draft_inserted AFTER INSERT ON scan_draft BEGIN
    DELETE FROM unreferenced_photos WHERE file_name = new.photo_file_name;
  END;

  CREATE TRIGGER draft_deleted AFTER DELETE ON scan_draft BEGIN
    INSERT OR IGNORE INTO unreferenced_photos VALUES (old.photo_file_name);
  END;
  `,
  `
  ALTER TABLE scans ADD COLUMN warning_signs_json TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE bumps ADD COLUMN reminder_interval TEXT;
  CREATE INDEX bumps_with_reminder ON bumps (archived, last_scan_at)
    WHERE reminder_interval IS NOT NULL;
  `,
];
