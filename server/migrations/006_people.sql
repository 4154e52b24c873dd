CREATE TABLE bonds (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    requester_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    addressee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- A bond that was removed or blocked is 'cancelled' and keeps its thread_id.
    status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined', 'cancelled')),
    note text NOT NULL DEFAULT '',
    thread_id uuid REFERENCES threads ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    responded_at timestamptz,
    CHECK (requester_id <> addressee_id)
);
CREATE UNIQUE INDEX bonds_open_pair ON bonds (least(requester_id, addressee_id), greatest(requester_id, addressee_id))
    WHERE status IN ('pending', 'accepted');
CREATE INDEX bonds_requester ON bonds (requester_id, addressee_id);
CREATE INDEX bonds_addressee ON bonds (addressee_id, requester_id);
CREATE INDEX bonds_thread ON bonds (thread_id) WHERE thread_id IS NOT NULL;

-- Discover's search index: one row per discoverable member and hobby, derived from users and user_hobbies.
CREATE TABLE discover_entries (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    hobby_number integer NOT NULL,
    lat_band integer NOT NULL,
    lng float8 NOT NULL,
    lat float8 NOT NULL,
    birth_date date NOT NULL,
    free_times_mask integer NOT NULL,
    hobby_numbers integer[] NOT NULL,
    -- One character for each element of hobby_numbers: the first letter of its level, or '-'.
    level_codes text NOT NULL
) WITH (
    -- Index-only scans depend on a current visibility map.
    autovacuum_vacuum_scale_factor = 0.002,
    autovacuum_vacuum_insert_scale_factor = 0.002
);
CREATE INDEX discover_entries_user ON discover_entries (user_id);
CREATE INDEX discover_entries_search ON discover_entries (hobby_number, lat_band, lng)
    INCLUDE (lat, birth_date, free_times_mask, user_id, hobby_numbers, level_codes);

-- Sets only the order in which Discover scans hobbies, so stale counts never change a result.
CREATE MATERIALIZED VIEW hobby_member_counts AS
    SELECT hobby_number, count(*) AS member_count FROM discover_entries GROUP BY hobby_number;
CREATE UNIQUE INDEX hobby_member_counts_hobby ON hobby_member_counts (hobby_number);
