CREATE TYPE report_reason AS ENUM (
    'spam', 'scam', 'harassment', 'hate', 'sexual_content', 'violence', 'impersonation', 'copyright', 'other'
);

-- Groups the reports of one subject until a moderator decides. A later report opens a new case.
CREATE TABLE report_cases (
    id uuid PRIMARY KEY,
    subject_type subject_type NOT NULL,
    subject_id uuid NOT NULL,
    -- Null for a subject that no user wrote.
    author_id uuid REFERENCES users,
    decided_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX report_cases_one_open ON report_cases (subject_type, subject_id) WHERE decided_at IS NULL;
CREATE INDEX report_cases_queue ON report_cases (created_at, id) WHERE decided_at IS NULL;
CREATE INDEX report_cases_author_id ON report_cases (author_id);

CREATE TABLE reports (
    case_id uuid NOT NULL REFERENCES report_cases ON DELETE CASCADE,
    reporter_id uuid NOT NULL REFERENCES users,
    reason report_reason NOT NULL,
    details text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (case_id, reporter_id)
);
CREATE INDEX reports_reporter_id ON reports (reporter_id);

-- Each distinct version of the subject that a reporter saw. It outlives an edit or a deletion by the author.
CREATE TABLE report_snapshots (
    id uuid PRIMARY KEY,
    case_id uuid NOT NULL REFERENCES report_cases ON DELETE CASCADE,
    title text NOT NULL,
    text text NOT NULL,
    source_media_keys uuid[] NOT NULL,
    -- Copies of the source media.
    media_keys uuid[] NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX report_snapshots_case ON report_snapshots (case_id, id);

-- The cases that moderator_id can decide.
CREATE FUNCTION open_report_cases(moderator_id uuid) RETURNS SETOF report_cases
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM report_cases WHERE decided_at IS NULL AND author_id IS DISTINCT FROM moderator_id
$$;

-- The row type that queries return as ReportRecord.
CREATE VIEW report_records AS
SELECT case_id, (SELECT handle FROM users WHERE id = reporter_id) AS reporter_handle, reason, details, created_at
FROM reports;

-- The row type that queries return as SnapshotRecord.
CREATE VIEW report_snapshot_records AS
SELECT id, case_id, title, text, (SELECT records FROM media_list(media_keys)) AS media, created_at
FROM report_snapshots;

CREATE TYPE report_reason_count AS (reason report_reason, report_count bigint);
