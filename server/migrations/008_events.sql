CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE event_series (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    frequency text NOT NULL CHECK (frequency IN ('weekly', 'fortnightly', 'monthly')),
    -- Occurrence number anchor_index starts at this local date and time. Later ones are computed from it.
    anchor_index integer NOT NULL,
    anchor_date date NOT NULL,
    anchor_time text NOT NULL,
    duration_ms bigint NOT NULL,
    until_date date,
    -- The settings of occurrences that do not exist yet. An edit of a single occurrence leaves it unchanged.
    template jsonb NOT NULL,
    -- The creator, if they are Going to every new occurrence by default.
    going_host_id uuid REFERENCES users ON DELETE SET NULL,
    is_ended boolean NOT NULL DEFAULT false
);
CREATE INDEX event_series_going_host ON event_series (going_host_id);

-- The status is not stored: it follows from cancelled_at, starts_at, ends_at and the clock.
CREATE TABLE events (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    group_id uuid REFERENCES groups ON DELETE CASCADE,
    creator_id uuid REFERENCES users ON DELETE SET NULL,
    title text NOT NULL,
    description text NOT NULL DEFAULT '',
    hobby_id uuid NOT NULL REFERENCES hobbies,
    level text CHECK (level IN ('beginner', 'casual', 'intermediate', 'advanced')),
    format text NOT NULL CHECK (format IN ('gathering', 'team_match', 'tournament')),
    visibility text NOT NULL CHECK (visibility IN ('public', 'group', 'invited')),
    min_age smallint NOT NULL,
    max_age smallint NOT NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    time_zone text NOT NULL,
    lat float8 NOT NULL,
    lng float8 NOT NULL,
    venue_label text NOT NULL,
    country text NOT NULL,
    capacity integer NOT NULL,
    max_guests smallint NOT NULL DEFAULT 0,
    players_choose_teams boolean NOT NULL DEFAULT true,
    -- The trigger on rsvps maintains these three. going_count includes guests.
    going_count integer NOT NULL DEFAULT 0,
    maybe_count integer NOT NULL DEFAULT 0,
    waiting_count integer NOT NULL DEFAULT 0,
    -- The event's own thread (shared by a series), or else its group's thread or a private thread.
    thread_id uuid REFERENCES threads ON DELETE SET NULL,
    has_own_thread boolean NOT NULL DEFAULT false,
    series_id uuid REFERENCES event_series,
    series_index integer,
    -- The event that "Same time next week?" created from this one.
    repeat_event_id uuid REFERENCES events ON DELETE SET NULL,
    -- The iCalendar SEQUENCE.
    revision integer NOT NULL DEFAULT 0,
    -- When the next reminder or the follow-up is due.
    next_notice_at timestamptz,
    cancelled_at timestamptz,
    cancellation_reason text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL,
    UNIQUE (series_id, series_index),
    CHECK (ends_at > starts_at),
    CHECK (going_count BETWEEN 0 AND capacity),
    CHECK (visibility <> 'group' OR group_id IS NOT NULL)
);
CREATE INDEX events_group ON events (group_id, ends_at) WHERE group_id IS NOT NULL;
CREATE INDEX events_creator ON events (creator_id);
CREATE INDEX events_thread ON events (thread_id);
CREATE INDEX events_repeat ON events (repeat_event_id) WHERE repeat_event_id IS NOT NULL;
CREATE INDEX events_next_notice ON events (next_notice_at) WHERE next_notice_at IS NOT NULL;
-- The further columns let the map skip finished and filtered-out events inside the index.
CREATE INDEX events_point ON events USING gist (to_unit_vector(lat, lng), ends_at, hobby_id, min_age, max_age)
    WHERE cancelled_at IS NULL;

-- The creator and the co-hosts. A series copies rows with is_recurring to its next occurrence.
CREATE TABLE event_hosts (
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    is_recurring boolean NOT NULL DEFAULT true,
    PRIMARY KEY (event_id, user_id)
);
CREATE INDEX event_hosts_user ON event_hosts (user_id);

CREATE TABLE event_invitees (
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    is_recurring boolean NOT NULL DEFAULT true,
    PRIMARY KEY (event_id, user_id)
);
CREATE INDEX event_invitees_user ON event_invitees (user_id);

-- Users whom a host removed. They cannot see the event until a host invites them again.
CREATE TABLE event_removals (
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    is_recurring boolean NOT NULL DEFAULT true,
    PRIMARY KEY (event_id, user_id)
);
CREATE INDEX event_removals_user ON event_removals (user_id);

CREATE TABLE teams (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    name text NOT NULL,
    color text NOT NULL,
    sort_index smallint NOT NULL,
    score integer CHECK (score >= 0)
);
CREATE INDEX teams_event ON teams (event_id);

CREATE SEQUENCE rsvp_answer_numbers;

CREATE TABLE rsvps (
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    answer text NOT NULL CHECK (answer IN ('going', 'maybe', 'no', 'waiting')),
    -- Renewed when the answer changes. It orders the waitlist and the attendee lists.
    answer_number bigint NOT NULL DEFAULT nextval('rsvp_answer_numbers'),
    guest_names text[] NOT NULL DEFAULT '{}',
    party_size integer NOT NULL GENERATED ALWAYS AS (1 + cardinality(guest_names)) STORED,
    team_id uuid REFERENCES teams ON DELETE SET NULL,
    checked_in_at timestamptz,
    PRIMARY KEY (event_id, user_id),
    CHECK (answer = 'going' OR (team_id IS NULL AND checked_in_at IS NULL))
);
-- user_id makes the scan index-only, which the planner prefers to sorting all of an event's rows.
CREATE INDEX rsvps_answer ON rsvps (event_id, answer, answer_number) INCLUDE (user_id);
CREATE INDEX rsvps_user ON rsvps (user_id);
CREATE INDEX rsvps_team ON rsvps (team_id) WHERE team_id IS NOT NULL;

-- OLD is null for an insert and NEW for a delete. The check on events.going_count then enforces the capacity.
CREATE FUNCTION update_rsvp_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE events SET
        going_count = going_count
            + CASE WHEN NEW.answer = 'going' THEN NEW.party_size ELSE 0 END
            - CASE WHEN OLD.answer = 'going' THEN OLD.party_size ELSE 0 END,
        maybe_count = maybe_count
            + CASE WHEN NEW.answer = 'maybe' THEN 1 ELSE 0 END
            - CASE WHEN OLD.answer = 'maybe' THEN 1 ELSE 0 END,
        waiting_count = waiting_count
            + CASE WHEN NEW.answer = 'waiting' THEN 1 ELSE 0 END
            - CASE WHEN OLD.answer = 'waiting' THEN 1 ELSE 0 END
    WHERE id = coalesce(NEW.event_id, OLD.event_id);
    RETURN NULL;
END $$;

CREATE TRIGGER rsvps_counts AFTER INSERT OR DELETE OR UPDATE OF answer, guest_names ON rsvps
FOR EACH ROW EXECUTE FUNCTION update_rsvp_counts();

-- Users who opted in to "One short" offers.
CREATE TABLE offer_subscriptions (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE
);

CREATE TABLE event_offers (
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    offered_at timestamptz NOT NULL,
    PRIMARY KEY (event_id, user_id)
);
CREATE INDEX event_offers_user ON event_offers (user_id, offered_at);

-- The feed's token is an HMAC of the nonce, so a database dump alone does not reveal it.
CREATE TABLE calendar_feeds (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    nonce text NOT NULL,
    token_hash text NOT NULL UNIQUE
);

ALTER TABLE threads ADD FOREIGN KEY (event_id) REFERENCES events ON DELETE SET NULL;
ALTER TABLE invites ADD FOREIGN KEY (event_id) REFERENCES events ON DELETE CASCADE;
