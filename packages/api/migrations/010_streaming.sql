CREATE TYPE stream_status AS ENUM ('connecting', 'live', 'reconnecting', 'ended');

-- A game without a row is idle. Going live again reuses the row.
CREATE TABLE streams (
    game_id uuid PRIMARY KEY,
    team_id uuid NOT NULL,
    status stream_status NOT NULL,
    broadcaster_session_id uuid REFERENCES sessions ON DELETE SET NULL,
    -- MediaMTX's id of the publishing connection. It changes with each reconnection.
    source_id text,
    started_at timestamptz NOT NULL,
    last_video_at timestamptz NOT NULL,
    FOREIGN KEY (team_id, game_id) REFERENCES events (team_id, id) ON DELETE CASCADE
);
CREATE INDEX streams_active ON streams (game_id) WHERE status <> 'ended';
CREATE INDEX ON streams (broadcaster_session_id);
CREATE INDEX ON streams (team_id);

-- The index of a game's recording: one row for each MPEG-TS file of about two seconds.
CREATE TABLE stream_segments (
    game_id uuid NOT NULL REFERENCES streams ON DELETE CASCADE,
    sequence integer NOT NULL,
    -- Increases wherever timestamps restart, as HLS's discontinuity sequence does.
    discontinuity_sequence integer NOT NULL,
    file_name text NOT NULL,
    started_at timestamptz NOT NULL,
    duration_ms integer NOT NULL,
    PRIMARY KEY (game_id, sequence),
    UNIQUE (game_id, file_name)
);
CREATE INDEX ON stream_segments (game_id, started_at);

-- media_id is null before the cut, if nothing was recorded, and after someone deleted the video. The row prevents a second cut.
CREATE TABLE clips (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id uuid NOT NULL,
    game_id uuid NOT NULL,
    -- An automatic clip has a play and a player. One from the Clip button has a creator.
    play_id uuid,
    player_id uuid REFERENCES players ON DELETE SET NULL,
    creator_id uuid REFERENCES users ON DELETE SET NULL,
    caption text NOT NULL,
    started_at timestamptz NOT NULL,
    ended_at timestamptz NOT NULL,
    media_id uuid UNIQUE REFERENCES media ON DELETE SET NULL,
    UNIQUE (game_id, play_id),
    FOREIGN KEY (team_id, game_id) REFERENCES events (team_id, id) ON DELETE CASCADE
);
CREATE INDEX ON clips (player_id);
CREATE INDEX ON clips (creator_id);

CREATE TABLE clip_opt_outs (
    player_id uuid PRIMARY KEY REFERENCES players ON DELETE CASCADE
);
