CREATE TABLE lineups (
    event_id uuid PRIMARY KEY,
    team_id uuid NOT NULL,
    lineup jsonb NOT NULL,
    version integer NOT NULL,
    -- The client's run of edits that wrote this version.
    draft_id uuid NOT NULL,
    editor_id uuid REFERENCES users ON DELETE SET NULL,
    FOREIGN KEY (team_id, event_id) REFERENCES events (team_id, id) ON DELETE CASCADE
);
CREATE INDEX ON lineups (team_id);
CREATE INDEX ON lineups (editor_id);

-- A team without a row uses the Pitch Smart preset.
CREATE TABLE pitch_rules (
    team_id uuid PRIMARY KEY REFERENCES teams ON DELETE CASCADE,
    rules jsonb NOT NULL
);

-- Overrides the age that follows from the birth year.
CREATE TABLE league_ages (
    player_id uuid PRIMARY KEY REFERENCES players ON DELETE CASCADE,
    league_age smallint NOT NULL
);

-- Pitches thrown for another team.
CREATE TABLE outside_outings (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id uuid NOT NULL,
    player_id uuid NOT NULL,
    date date NOT NULL,
    pitch_count smallint NOT NULL CHECK (pitch_count > 0),
    outs smallint NOT NULL CHECK (outs >= 0),
    team_name text NOT NULL,
    FOREIGN KEY (team_id, player_id) REFERENCES players (team_id, id) ON DELETE CASCADE
);
CREATE INDEX ON outside_outings (team_id, date);
