CREATE TABLE watch_links (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    game_id uuid,
    token text NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL,
    revoked boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    FOREIGN KEY (team_id, game_id) REFERENCES events (team_id, id) ON DELETE CASCADE
);
CREATE INDEX ON watch_links (team_id);
