CREATE TABLE notices (
    -- Shared by every recipient of one sendNotice call, so one live event serves them all.
    id uuid NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL,
    actor_id uuid REFERENCES users ON DELETE SET NULL,
    data jsonb NOT NULL,
    -- The recipient's home zone. Times at a venue in another zone are labelled.
    viewer_time_zone text NOT NULL DEFAULT 'UTC',
    collapse_key text,
    -- False when the category is muted in the app. The row is then kept only for e-mail.
    is_listed boolean NOT NULL,
    created_at timestamptz NOT NULL,
    read_at timestamptz,
    -- Null once the notice is read or has been in a digest.
    digest_due_at timestamptz,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (id, user_id)
);
CREATE UNIQUE INDEX notices_collapse_key ON notices (collapse_key, user_id) WHERE collapse_key IS NOT NULL;
CREATE INDEX notices_inbox ON notices (user_id, created_at, id);
CREATE INDEX notices_actor ON notices (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX notices_digest_due ON notices (digest_due_at) WHERE digest_due_at IS NOT NULL;
CREATE INDEX notices_expiry ON notices (expires_at);

CREATE TABLE notice_mutes (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    channel text NOT NULL CHECK (channel IN ('app', 'email')),
    category text NOT NULL,
    PRIMARY KEY (user_id, channel, category)
);

CREATE TABLE digest_cooldowns (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);

-- A token belongs to a session, so a device stops receiving pushes when it signs out.
CREATE TABLE push_tokens (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token text NOT NULL UNIQUE,
    platform text NOT NULL CHECK (platform IN ('ios', 'android', 'web'))
);
CREATE INDEX push_tokens_user ON push_tokens (user_id);
