CREATE TYPE notification_category AS ENUM ('reminders', 'changes', 'media', 'team');

CREATE TABLE device_tokens (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token text NOT NULL,
    platform text NOT NULL,
    prefs jsonb NOT NULL,
    registered_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, token)
);

CREATE TABLE notifications (
    user_id uuid NOT NULL,
    id text NOT NULL,
    seq bigint GENERATED ALWAYS AS IDENTITY,
    team_id uuid NOT NULL,
    category notification_category NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    path text NOT NULL,
    is_read boolean NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (team_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON notifications (user_id, seq);
CREATE INDEX ON notifications (user_id) WHERE NOT is_read;
