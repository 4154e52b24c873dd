CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    display_name text,
    birth_date date,
    photo_file_id uuid,
    bio text NOT NULL DEFAULT '',
    -- The centre of the home's grid cell, never the exact point.
    home_lat float8,
    home_lng float8,
    city_label text,
    country text,
    time_zone text NOT NULL DEFAULT 'UTC',
    free_times_mask integer NOT NULL DEFAULT 0,
    discoverable boolean NOT NULL DEFAULT false,
    show_age boolean NOT NULL DEFAULT false,
    is_business boolean NOT NULL DEFAULT false,
    terms_accepted_at timestamptz,
    created_at timestamptz NOT NULL,
    deletion_requested_at timestamptz,
    suspended_at timestamptz,
    -- Whether other members may see and reach this user.
    is_active boolean NOT NULL GENERATED ALWAYS AS (
        terms_accepted_at IS NOT NULL AND deletion_requested_at IS NULL AND suspended_at IS NULL
    ) STORED
);

CREATE TABLE hobbies (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- A 4-byte alias of id, which keeps covering indexes small.
    number integer GENERATED ALWAYS AS IDENTITY UNIQUE,
    key text NOT NULL UNIQUE,
    name text NOT NULL,
    category text NOT NULL
);

CREATE TABLE user_hobbies (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    hobby_id uuid NOT NULL REFERENCES hobbies,
    level text CHECK (level IN ('beginner', 'casual', 'intermediate', 'advanced')),
    sort_index smallint NOT NULL,
    PRIMARY KEY (user_id, hobby_id)
);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked ON blocks (blocked_id, blocker_id);

CREATE TABLE one_time_codes (
    subject_hash text NOT NULL,
    requester_hash text NOT NULL,
    code_hash text NOT NULL,
    failed_count smallint NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (subject_hash, requester_hash)
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token_hash text NOT NULL UNIQUE,
    device_name text,
    created_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE socket_tickets (
    ticket_hash text PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);

CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    key_hash text NOT NULL,
    request_hash text NOT NULL,
    response_body text,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, key_hash)
);
