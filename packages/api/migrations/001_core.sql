CREATE TYPE age_group AS ENUM ('6U', '7U', '8U', '9U', '10U', '11U', '12U', '13U', '14U', '15U', '16U', '18U');
CREATE TYPE member_role AS ENUM ('coach', 'assistant', 'parent');
CREATE TYPE roster_position AS ENUM ('P', 'C', '1B', '2B', '3B', 'SS', 'LF', 'CF', 'RF', 'DH');
CREATE TYPE batting_side AS ENUM ('L', 'R', 'S');
CREATE TYPE throwing_side AS ENUM ('L', 'R');
CREATE TYPE competition_kind AS ENUM ('league', 'tournament', 'friendly');
CREATE TYPE event_type AS ENUM ('game', 'practice', 'scrimmage', 'other');
CREATE TYPE event_status AS ENUM ('scheduled', 'live', 'final', 'cancelled');
CREATE TYPE home_away AS ENUM ('home', 'away');

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    display_name text NOT NULL,
    email text UNIQUE,
    phone text UNIQUE,
    password_hash text,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (email IS NOT NULL OR phone IS NOT NULL)
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token_hash text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE teams (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    age_group age_group NOT NULL,
    time_zone text NOT NULL,
    join_code text NOT NULL UNIQUE,
    owner_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON teams (owner_id);

CREATE TABLE memberships (
    team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role member_role NOT NULL,
    can_stream boolean NOT NULL DEFAULT false,
    linked_player_ids uuid[] NOT NULL DEFAULT '{}',
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (team_id, user_id)
);
CREATE INDEX ON memberships (user_id);

CREATE TABLE seasons (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    name text NOT NULL,
    start_date date NOT NULL,
    end_date date NOT NULL CHECK (end_date >= start_date),
    is_current boolean NOT NULL,
    UNIQUE (team_id, id)
);
CREATE UNIQUE INDEX seasons_one_current ON seasons (team_id) WHERE is_current;

CREATE TABLE players (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    first_name text NOT NULL,
    last_initial text NOT NULL,
    jersey smallint NOT NULL CHECK (jersey BETWEEN 0 AND 99),
    primary_pos roster_position NOT NULL,
    secondary_pos roster_position,
    bats batting_side NOT NULL,
    throws throwing_side NOT NULL,
    birth_year smallint,
    notes text NOT NULL DEFAULT '',
    archived boolean NOT NULL DEFAULT false,
    UNIQUE (team_id, id)
);
CREATE UNIQUE INDEX players_active_jersey ON players (team_id, jersey) WHERE NOT archived;

-- Composite foreign keys stop a row from referring to another team's season or competition.
CREATE TABLE competitions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    season_id uuid NOT NULL,
    name text NOT NULL,
    kind competition_kind NOT NULL,
    UNIQUE (team_id, id),
    FOREIGN KEY (team_id, season_id) REFERENCES seasons (team_id, id) DEFERRABLE INITIALLY DEFERRED
);

CREATE TABLE events (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    season_id uuid NOT NULL,
    type event_type NOT NULL,
    title text NOT NULL DEFAULT '',
    start timestamptz NOT NULL,
    "end" timestamptz NOT NULL CHECK ("end" > start),
    location jsonb,
    opponent text,
    competition_id uuid,
    home_away home_away,
    status event_status NOT NULL DEFAULT 'scheduled',
    notes text NOT NULL DEFAULT '',
    UNIQUE (team_id, id),
    FOREIGN KEY (team_id, season_id) REFERENCES seasons (team_id, id) DEFERRABLE INITIALLY DEFERRED,
    FOREIGN KEY (team_id, competition_id) REFERENCES competitions (team_id, id) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON events (team_id, start);
CREATE INDEX ON events (season_id, start);

-- The Socket.IO adapter stores payloads here that exceed the NOTIFY limit.
CREATE UNLOGGED TABLE socket_io_attachments (
    id bigserial UNIQUE,
    created_at timestamptz DEFAULT now(),
    payload bytea
);
