CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE groups (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    description text NOT NULL DEFAULT '',
    hobby_id uuid NOT NULL REFERENCES hobbies,
    type text NOT NULL CHECK (type IN ('public', 'private', 'business')),
    leader_id uuid REFERENCES users ON DELETE SET NULL,
    lat float8 NOT NULL,
    lng float8 NOT NULL,
    area_label text NOT NULL,
    min_age smallint NOT NULL,
    max_age smallint NOT NULL,
    max_members integer NOT NULL,
    -- The number of active memberships, updated under this row's lock.
    member_count integer NOT NULL DEFAULT 0,
    members_create_events boolean NOT NULL DEFAULT true,
    business_id uuid,
    cover_file_id uuid REFERENCES files ON DELETE SET NULL,
    thread_id uuid UNIQUE REFERENCES threads,
    -- The folded name, hobby and area label.
    search_text text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL,
    -- A closed group has no active memberships. Its row stays for ledgers and reports.
    closed_at timestamptz,
    CHECK (min_age <= max_age),
    CHECK (member_count <= max_members)
);
-- The other columns let the map's filters be checked inside the index.
CREATE INDEX groups_point ON groups USING gist (to_unit_vector(lat, lng), hobby_id, type, min_age, max_age)
    WHERE closed_at IS NULL;
-- Not partial, because the planner reads an expression's statistics only from a complete index.
CREATE INDEX groups_search ON groups USING gin ((' ' || search_text) gin_trgm_ops);
CREATE INDEX groups_hobby ON groups (hobby_id) WHERE closed_at IS NULL;
CREATE INDEX groups_leader ON groups (leader_id);
CREATE INDEX groups_cover ON groups (cover_file_id) WHERE cover_file_id IS NOT NULL;

CREATE TABLE memberships (
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('leader', 'staff', 'member', 'customer')),
    -- The API's "invited" status is derived from invites, so it ends when the invite expires.
    status text NOT NULL CHECK (status IN ('requested', 'active', 'removed')),
    request_note text NOT NULL DEFAULT '',
    share_location boolean NOT NULL DEFAULT false,
    -- False for a customer whom only the leader and staff may see.
    is_listed boolean NOT NULL DEFAULT true,
    requested_at timestamptz,
    joined_at timestamptz,
    banned_at timestamptz,
    PRIMARY KEY (group_id, user_id),
    CHECK (banned_at IS NULL OR status = 'removed')
);
CREATE INDEX memberships_user ON memberships (user_id, status) INCLUDE (group_id, role);
CREATE INDEX memberships_seniority ON memberships (group_id, status, joined_at, user_id);
CREATE UNIQUE INDEX memberships_one_leader ON memberships (group_id) WHERE role = 'leader' AND status = 'active';

CREATE TABLE log_entries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Orders entries that share a timestamp.
    seq bigint GENERATED ALWAYS AS IDENTITY,
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    actor_id uuid REFERENCES users ON DELETE SET NULL,
    -- "<target kind>.<verb>". The target of a "member." action is a user.
    action text NOT NULL,
    target_id uuid,
    data jsonb NOT NULL DEFAULT '{}',
    at timestamptz NOT NULL
);
CREATE INDEX log_entries_group ON log_entries (group_id, seq);
CREATE INDEX log_entries_actor ON log_entries (actor_id);

CREATE TABLE invites (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    code text NOT NULL UNIQUE,
    group_id uuid REFERENCES groups ON DELETE CASCADE,
    event_id uuid,
    -- A reusable link only identifies its group. It has no inviter or expiry and admits nobody.
    is_reusable boolean NOT NULL DEFAULT false,
    inviter_id uuid REFERENCES users ON DELETE CASCADE,
    invitee_user_id uuid REFERENCES users ON DELETE CASCADE,
    -- The recipient's address, kept only until the mail is sent.
    pending_email text,
    created_at timestamptz NOT NULL,
    expires_at timestamptz,
    used_at timestamptz,
    used_by_id uuid REFERENCES users ON DELETE SET NULL,
    CHECK (num_nonnulls(group_id, event_id) = 1),
    CHECK (is_reusable = (expires_at IS NULL))
);
CREATE INDEX invites_group ON invites (group_id) WHERE group_id IS NOT NULL;
CREATE INDEX invites_event ON invites (event_id) WHERE event_id IS NOT NULL;
CREATE INDEX invites_inviter ON invites (inviter_id);
CREATE INDEX invites_invitee ON invites (invitee_user_id) WHERE invitee_user_id IS NOT NULL;
CREATE INDEX invites_used_by ON invites (used_by_id) WHERE used_by_id IS NOT NULL;
CREATE UNIQUE INDEX invites_one_reusable_link ON invites (group_id) WHERE is_reusable;
