CREATE TYPE game_status AS ENUM ('live', 'suspended', 'final');
CREATE TYPE game_result AS ENUM ('W', 'L', 'T');

-- Everything here except the lock derives from play_events. No indexed column changes with a pitch, which keeps updates cheap.
CREATE TABLE games (
    game_id uuid PRIMARY KEY,
    team_id uuid NOT NULL,
    -- Random and new after each change of the log. It keys the servers' caches of replayed logs.
    revision uuid NOT NULL,
    last_seq integer NOT NULL,
    status game_status NOT NULL,
    our_score integer NOT NULL,
    their_score integer NOT NULL,
    result game_result,
    innings smallint NOT NULL,
    summary jsonb NOT NULL,
    updated_at timestamptz NOT NULL,
    lock_device_id uuid,
    lock_user_id uuid REFERENCES users ON DELETE SET NULL,
    lock_expires_at timestamptz,
    FOREIGN KEY (team_id, game_id) REFERENCES events (team_id, id) ON DELETE CASCADE
) WITH (fillfactor = 70);
CREATE INDEX ON games (team_id);
CREATE INDEX ON games (lock_user_id);

CREATE TABLE play_events (
    game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
    seq integer NOT NULL,
    kind text NOT NULL,
    ts timestamptz NOT NULL,
    event jsonb NOT NULL,
    PRIMARY KEY (game_id, seq)
);

-- One row for each roster player of a final or suspended game.
CREATE TABLE stat_lines (
    game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
    player_id uuid NOT NULL,
    team_id uuid NOT NULL,
    batting jsonb,
    pitching jsonb,
    fielding jsonb,
    innings_by_position jsonb NOT NULL,
    outs_by_position jsonb NOT NULL,
    batted_balls jsonb NOT NULL,
    PRIMARY KEY (game_id, player_id),
    FOREIGN KEY (team_id, player_id) REFERENCES players (team_id, id) ON DELETE CASCADE
);
CREATE INDEX ON stat_lines (team_id, player_id);

-- The logs that were not chosen after two devices diverged.
CREATE TABLE game_versions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
    last_event_id uuid NOT NULL,
    events jsonb NOT NULL,
    summary jsonb NOT NULL,
    play_count integer NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (game_id, last_event_id)
);

-- Each server process reports its own sockets. The rows of a process that has died expire.
CREATE UNLOGGED TABLE game_viewer_counts (
    game_id uuid NOT NULL,
    process_id uuid NOT NULL,
    viewer_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (game_id, process_id)
);
