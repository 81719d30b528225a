CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

CREATE TYPE rsvp_answer AS ENUM ('yes', 'no', 'maybe');
CREATE TYPE place_kind AS ENUM ('park', 'school', 'town', 'zip');

ALTER TABLE events
    ADD COLUMN arrival_minutes smallint,
    ADD COLUMN series_id uuid,
    ADD COLUMN cancellation_reason text NOT NULL DEFAULT '',
    -- The calendar feed's SEQUENCE and DTSTAMP.
    ADD COLUMN calendar_sequence integer NOT NULL DEFAULT 0,
    ADD COLUMN calendar_stamp timestamptz NOT NULL DEFAULT now(),
    ADD COLUMN rsvp_reminded_at timestamptz;

-- An answer is for either a player or a member.
CREATE TABLE rsvps (
    team_id uuid NOT NULL,
    event_id uuid NOT NULL,
    player_id uuid,
    user_id uuid,
    answer rsvp_answer NOT NULL,
    CHECK (num_nonnulls(player_id, user_id) = 1),
    UNIQUE (event_id, player_id),
    UNIQUE (event_id, user_id),
    FOREIGN KEY (team_id, event_id) REFERENCES events (team_id, id) ON DELETE CASCADE,
    FOREIGN KEY (team_id, player_id) REFERENCES players (team_id, id) ON DELETE CASCADE,
    FOREIGN KEY (team_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON rsvps (team_id, player_id);
CREATE INDEX ON rsvps (team_id, user_id);

CREATE TABLE calendar_feeds (
    team_id uuid NOT NULL,
    user_id uuid NOT NULL,
    token text NOT NULL UNIQUE,
    PRIMARY KEY (team_id, user_id),
    FOREIGN KEY (team_id, user_id) REFERENCES memberships ON DELETE CASCADE
);

CREATE TABLE saved_locations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    name text NOT NULL,
    address text NOT NULL,
    lat double precision,
    lng double precision,
    is_approximate boolean NOT NULL
);
CREATE UNIQUE INDEX ON saved_locations (team_id, lower(name));

CREATE TABLE places (
    id text PRIMARY KEY,
    kind place_kind NOT NULL,
    name text NOT NULL,
    address text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    -- Stands in for a town's size when results are ranked.
    zip_count integer NOT NULL DEFAULT 0,
    words tsvector NOT NULL
);
CREATE INDEX ON places USING gin (words) WHERE kind IN ('park', 'school');
CREATE INDEX ON places USING gin (words) WHERE kind IN ('town', 'zip');
CREATE INDEX ON places USING gist (point(lng, lat)) WHERE kind = 'town';

-- Every distinct word of places.words. Typos are corrected against this small table instead of against every place.
CREATE TABLE place_words (word text COLLATE "C" PRIMARY KEY);
CREATE INDEX ON place_words USING gin (word gin_trgm_ops);
