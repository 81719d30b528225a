-- Orders the album list and serves as its cursor. Existing albums are numbered by age, and the identity continues after them.
ALTER TABLE albums ADD COLUMN seq bigint;
UPDATE albums SET seq = numbered.seq
    FROM (SELECT id, row_number() OVER (ORDER BY created_at, title DESC) AS seq FROM albums) AS numbered
    WHERE numbered.id = albums.id;
ALTER TABLE albums ALTER COLUMN seq SET NOT NULL, ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY;
SELECT setval(pg_get_serial_sequence('albums', 'seq'), max(seq)) FROM albums;

DROP INDEX albums_team_id_idx;
CREATE INDEX ON albums (team_id, seq);
