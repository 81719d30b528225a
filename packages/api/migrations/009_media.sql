CREATE TYPE media_kind AS ENUM ('photo', 'video');
CREATE TYPE media_status AS ENUM ('processing', 'ready', 'failed');

CREATE TABLE albums (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    creator_id uuid REFERENCES users ON DELETE SET NULL,
    title text NOT NULL,
    cover_media_id uuid,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON albums (team_id);
CREATE INDEX ON albums (creator_id);
CREATE INDEX ON albums (cover_media_id);

CREATE TABLE media (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Orders the lists and serves as their cursor.
    seq bigint GENERATED ALWAYS AS IDENTITY,
    team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    album_id uuid REFERENCES albums ON DELETE SET NULL,
    uploader_id uuid REFERENCES users ON DELETE SET NULL,
    -- The client's idempotency key.
    upload_id uuid,
    kind media_kind NOT NULL,
    status media_status NOT NULL DEFAULT 'processing',
    duration_sec real,
    caption text NOT NULL DEFAULT '',
    is_highlight boolean NOT NULL DEFAULT false,
    player_ids uuid[] NOT NULL DEFAULT '{}',
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (uploader_id, team_id, upload_id)
);
CREATE INDEX ON media (team_id, seq);
CREATE INDEX ON media (team_id, seq) WHERE is_highlight;
CREATE INDEX ON media (album_id, seq);

ALTER TABLE albums ADD FOREIGN KEY (cover_media_id) REFERENCES media ON DELETE SET NULL;

-- When each team was last notified of new media.
CREATE TABLE media_notices (
    team_id uuid PRIMARY KEY REFERENCES teams ON DELETE CASCADE,
    notified_at timestamptz NOT NULL
);

-- The job commits with the deletion, so no cascade can leave files behind.
CREATE FUNCTION enqueue_media_file_removal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (SELECT FROM deleted_media) THEN
        PERFORM graphile_worker.add_job(
            'removeMediaFiles',
            json_build_object('mediaIds', (SELECT json_agg(id) FROM deleted_media))
        );
    END IF;
    RETURN NULL;
END;
$$;
CREATE TRIGGER media_deleted AFTER DELETE ON media REFERENCING OLD TABLE AS deleted_media
    FOR EACH STATEMENT EXECUTE FUNCTION enqueue_media_file_removal();
