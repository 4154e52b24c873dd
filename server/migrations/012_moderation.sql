-- The reason of the report that led to the suspension.
ALTER TABLE users ADD COLUMN suspension_reason text;
ALTER TABLE businesses ADD COLUMN suspension_reason text;
CREATE INDEX users_suspended ON users (suspended_at) WHERE suspended_at IS NOT NULL;

CREATE TABLE reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    seq bigint GENERATED ALWAYS AS IDENTITY,
    reporter_id uuid REFERENCES users ON DELETE SET NULL,
    target_kind text NOT NULL CHECK (target_kind IN ('user', 'message', 'group', 'event', 'document')),
    -- No foreign key, because a report outlives its target.
    target_id uuid,
    -- The member and the business that are responsible for the target.
    subject_id uuid REFERENCES users ON DELETE SET NULL,
    business_id uuid REFERENCES businesses ON DELETE SET NULL,
    reason text NOT NULL,
    priority smallint NOT NULL GENERATED ALWAYS AS (CASE WHEN reason = 'child_safety' THEN 0 ELSE 1 END) STORED,
    details text NOT NULL,
    created_at timestamptz NOT NULL,
    closed_at timestamptz,
    moderator_id uuid REFERENCES users ON DELETE SET NULL,
    -- A closed report without actions was dismissed.
    actions text[] NOT NULL DEFAULT '{}'
);
CREATE INDEX reports_queue ON reports (priority, seq) WHERE closed_at IS NULL;
CREATE INDEX reports_closed ON reports (closed_at, seq) WHERE closed_at IS NOT NULL;
CREATE INDEX reports_reporter ON reports (reporter_id);
CREATE INDEX reports_subject ON reports (subject_id);
CREATE INDEX reports_moderator ON reports (moderator_id);

-- A copy of the content, taken when the report is made: one row for each field and for each version of a message.
CREATE TABLE report_evidence (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
    sort_index integer NOT NULL,
    author_id uuid REFERENCES users ON DELETE SET NULL,
    field text NOT NULL,
    -- A mention is stored as <@user id>.
    body text NOT NULL DEFAULT '',
    -- An ownerless copy of the file, which is deleted with this row.
    file_id uuid REFERENCES files ON DELETE SET NULL,
    -- True for a message that is kept as context and is not itself reported.
    is_context boolean NOT NULL DEFAULT false,
    version text CHECK (version IN ('replaced', 'edited', 'deleted')),
    sent_at timestamptz,
    UNIQUE (report_id, sort_index)
);
CREATE INDEX report_evidence_author ON report_evidence (author_id);
CREATE INDEX report_evidence_file ON report_evidence (file_id) WHERE file_id IS NOT NULL;
