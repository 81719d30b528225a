CREATE TABLE watch_links (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    -- Null for a link that follows the team's live or next game.
    game_id uuid,
    token text NOT NULL UNIQUE,
    -- Null for a link that expires 24 hours after its game ends.
    expires_at timestamptz,
    revoked boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (game_id IS NOT NULL OR expires_at IS NOT NULL),
    FOREIGN KEY (team_id, game_id) REFERENCES events (team_id, id) ON DELETE CASCADE
);
CREATE INDEX ON watch_links (team_id);
CREATE INDEX ON watch_links (game_id);
