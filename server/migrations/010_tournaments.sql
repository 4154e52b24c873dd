-- Every write to these tables holds the row lock of the tournament's event.

CREATE TABLE tournaments (
    event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
    status text NOT NULL DEFAULT 'entries' CHECK (status IN ('entries', 'check_in', 'running', 'finished')),
    entrant_kind text NOT NULL CHECK (entrant_kind IN ('team', 'individual')),
    max_entrants integer NOT NULL,
    max_team_size integer NOT NULL,
    allows_reports boolean NOT NULL DEFAULT true,
    is_national boolean NOT NULL DEFAULT false,
    is_closed boolean NOT NULL DEFAULT false,
    -- The address of the spectators' page. Null while the page is off.
    public_token text UNIQUE,
    scoring jsonb NOT NULL,
    timetable jsonb NOT NULL,
    format jsonb,
    -- [{ rank, entrantId }] once the tournament has finished.
    podium jsonb NOT NULL DEFAULT '[]',
    CHECK ((format IS NULL) = (status IN ('entries', 'check_in')))
);
CREATE INDEX tournaments_open_national ON tournaments (event_id) WHERE is_national AND format IS NULL;

CREATE TABLE entrants (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    event_id uuid NOT NULL REFERENCES tournaments ON DELETE CASCADE,
    -- Null for a member who plays individually: their name comes from captain_id.
    name text,
    captain_id uuid REFERENCES users ON DELETE SET NULL,
    is_pasted boolean NOT NULL DEFAULT false,
    is_name_public boolean NOT NULL DEFAULT true,
    status text NOT NULL CHECK (status IN ('entered', 'waiting', 'withdrawn')),
    -- Also orders the waitlist.
    seed integer NOT NULL,
    -- After the draw, the checked-in entrants are exactly those who take part.
    is_checked_in boolean NOT NULL DEFAULT false,
    withdrew_during_pools boolean NOT NULL DEFAULT false,
    -- The id of a venue in tournaments.timetable. Null or an unknown id means the main venue.
    venue_id integer,
    CHECK (status <> 'waiting' OR NOT is_checked_in)
);
CREATE INDEX entrants_event ON entrants (event_id, seed);
CREATE INDEX entrants_captain ON entrants (captain_id) WHERE captain_id IS NOT NULL;

-- The primary key allows one entry a person.
CREATE TABLE entrant_players (
    event_id uuid NOT NULL REFERENCES tournaments ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    entrant_id uuid NOT NULL REFERENCES entrants ON DELETE CASCADE,
    joined_at timestamptz NOT NULL,
    PRIMARY KEY (event_id, user_id)
);
CREATE INDEX entrant_players_entrant ON entrant_players (entrant_id);
CREATE INDEX entrant_players_user ON entrant_players (user_id);

CREATE TABLE entrant_invites (
    entrant_id uuid NOT NULL REFERENCES entrants ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (entrant_id, user_id)
);
CREATE INDEX entrant_invites_user ON entrant_invites (user_id);

CREATE TABLE tournament_scorers (
    event_id uuid NOT NULL REFERENCES tournaments ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (event_id, user_id)
);
CREATE INDEX tournament_scorers_user ON tournament_scorers (user_id);

-- core/src/tournaments/matches.js describes these columns.
CREATE TABLE matches (
    event_id uuid NOT NULL REFERENCES tournaments ON DELETE CASCADE,
    number integer NOT NULL,
    -- Rises when the sides, the result or a report change.
    version integer NOT NULL DEFAULT 0,
    stage text NOT NULL,
    pool_index integer,
    round integer NOT NULL,
    sources jsonb NOT NULL,
    entrant_ids jsonb NOT NULL,
    status text NOT NULL CHECK (status IN ('waiting', 'ready', 'played', 'walkover', 'unneeded')),
    result jsonb,
    winner_id uuid,
    -- The result that each side's captain reported, until both agree or a scorer decides.
    reports jsonb NOT NULL,
    starts_at timestamptz NOT NULL,
    venue_id integer,
    court integer,
    PRIMARY KEY (event_id, number),
    CHECK ((status = 'played') = (result IS NOT NULL))
);
CREATE INDEX matches_schedule ON matches (event_id, starts_at, number);

CREATE TABLE tournament_history (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    event_id uuid NOT NULL REFERENCES tournaments ON DELETE CASCADE,
    actor_id uuid REFERENCES users ON DELETE SET NULL,
    action text NOT NULL,
    match_number integer,
    data jsonb NOT NULL,
    at timestamptz NOT NULL
);
CREATE INDEX tournament_history_event ON tournament_history (event_id, id);
CREATE INDEX tournament_history_actor ON tournament_history (actor_id);
