-- A link ends with its creator's membership. Links from before this column count as the owner's.
ALTER TABLE watch_links ADD COLUMN creator_id uuid;
UPDATE watch_links SET creator_id = teams.owner_id FROM teams WHERE teams.id = watch_links.team_id;
ALTER TABLE watch_links
    ALTER COLUMN creator_id SET NOT NULL,
    ADD FOREIGN KEY (team_id, creator_id) REFERENCES memberships ON DELETE CASCADE;

-- When the session's socket last connected.
ALTER TABLE sessions ADD COLUMN last_used_at timestamptz NOT NULL DEFAULT now();
